import type { Database } from '@tune-tracker/server/database/connection.ts';
import { createNight, type NightOptions } from './nights.ts';
import { addRegular, createSession, type NewSession } from './sessions.ts';

interface PlayedSessionOptions extends Partial<NewSession>, Pick<NightOptions, 'date' | 'sets'> {
  /** A user who joins the session. */
  regular?: { id: string };
}

/** Inserts `count` tunes without settings in one statement, and returns their ids. */
export async function createTuneIds(database: Database, count: number): Promise<string[]> {
  const tunes = Array.from({ length: count }, (_, index) => ({
    name: `Test Reel ${index + 1}`,
    type: 'reel' as const,
    meter: '4/4',
  }));
  const rows = await database.insertInto('tunes').values(tunes).returning('id').execute();
  return rows.map(({ id }) => id);
}

/** Returns the id of a new session with one night of `sets`. */
export async function createPlayedSession(
  database: Database,
  { regular, date = '2027-01-01', sets, ...sessionOverrides }: PlayedSessionOptions,
): Promise<string> {
  const { id: sessionId } = await createSession(database, sessionOverrides);
  if (regular) await addRegular(database, { sessionId, userId: regular.id });
  await createNight(database, { sessionId, date, sets });
  return sessionId;
}

/** Returns `count` sets that each hold only `tuneId`. */
export function repeatTune(tuneId: string, count: number): string[][] {
  return Array.from({ length: count }, () => [tuneId]);
}
