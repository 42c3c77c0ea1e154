import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { MutationResult } from '@tune-tracker/core/api/live-log-mutations.ts';
import { NIGHTS_PAGE_SIZE, type NightSummary } from '@tune-tracker/core/api/nights.ts';
import { getClosingTime, MAX_NIGHT_DURATION_MS } from '@tune-tracker/core/live-log/night-rules.ts';
import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import { buildCursorCondition, buildPage } from '../../database/pagination.ts';
import type { LiveLogTables } from '../../database/tables/live-log-tables.ts';
import { createNightNotFoundError } from './snapshot-repository.ts';

export type NightRow = Selectable<LiveLogTables['nights']>;

/** A night that opened at or before the result has reached its time limit by `instant`. */
function getExpiryThreshold(instant: Date): Date {
  return new Date(instant.getTime() - MAX_NIGHT_DURATION_MS);
}

/**
 * Serializes the mutations of a night until the transaction ends. To save a round trip, it also
 * returns the result that is stored for the current user's `clientId` once the lock is held.
 */
export async function lockNight(
  transaction: DatabaseTransaction,
  { nightId, clientId }: { nightId: string; clientId: string },
): Promise<{ night: NightRow; storedResult: MutationResult | null }> {
  const { rows } = await sql<NightRow & { storedResult: MutationResult | null }>`
    select *, find_mutation_result(${clientId}) as stored_result from lock_night(${nightId})
  `.execute(transaction);
  if (rows[0] === undefined) throw createNightNotFoundError(nightId);
  const { storedResult, ...night } = rows[0];
  return { night, storedResult };
}

/** Every writer of several nights locks them first, in id order, so that none deadlocks. */
export async function lockNights(
  transaction: DatabaseTransaction,
  nightIdQuery: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    select from nights where id in (${nightIdQuery}) order by id for no key update
  `.execute(transaction);
}

export async function insertNight(
  transaction: DatabaseTransaction,
  night: Insertable<LiveLogTables['nights']>,
): Promise<Pick<NightRow, 'id' | 'version'>> {
  return transaction
    .insertInto('nights')
    .values(night)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['id', 'version'])
    .executeTakeFirstOrThrow(
      () => new ApiError('INVALID_REQUEST', `Id is already in use: nightId=${night.id}`),
    );
}

export async function closeNight(
  transaction: DatabaseTransaction,
  nightId: string,
  closedAt: Date,
): Promise<void> {
  await transaction
    .updateTable('nights')
    .set({ status: 'closed', closedAt })
    .where('id', '=', nightId)
    .execute();
}

/** Records the automatic close of other users' nights, so it cannot run as the restricted role. */
export async function closeStaleNights(
  database: Database,
  now: Date,
  sessionId?: string,
): Promise<void> {
  let staleNightIds = database
    .selectFrom('nights')
    .select('id')
    .where('status', '=', 'open')
    .where('openedAt', '<=', getExpiryThreshold(now))
    .orderBy('id')
    .forNoKeyUpdate();
  if (sessionId !== undefined) staleNightIds = staleNightIds.where('sessionId', '=', sessionId);
  await database
    .updateTable('nights')
    .set({
      status: 'closed',
      closedAt: sql`opened_at + ${MAX_NIGHT_DURATION_MS} * interval '1 millisecond'`,
      version: sql`version + 1`,
    })
    .where('id', 'in', staleNightIds)
    .returning(sql`pg_notify('night_changed', id::text)`.as('notification'))
    .execute();
}

/**
 * Returns the night that was open at `instant`, or else the first later night of `date` that is
 * still open or that opened within MAX_NIGHT_DURATION_MS of `instant`.
 */
export function findNightToJoin(
  transaction: DatabaseTransaction,
  { sessionId, date, instant }: { sessionId: string; date: string; instant: Date },
): Promise<Pick<NightRow, 'id' | 'version'> | undefined> {
  const closingTime = getClosingTime({ openedAt: instant, closedAt: null });
  return transaction
    .selectFrom('nights')
    .select(['id', 'version'])
    .where('sessionId', '=', sessionId)
    .where('openedAt', '>', getExpiryThreshold(instant))
    .where((night) => night('closedAt', 'is', null).or('closedAt', '>', instant))
    .where((night) => night('openedAt', '<=', instant).or('date', '=', date))
    .where((night) => night('openedAt', '<', closingTime).or('status', '=', 'open'))
    .orderBy('openedAt')
    .limit(1)
    .executeTakeFirst();
}

export async function findOpenNightId(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<string | undefined> {
  const night = await database
    .selectFrom('nights')
    .select('id')
    .where('sessionId', '=', sessionId)
    .where('openedAt', '>', getExpiryThreshold(now))
    .where('status', '=', 'open')
    .orderBy('openedAt')
    .executeTakeFirst();
  return night?.id;
}

/** Newest first. Omits nights that closed with no tunes. */
export async function listNights(
  database: Database,
  { sessionId, cursor, now }: { sessionId: string; cursor?: string; now: Date },
): Promise<{ nights: NightSummary[]; nextCursor: string | null }> {
  const rows = await database
    .selectFrom('nights')
    .select(['id', 'date', 'openedAt', 'closedAt', 'setCount', 'tuneCount'])
    .where('sessionId', '=', sessionId)
    .where((night) =>
      night('tuneCount', '>', 0).or(
        night('status', '=', 'open').and('openedAt', '>', getExpiryThreshold(now)),
      ),
    )
    .where(buildCursorCondition(sql`(opened_at, id)`, '<', cursor))
    .orderBy('openedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(NIGHTS_PAGE_SIZE + 1))
    .execute();

  const { pageRows, nextCursor } = buildPage(rows, NIGHTS_PAGE_SIZE, (row) => ({
    instant: row.openedAt,
    id: row.id,
  }));
  const nights = pageRows.map((row) => ({
    ...row,
    openedAt: row.openedAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  }));
  return { nights, nextCursor };
}
