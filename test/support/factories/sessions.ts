import { insertRegular } from '@tune-tracker/server/features/sessions/regular-repository.ts';
import { insertSession } from '@tune-tracker/server/features/sessions/session-repository.ts';
import { createUser } from './users.ts';

/** A valid body for PUT /sessions/:sessionId: every Thursday at 21:30 in Doolin. */
export function buildSessionFields(overrides = {}) {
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

/** Returns the row. Without `overrides.createdBy`, a new user is the creator. Adds no regular. */
export async function createSession(database, overrides = {}) {
  const createdBy =
    'createdBy' in overrides ? overrides.createdBy : (await createUser(database)).id;
  return insertSession(database, { ...buildSessionFields(overrides), createdBy });
}

export async function addRegular(database, { sessionId, userId, joinedAt = new Date() }) {
  await insertRegular(database, { sessionId, userId, joinedAt });
}
