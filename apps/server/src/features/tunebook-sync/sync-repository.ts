import type { SyncState } from '@tune-tracker/core/api/tunebook-sync.ts';
import { sql, type Insertable, type NotNull, type Selectable, type Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import type { CatalogTables } from '../../database/tables/catalog-tables.ts';
import { getOwnUser } from '../accounts/account-repository.ts';
import { lockUserTunes } from '../user-tunes/user-tune-repository.ts';

type SyncTable = CatalogTables['tunebookSyncs'];
export type SyncRow = Selectable<SyncTable>;

/** Identifies one run. Its row is gone once the user stops it or starts another. */
export type SyncKey = Pick<SyncRow, 'id' | 'userId'>;

/** Returns the user's latest sync. Other writers of it and of the list wait for `transaction`. */
export async function lockSync(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<SyncRow | undefined> {
  await lockUserTunes(transaction, userId);
  return transaction
    .selectFrom('tunebookSyncs')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function insertSync(
  transaction: DatabaseTransaction,
  sync: Insertable<SyncTable>,
): Promise<SyncRow> {
  return transaction
    .insertInto('tunebookSyncs')
    .values(sync)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateSync(
  transaction: DatabaseTransaction,
  { id, userId }: SyncKey,
  changes: Updateable<SyncTable>,
): Promise<void> {
  await transaction
    .updateTable('tunebookSyncs')
    .set(changes)
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

/** Waits for a page that is being imported, so that the sync adds no tune afterwards. */
export async function deleteSync(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await lockUserTunes(transaction, userId);
  await transaction.deleteFrom('tunebookSyncs').where('userId', '=', userId).execute();
}

/** `updated_at` is the epoch, so that a change still queued on the user's phone counts as later. */
export async function insertSyncedTunes(
  transaction: DatabaseTransaction,
  { userId, status }: SyncRow,
  tuneIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    insert into user_tunes (user_id, tune_id, status, source, added_at, updated_at)
    select ${userId}, unnest(${tuneIds}::uuid[]), ${status}, 'sync', ${now}, timestamptz 'epoch'
    on conflict do nothing
  `.execute(transaction);
}

export async function recordLastSync(
  transaction: DatabaseTransaction,
  { userId, memberId }: SyncRow,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ archiveMemberId: memberId, lastSyncAt: now })
    .where('id', '=', userId)
    .execute();
}

/** Returns the archive ids of the tunes in the user's list whose notation has not been fetched. */
export async function listPendingArchiveTuneIds(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<number[]> {
  const rows = await transaction
    .selectFrom('userTunes')
    .innerJoin('tunes', 'tunes.id', 'userTunes.tuneId')
    .select('archiveTuneId')
    .where('userId', '=', userId)
    .where('isNotationPending', '=', true)
    .$narrowType<{ archiveTuneId: NotNull }>()
    .execute();
  return rows.map(({ archiveTuneId }) => archiveTuneId);
}

export async function getSyncState(database: Database, userId: string): Promise<SyncState> {
  const { archiveMemberId, lastSyncAt } = await getOwnUser(database, userId);
  const pendingNotationCount = sql<number>`case when phase <> 'notation' then 0 else (
    select count(*) from user_tunes join tunes on tunes.id = tune_id
    where user_id = ${userId} and is_notation_pending
  ) end`;
  const sync = await database
    .selectFrom('tunebookSyncs')
    .select(['id', 'memberId', 'status', 'phase', 'errorCode'])
    .select(['tuneCount', 'addedCount', 'existingCount', 'remainingCount', 'notationCount'])
    .select(sql<boolean>`failure_count > 0 and error_code is null`.as('isRetrying'))
    .select(pendingNotationCount.as('pendingNotationCount'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { sync: sync ?? null, archiveMemberId, lastSyncAt };
}
