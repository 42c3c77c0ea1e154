import type { Night } from '@tune-tracker/core/api/nights.ts';
import { useMemo } from 'react';
import { useAccount } from '../account/account-context.tsx';
import { useLiveLog } from './live-log-context.ts';
import { listUnsyncedItems, resolveNightId } from './queue/live-log-queue.ts';
import { buildNightView, type NightView } from './queue/night-view.ts';
import { useSnapshotQuery } from './snapshot-cache.ts';

interface NightResult {
  view: NightView | undefined;
  /** The same as `view.night`. */
  night: Night | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A night with the user's queued mutations applied. `requestedId` may be a provisional id. */
export function useNight(requestedId: string): NightResult {
  const { user } = useAccount();
  const { items } = useLiveLog().queue;
  const nightId = resolveNightId(items, requestedId);
  const isProvisional = listUnsyncedItems(items).some(
    ({ mutation }) => mutation.type === 'startNight' && mutation.nightId === nightId,
  );
  const {
    data: snapshot,
    error,
    refetch,
  } = useSnapshotQuery(nightId, { enabled: !isProvisional, staleTime: 0 });
  const view = useMemo(
    () => buildNightView({ nightId, snapshot, items, user }),
    [nightId, snapshot, items, user],
  );
  return { view, night: view?.night, error: isProvisional ? null : error, refetch };
}
