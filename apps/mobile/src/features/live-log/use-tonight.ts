import { useIsFocused } from '@react-navigation/native';
import { getOpenNightEndpoint } from '@tune-tracker/core/api/nights.ts';
import { isNightOpen } from '@tune-tracker/core/live-log/night-rules.ts';
import { selectNewerSnapshot } from '@tune-tracker/core/live-log/ordering.ts';
import { useEffect } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useNow } from '../../hooks/use-now.ts';
import { useAccount } from '../account/account-context.tsx';
import { useLiveLog } from './live-log-context.ts';
import { buildNightView } from './queue/night-view.ts';
import { useSnapshotQuery, useStoreSnapshot } from './snapshot-cache.ts';

const POLL_INTERVAL_MS = 10_000;

interface Tonight {
  /** Null when the phone knows of no open night at the session. */
  nightId: string | null;
  isJoined: boolean;
  participantCount: number;
}

export function useTonight(sessionId: string): Tonight {
  const { user } = useAccount();
  const { openNight, queue } = useLiveLog();
  const storeSnapshot = useStoreSnapshot();
  const now = useNow();
  const { data: { night, participantCount } = { night: null, participantCount: 0 } } = useApiQuery(
    getOpenNightEndpoint,
    { params: { sessionId } },
    { enabled: useIsFocused(), staleTime: 0, refetchInterval: POLL_INTERVAL_MS },
  );
  const { data: cachedSnapshot } = useSnapshotQuery(night?.id ?? '', { enabled: false });

  // The player can then join the night even if the signal has gone by the time they press.
  useEffect(() => {
    if (night !== null) storeSnapshot(night);
  }, [night, storeSnapshot]);

  if (openNight?.sessionId === sessionId) {
    return { nightId: openNight.id, isJoined: true, participantCount };
  }
  const view =
    night &&
    buildNightView({
      nightId: night.id,
      snapshot: selectNewerSnapshot(cachedSnapshot, night),
      items: queue.items,
      user,
    });
  const nightId = view && isNightOpen(view.night, now) ? view.night.id : null;
  return { nightId, isJoined: false, participantCount };
}
