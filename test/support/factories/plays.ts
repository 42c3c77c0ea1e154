import { createNight } from './nights.ts';
import { addRegular, createSession } from './sessions.ts';

/** Inserts `count` tunes without settings in one statement, and returns their ids. */
export async function createTuneIds(database, count) {
  const tunes = Array.from({ length: count }, (_, index) => ({
    name: `Test Reel ${index + 1}`,
    type: 'reel',
    meter: '4/4',
  }));
  const rows = await database.insertInto('tunes').values(tunes).returning('id').execute();
  return rows.map(({ id }) => id);
}

/** Returns the id of a new session with one night of `sets`. `regular` is a user who joins it. */
export async function createPlayedSession(
  database,
  { regular, date = '2027-01-01', sets, ...sessionOverrides },
) {
  const { id: sessionId } = await createSession(database, sessionOverrides);
  if (regular) await addRegular(database, { sessionId, userId: regular.id });
  await createNight(database, { sessionId, date, sets });
  return sessionId;
}

/** Returns `count` sets that each hold only `tuneId`. */
export function repeatTune(tuneId, count) {
  return Array.from({ length: count }, () => [tuneId]);
}
