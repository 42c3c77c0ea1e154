import { MAX_TUNES_PER_SYNC } from '@tune-tracker/core/api/tunebook-sync.ts';
import { MAX_USER_TUNE_COUNT } from '@tune-tracker/core/api/user-tunes.ts';
import type {
  ArchiveRequestOptions,
  TunebookPage,
} from '../../adapters/tune-archive/tune-archive.ts';
import type { DatabaseTransaction } from '../../database/connection.ts';
import type { ServerContext } from '../../server-context.ts';
import { insertPendingTunes } from '../tunes/catalog-repository.ts';
import { runCatalogTransaction } from '../tunes/catalog-transaction.ts';
import { resolveTuneIds } from '../tunes/tune-repository.ts';
import { countUserTunes, listUserTuneRows } from '../user-tunes/user-tune-repository.ts';
import {
  insertSyncedTunes,
  listPendingArchiveTuneIds,
  recordLastSync,
  updateSync,
  type SyncRow,
} from './sync-repository.ts';

/** Fetches a page of a tunebook, and adds its unknown tunes to the catalogue by name. */
export async function loadPage(
  { database, tuneArchive }: ServerContext,
  { memberId, nextPage }: Pick<SyncRow, 'memberId' | 'nextPage'>,
  options: ArchiveRequestOptions,
): Promise<TunebookPage> {
  const page = await tuneArchive.fetchTunebookPage(memberId, nextPage, options);
  await runCatalogTransaction(database, (transaction) =>
    insertPendingTunes(transaction, page.tunes),
  );
  return page;
}

async function listUnreadTuneIds(
  transaction: DatabaseTransaction,
  sync: SyncRow,
  page: TunebookPage,
): Promise<string[]> {
  const listedIds = page.tunes.map(({ id }) => id);
  const currentIdByListedId = await resolveTuneIds(transaction, listedIds);
  const tuneIds = new Set(listedIds.flatMap((id) => currentIdByListedId.get(id) ?? []));
  return [...tuneIds].filter((id) => !sync.readTuneIds.includes(id));
}

async function finishNamesPhase(
  transaction: DatabaseTransaction,
  sync: SyncRow,
  now: Date,
): Promise<void> {
  const notationCount = (await listPendingArchiveTuneIds(transaction, sync.userId)).length;
  const phase = notationCount > 0 ? 'notation' : 'done';
  await updateSync(transaction, sync, { phase, notationCount });
  await recordLastSync(transaction, sync, now);
}

/** Adds page `sync.nextPage` to the user's list and advances `sync`, which the caller has locked. */
export async function importPage(
  transaction: DatabaseTransaction,
  sync: SyncRow,
  page: TunebookPage,
  now: Date,
): Promise<void> {
  const tuneIds = await listUnreadTuneIds(transaction, sync, page);
  const existingRows = await listUserTuneRows(transaction, sync.userId, tuneIds);
  const newTuneIds = tuneIds.filter((id) => !existingRows.some(({ tuneId }) => tuneId === id));
  const capacity = Math.min(
    MAX_TUNES_PER_SYNC - sync.addedCount,
    MAX_USER_TUNE_COUNT - (await countUserTunes(transaction, sync.userId)),
  );
  const addedTuneIds = newTuneIds.slice(0, capacity);

  await insertSyncedTunes(transaction, sync, addedTuneIds, now);
  await updateSync(transaction, sync, {
    nextPage: sync.nextPage + 1,
    failureCount: 0,
    readTuneIds: [...sync.readTuneIds, ...tuneIds],
    tuneCount: page.tuneCount,
    addedCount: sync.addedCount + addedTuneIds.length,
    existingCount: sync.existingCount + existingRows.length,
    remainingCount: sync.remainingCount + newTuneIds.length - addedTuneIds.length,
  });
  if (sync.nextPage >= page.pageCount) await finishNamesPhase(transaction, sync, now);
}
