import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { isSyncRunning } from '@tune-tracker/core/api/tunebook-sync.ts';
import { ArchiveUnavailableError } from '../../adapters/tune-archive/tune-archive.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import type { ServerContext } from '../../server-context.ts';
import { cacheArchiveTune } from '../tunes/cache-archive-tune.ts';
import { importPage, loadPage } from './import-page.ts';
import {
  listPendingArchiveTuneIds,
  lockSync,
  updateSync,
  type SyncKey,
  type SyncRow,
} from './sync-repository.ts';

/** With the job's doubling delay, a sync gives up after about 17 minutes without a success. */
export const MAX_FAILURE_COUNT = 10;
const FORBIDDEN_STATUS = 403;

/** Returns undefined when the sync has ended, or was stopped or replaced. */
export async function findRunningSync(
  { database }: ServerContext,
  { id, userId }: SyncKey,
): Promise<SyncRow | undefined> {
  const sync = await runTransactionAsUser(database, userId, (transaction) =>
    lockSync(transaction, userId),
  );
  return sync?.id === id && isSyncRunning(sync) ? sync : undefined;
}

async function importNextPage(
  context: ServerContext,
  sync: SyncRow,
  signal: AbortSignal,
): Promise<void> {
  const page = await loadPage(context, sync, { priority: 'background', signal });
  await runTransactionAsUser(context.database, sync.userId, async (transaction) => {
    const currentSync = await lockSync(transaction, sync.userId);
    // During the request, the user may have stopped the sync, or a duplicate job advanced it.
    if (currentSync?.id !== sync.id || currentSync.nextPage !== sync.nextPage) return;
    await importPage(transaction, currentSync, page, context.clock.getNow());
  });
}

async function fetchNextNotation(
  context: ServerContext,
  sync: SyncRow,
  signal: AbortSignal,
): Promise<void> {
  const pendingIds = await runTransactionAsUser(context.database, sync.userId, (transaction) =>
    listPendingArchiveTuneIds(transaction, sync.userId),
  );
  // In a fixed order, one tune that always fails would block those after it.
  const archiveTuneId = pendingIds[Math.floor(Math.random() * pendingIds.length)];
  if (archiveTuneId !== undefined) {
    await cacheArchiveTune(context, archiveTuneId, { priority: 'background', signal });
  }
  const phase = pendingIds.length > 1 ? 'notation' : 'done';
  await runTransactionAsUser(context.database, sync.userId, (transaction) =>
    updateSync(transaction, sync, { phase, failureCount: 0 }),
  );
}

/** Makes the next archive request of a running sync, and stores the result. */
export function runSyncStep(
  context: ServerContext,
  sync: SyncRow,
  signal: AbortSignal,
): Promise<void> {
  const runStep = sync.phase === 'names' ? importNextPage : fetchNextNotation;
  return context.monitoring.traceOperation(`sync-tunebook.${sync.phase}`, () =>
    runStep(context, sync, signal),
  );
}

function isPermanentError(error: unknown): boolean {
  if (error instanceof ArchiveUnavailableError) return error.archiveStatus === FORBIDDEN_STATUS;
  return error instanceof ApiError;
}

/** Counts a failed step, and ends the sync when another attempt would not help. */
export async function recordSyncFailure(
  { database }: ServerContext,
  sync: SyncRow,
  error: unknown,
): Promise<void> {
  const failureCount = sync.failureCount + 1;
  const isFinal = isPermanentError(error) || failureCount >= MAX_FAILURE_COUNT;
  const errorCode = error instanceof ApiError ? error.code : 'INTERNAL_ERROR';
  await runTransactionAsUser(database, sync.userId, (transaction) =>
    updateSync(transaction, sync, { failureCount, errorCode: isFinal ? errorCode : null }),
  );
}
