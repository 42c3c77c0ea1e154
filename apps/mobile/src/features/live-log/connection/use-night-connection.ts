import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createActor } from 'xstate';
import { useApiClient, useIsOnline } from '../../../api/api-context.tsx';
import { probeConnection } from '../../../api/use-connection-probe.ts';
import { useDebouncedValue } from '../../../hooks/use-debounced-value.ts';
import { useIsAppActive } from '../../../hooks/use-is-app-active.ts';
import { invalidateNightSummaries, useStoreSnapshot } from '../snapshot-cache.ts';
import { connectionMachine } from './connection-machine.ts';

/** Another phone's late sync is a burst of snapshots, which then causes a single refetch. */
const INVALIDATION_DELAY_MS = 1000;

export interface NightConnection {
  /** 0 unless connected. */
  participantCount: number;
  /** The socket failed or missed its heartbeats, and has not recovered. */
  isLost: boolean;
}

/** Caches the snapshots of `nightId` while the app is in the foreground. Null disconnects. */
export function useNightConnection(nightId: string | null): NightConnection {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const storeSnapshot = useStoreSnapshot();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const [participantCount, setParticipantCount] = useState(0);
  const [isLost, setIsLost] = useState(false);
  const [version, setVersion] = useState(0);

  // A change of isOnline resubscribes at once, since a socket can outlive its network unnoticed.
  useEffect(() => {
    if (nightId === null || !isAppActive) return;
    const actor = createActor(connectionMachine, {
      input: {
        apiUrl: apiClient.apiUrl,
        authToken: apiClient.authToken,
        nightId,
        onSnapshot(snapshot) {
          storeSnapshot(snapshot);
          setVersion(snapshot.version);
          if (!isOnline) probeConnection(apiClient);
        },
        onFailure() {
          if (isOnline) probeConnection(apiClient);
        },
      },
    });
    actor.subscribe(({ context }) => {
      setParticipantCount(context.participantCount);
      setIsLost(context.failureCount > 0);
    });
    actor.start();
    return () => {
      actor.stop();
      setParticipantCount(0);
      setIsLost(false);
    };
  }, [nightId, apiClient, storeSnapshot, isOnline, isAppActive]);

  const settledVersion = useDebouncedValue(version, INVALIDATION_DELAY_MS);
  useEffect(() => {
    if (settledVersion > 0) invalidateNightSummaries(queryClient);
  }, [settledVersion, queryClient]);

  return { participantCount, isLost };
}
