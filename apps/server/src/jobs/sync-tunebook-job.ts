import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { UserDeletedError } from '../database/transactions.ts';
import { enqueueSyncJob, SYNC_QUEUE_NAME } from '../features/tunebook-sync/sync-queue.ts';
import type { SyncKey } from '../features/tunebook-sync/sync-repository.ts';
import {
  findRunningSync,
  recordSyncFailure,
  runSyncStep,
} from '../features/tunebook-sync/sync-steps.ts';
import type { ServerContext } from '../server-context.ts';

/** pg-boss retries a job whose process died or lost PostgreSQL. The sync counts other failures. */
const QUEUE_OPTIONS = {
  heartbeatSeconds: 30,
  retryLimit: 100,
  retryDelay: 5,
  deleteAfterSeconds: 60 * 60,
};

/** Each job runs one step and enqueues the next, so concurrent syncs advance in turn. */
async function runSyncJob(
  context: ServerContext,
  syncKey: SyncKey,
  logger: FastifyBaseLogger,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const sync = await findRunningSync(context, syncKey);
  if (!sync) return;
  try {
    await runSyncStep(context, sync, shutdownSignal);
  } catch (error) {
    if (!shutdownSignal.aborted) {
      logger.warn({ err: error, syncId: sync.id }, 'Tunebook sync step failed');
      if (!(error instanceof ApiError)) context.monitoring.captureError(error);
      await recordSyncFailure(context, sync, error);
    }
  }

  const updatedSync = await findRunningSync(context, syncKey);
  if (!updatedSync) return;
  const { failureCount } = updatedSync;
  await enqueueSyncJob(context.jobQueue, updatedSync, failureCount > 0 ? 2 ** failureCount : 0);
}

/** A sync is deleted with its user, so its job needs no retry. */
function ignoreDeletedUser(error: unknown): void {
  if (!(error instanceof UserDeletedError)) throw error;
}

export async function registerSyncTunebookJob(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { jobQueue } = context;
  const shutdown = new AbortController();
  await jobQueue.createQueue(SYNC_QUEUE_NAME, QUEUE_OPTIONS);
  const workerId = await jobQueue.work<SyncKey>(SYNC_QUEUE_NAME, async (jobs) => {
    for (const { data } of jobs) {
      await runSyncJob(context, data, server.log, shutdown.signal).catch(ignoreDeletedUser);
    }
    // Skips the polling delay before the next step.
    jobQueue.notifyWorker(workerId);
  });
  server.addHook('preClose', async () => {
    shutdown.abort();
    await jobQueue.offWork(SYNC_QUEUE_NAME, { wait: true });
  });
}
