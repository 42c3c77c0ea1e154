import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { OWN_SESSION_LIMIT } from '@tune-tracker/core/api/sessions.ts';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import type { SessionTables } from '../../database/tables/session-tables.ts';

type SessionsTable = SessionTables['sessions'];
export type SessionRow = Selectable<SessionsTable>;

/** Throws SESSION_NOT_FOUND. */
export function getSessionRow(database: Database, sessionId: string): Promise<SessionRow> {
  return database
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(
      () => new ApiError('SESSION_NOT_FOUND', `No such session: sessionId=${sessionId}`),
    );
}

export function listOwnSessionRows(
  database: Database,
  userId: string,
): Promise<(SessionRow & { isRegular: boolean })[]> {
  const joinedIds = database
    .selectFrom('regulars')
    .select('sessionId')
    .where('userId', '=', userId);
  const createdIds = database
    .selectFrom('sessions')
    .select('id as sessionId')
    .where('createdBy', '=', userId);
  return database
    .selectFrom('sessions')
    .selectAll()
    .select(sql<boolean>`id in ${joinedIds}`.as('isRegular'))
    .where('id', 'in', joinedIds.union(createdIds))
    .orderBy('archived')
    .orderBy('name')
    .limit(sql.lit(OWN_SESSION_LIMIT))
    .execute();
}

/** Returns undefined when a session with that id exists. */
export function insertSession(
  database: Database,
  session: Insertable<SessionsTable>,
): Promise<SessionRow | undefined> {
  return database
    .insertInto('sessions')
    .values(session)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Serializes Start, Join and Leave. It is advisory, since only the creator could lock the row. */
export async function lockSession(
  transaction: DatabaseTransaction,
  sessionId: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(uuid_hash_extended(${sessionId}, 0))`.execute(transaction);
}

/** Locks the row for an update by its creator. Throws SESSION_NOT_FOUND or FORBIDDEN. */
export async function lockOwnSession(
  transaction: DatabaseTransaction,
  sessionId: string,
): Promise<SessionRow> {
  // FOR UPDATE applies the update policy, which hides the row from everyone but its creator.
  const row = await transaction
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (row !== undefined) return row;

  await getSessionRow(transaction, sessionId);
  throw new ApiError('FORBIDDEN', `Only the creator can change a session: sessionId=${sessionId}`);
}

export function updateSession(
  transaction: DatabaseTransaction,
  sessionId: string,
  changes: Updateable<SessionsTable>,
): Promise<SessionRow> {
  return transaction
    .updateTable('sessions')
    .set(changes)
    .where('id', '=', sessionId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
