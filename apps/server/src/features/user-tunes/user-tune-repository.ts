import type { UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import { sql, type Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import type { UserTuneTables } from '../../database/tables/user-tune-tables.ts';
import { formatTimestamp } from '../../database/timestamps.ts';

export type UserTuneRow = Selectable<UserTuneTables['userTunes']>;
export type UserTuneRemoval = UserTuneTables['userTuneRemovals'];

/** Serializes the writers of one user's list until `transaction` ends, so that its limit holds. */
export async function lockUserTunes(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`user_tunes:${userId}`}, 0))`.execute(
    transaction,
  );
}

export async function countUserTunes(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<number> {
  const { tuneCount } = await transaction
    .selectFrom('userTunes')
    .select(({ fn }) => fn.countAll<number>().as('tuneCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return tuneCount;
}

/** A subquery, because for a long list PostgreSQL answers a join by reading every setting. */
const DISPLAYED_KEY = sql<string | null>`
  coalesce((select key from settings where id = preferred_setting_id), tunes.key)
`;
/** Parsing and formatting thousands of Dates in Node.js takes longer than the query. */
const ADDED_AT_TEXT = formatTimestamp('addedAt');

/** Returns the whole list, or only its tunes among `tuneIds`. */
export function listUserTunes(
  database: Database,
  userId: string,
  tuneIds?: string[],
): Promise<UserTune[]> {
  let query = database
    .selectFrom('userTunes')
    .innerJoin('tunes', 'tunes.id', 'userTunes.tuneId')
    .select(['id', 'archiveTuneId', 'name', 'type', DISPLAYED_KEY.as('key')])
    .select(['status', 'source', 'preferredSettingId', ADDED_AT_TEXT.as('addedAt')])
    .where('userId', '=', userId)
    .orderBy('tuneId');
  if (tuneIds) query = query.where('tuneId', '=', sql<string>`any(${tuneIds})`);
  return query.execute();
}

export function listUserTuneRows(
  transaction: DatabaseTransaction,
  userId: string,
  tuneIds: string[],
): Promise<UserTuneRow[]> {
  return transaction
    .selectFrom('userTunes')
    .selectAll()
    .where('userId', '=', userId)
    .where('tuneId', '=', sql<string>`any(${tuneIds})`)
    .execute();
}

export function listRemovals(
  transaction: DatabaseTransaction,
  userId: string,
  tuneIds: string[],
): Promise<UserTuneRemoval[]> {
  return transaction
    .selectFrom('userTuneRemovals')
    .selectAll()
    .where('userId', '=', userId)
    .where('tuneId', '=', sql<string>`any(${tuneIds})`)
    .execute();
}

/** Maps each known id of `settingIds` to its tune's. */
export async function getTuneIdBySettingId(
  transaction: DatabaseTransaction,
  settingIds: string[],
): Promise<Map<string, string>> {
  if (settingIds.length === 0) return new Map();
  const settings = await transaction
    .selectFrom('settings')
    .select(['id', 'tuneId'])
    .where('id', 'in', settingIds)
    .execute();
  return new Map(settings.map(({ id, tuneId }) => [id, tuneId]));
}

export async function upsertUserTunes(
  transaction: DatabaseTransaction,
  rows: UserTuneRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction
    .insertInto('userTunes')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'tuneId']).doUpdateSet((builder) => ({
        status: builder.ref('excluded.status'),
        source: builder.ref('excluded.source'),
        preferredSettingId: builder.ref('excluded.preferredSettingId'),
        addedAt: builder.ref('excluded.addedAt'),
        updatedAt: builder.ref('excluded.updatedAt'),
        settingPreferredAt: builder.ref('excluded.settingPreferredAt'),
      })),
    )
    .execute();
}

/** Deletes the tunes from the list, and records when each was removed. */
export async function removeUserTunes(
  transaction: DatabaseTransaction,
  userId: string,
  removals: UserTuneRemoval[],
): Promise<void> {
  if (removals.length === 0) return;
  const tuneIds = removals.map(({ tuneId }) => tuneId);
  await transaction
    .deleteFrom('userTunes')
    .where('userId', '=', userId)
    .where('tuneId', 'in', tuneIds)
    .execute();
  await transaction
    .insertInto('userTuneRemovals')
    .values(removals)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'tuneId'])
        .doUpdateSet((builder) => ({ removedAt: builder.ref('excluded.removedAt') })),
    )
    .execute();
}
