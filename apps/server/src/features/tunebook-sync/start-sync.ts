import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { isSyncRunning, type SyncState } from '@tune-tracker/core/api/tunebook-sync.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import type { ServerContext } from '../../server-context.ts';
import { importPage, loadPage } from './import-page.ts';
import { enqueueSyncJob } from './sync-queue.ts';
import { deleteSync, getSyncState, insertSync, lockSync, type SyncRow } from './sync-repository.ts';

type SyncRequest = Pick<SyncRow, 'userId' | 'memberId' | 'status'>;

/**
 * Imports the tunebook's first page, and leaves the rest to the job. Repeating the request of a sync
 * that is reading names has no effect. A sync that is fetching notation is replaced, and the new one
 * takes over its pending tunes.
 */
export async function startSync(context: ServerContext, request: SyncRequest): Promise<SyncState> {
  const { userId, memberId, status } = request;
  const page = await loadPage(context, { memberId, nextPage: 1 }, { priority: 'interactive' });

  return runTransactionAsUser(context.database, userId, async (transaction) => {
    const lastSync = await lockSync(transaction, userId);
    if (lastSync?.phase === 'names' && isSyncRunning(lastSync)) {
      if (lastSync.memberId === memberId && lastSync.status === status) {
        return getSyncState(transaction, userId);
      }
      throw new ApiError('SYNC_IN_PROGRESS', `Another sync is running: syncId=${lastSync.id}`);
    }

    await deleteSync(transaction, userId);
    const sync = await insertSync(transaction, request);
    await importPage(transaction, sync, page, context.clock.getNow());
    // Enqueued before the commit, so that no sync lacks a job. The job's lockSync awaits the commit.
    await enqueueSyncJob(context.jobQueue, sync);
    return getSyncState(transaction, userId);
  });
}
