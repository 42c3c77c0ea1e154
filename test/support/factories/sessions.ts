import type { Database } from '@tune-tracker/server/database/connection.ts';
import type { SessionTables } from '@tune-tracker/server/database/tables/session-tables.ts';
import { insertRegular } from '@tune-tracker/server/features/sessions/regular-repository.ts';
import type { SessionRow } from '@tune-tracker/server/features/sessions/session-repository.ts';
import type { Insertable } from 'kysely';
import { createUser } from './users.ts';

export type NewSession = Insertable<SessionTables['sessions']>;

/** A valid body for PUT /sessions/:sessionId: every Thursday at 21:30 in Doolin. */
export function buildSessionFields(overrides: Partial<NewSession> = {}): NewSession {
  return {
    name: 'Test Session',
    venueName: 'The Test Bar',
    lat: 53.016,
    lng: -9.378,
    weekdays: [4],
    startTime: '21:30',
    timezone: 'Europe/Dublin',
    frequency: 'weekly',
    ...overrides,
  };
}

/** Without `overrides.createdBy`, a new user is the creator. Adds no regular. */
export async function createSession(
  database: Database,
  overrides: Partial<NewSession> = {},
): Promise<SessionRow> {
  const createdBy =
    'createdBy' in overrides ? overrides.createdBy : (await createUser(database)).id;
  return database
    .insertInto('sessions')
    .values({ ...buildSessionFields(overrides), createdBy })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function addRegular(
  database: Database,
  {
    sessionId,
    userId,
    joinedAt = new Date(),
  }: { sessionId: string; userId: string; joinedAt?: Date },
): Promise<void> {
  await insertRegular(database, { sessionId, userId, joinedAt });
}
