import type { PgBoss } from 'pg-boss';
import type { SyncKey, SyncRow } from './sync-repository.ts';

export const SYNC_QUEUE_NAME = 'sync-tunebook';

/** Schedules the next steps of a sync. Every user's names go before anyone's notation. */
export async function enqueueSyncJob(
  jobQueue: PgBoss,
  { id, userId, phase }: SyncRow,
  delaySeconds = 0,
): Promise<void> {
  const syncKey: SyncKey = { id, userId };
  await jobQueue.send(SYNC_QUEUE_NAME, syncKey, {
    priority: phase === 'names' ? 1 : 0,
    startAfter: delaySeconds,
  });
}
