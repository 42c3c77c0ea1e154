import type { MutationDraft } from '@tune-tracker/core/live-log/local-mutation.ts';
import { isNightOpen } from '@tune-tracker/core/live-log/night-rules.ts';
import { randomUUID } from 'expo-crypto';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useServerClock } from '../../api/api-context.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { useMutationQueue } from '../../mutation-queue/use-mutation-queue.ts';
import { useAccount } from '../account/account-context.tsx';
import { useNightConnection } from './connection/use-night-connection.ts';
import { LiveLogContext } from './live-log-context.ts';
import { LIVE_LOG_QUEUE } from './queue/live-log-queue.ts';
import { buildNightView } from './queue/night-view.ts';
import { QueueReconciler } from './queue/queue-reconciler.tsx';
import { useJoinedNight } from './use-joined-night.ts';

/** Drains the user's queue and follows their open night, whichever screen is showing. */
export function LiveLogProvider({ children }: PropsWithChildren): ReactElement {
  const { user } = useAccount();
  const serverClock = useServerClock();
  const now = useNow();
  const queue = useMutationQueue(LIVE_LOG_QUEUE);
  const { items } = queue;
  const joinedNight = useJoinedNight(items);
  const { nightId, snapshot } = joinedNight;

  const night = useMemo(
    () =>
      nightId === null ? undefined : buildNightView({ nightId, snapshot, items, user })?.night,
    [nightId, snapshot, items, user],
  );
  const openNight = night !== undefined && isNightOpen(night, now) ? night : null;
  const connection = useNightConnection(
    openNight !== null && snapshot !== undefined ? nightId : null,
  );

  function submitMutation(draft: MutationDraft): void {
    const createdAt = serverClock.getNow().toISOString();
    queue.enqueueMutations([{ ...draft, clientId: randomUUID(), createdAt }]);
  }

  return (
    <LiveLogContext value={{ queue, submitMutation, joinedNight, openNight, connection }}>
      <QueueReconciler />
      {children}
    </LiveLogContext>
  );
}
