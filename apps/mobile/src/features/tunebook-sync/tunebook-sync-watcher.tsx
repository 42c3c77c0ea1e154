import { useQueryClient } from '@tanstack/react-query';
import type { SyncState } from '@tune-tracker/core/api/tunebook-sync.ts';
import { useEffect, useRef } from 'react';
import { invalidateSyncedData, useSyncStateQuery } from './sync-queries.ts';

const POLL_INTERVAL_MS = 5000;
/** Each refresh downloads the whole list, so a long sync refreshes it only this often. */
const TUNES_PER_REFRESH = 200;

/** Returns a value that changes whenever the list should be refreshed. */
function getProgressKey({ sync }: SyncState): string {
  if (sync === null) return 'none';
  const batchIndexes = [sync.addedCount, sync.pendingNotationCount].map((count) =>
    Math.floor(count / TUNES_PER_REFRESH),
  );
  return [sync.id, sync.phase, sync.errorCode, ...batchIndexes].join();
}

/** Refreshes the user's list as a sync advances, whichever screen is open. */
export function TunebookSyncWatcher(): null {
  const queryClient = useQueryClient();
  const { data: syncState } = useSyncStateQuery(POLL_INTERVAL_MS);
  const progressKey = syncState && getProgressKey(syncState);
  const previousKey = useRef(progressKey);

  useEffect(() => {
    const isFirstState = previousKey.current === undefined;
    if (!isFirstState && progressKey !== previousKey.current) invalidateSyncedData(queryClient);
    previousKey.current = progressKey;
  }, [progressKey, queryClient]);
  return null;
}
