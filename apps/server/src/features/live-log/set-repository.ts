import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { DatabaseTransaction } from '../../database/connection.ts';
import type { LiveLogTables } from '../../database/tables/live-log-tables.ts';

type SetRow = Selectable<LiveLogTables['sets']>;
export type EntryRow = Selectable<LiveLogTables['setTunes']>;

export function findSet(
  transaction: DatabaseTransaction,
  nightId: string,
  setId: string,
): Promise<(SetRow & { hasEntries: boolean }) | undefined> {
  return transaction
    .selectFrom('sets')
    .selectAll()
    .select(sql<boolean>`exists (select from set_tunes where set_id = sets.id)`.as('hasEntries'))
    .where('id', '=', setId)
    .where('nightId', '=', nightId)
    .executeTakeFirst();
}

/** The night must be locked, or two sets could get the same position. Returns the position. */
export async function appendSet(
  transaction: DatabaseTransaction,
  set: Omit<SetRow, 'position' | 'removedAt'>,
): Promise<number> {
  const { position } = await transaction
    .insertInto('sets')
    .values({
      ...set,
      position: sql`(select coalesce(max(position), 0) + 1 from sets where night_id = ${set.nightId})`,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('position')
    .executeTakeFirstOrThrow(
      () => new ApiError('SET_NOT_FOUND', `Set belongs to another night: setId=${set.id}`),
    );
  return position;
}

export async function updateSetRemoval(
  transaction: DatabaseTransaction,
  setId: string,
  removedAt: Date | null,
): Promise<void> {
  await transaction.updateTable('sets').set({ removedAt }).where('id', '=', setId).execute();
}

export function findEntry(
  transaction: DatabaseTransaction,
  nightId: string,
  entryId: string,
): Promise<EntryRow | undefined> {
  return transaction
    .selectFrom('setTunes')
    .innerJoin('sets', 'sets.id', 'setTunes.setId')
    .selectAll('setTunes')
    .where('sets.nightId', '=', nightId)
    .where('setTunes.id', '=', entryId)
    .executeTakeFirst();
}

export async function insertEntry(
  transaction: DatabaseTransaction,
  entry: Insertable<LiveLogTables['setTunes']>,
): Promise<void> {
  await transaction
    .insertInto('setTunes')
    .values(entry)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('INVALID_REQUEST', `Id is already in use: entryId=${entry.id}`),
    );
}

export async function updateEntryTune(
  transaction: DatabaseTransaction,
  entryId: string,
  tune: Pick<EntryRow, 'tuneId' | 'typedName'>,
): Promise<void> {
  await transaction.updateTable('setTunes').set(tune).where('id', '=', entryId).execute();
}

export async function deleteEntry(
  transaction: DatabaseTransaction,
  entryId: string,
): Promise<void> {
  await transaction.deleteFrom('setTunes').where('id', '=', entryId).execute();
}
