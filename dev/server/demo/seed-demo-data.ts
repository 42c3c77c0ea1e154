import { DAY_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import type { Database, DatabaseTransaction } from '@tune-tracker/server/database/connection.ts';
import { insertUser } from '@tune-tracker/server/features/accounts/account-repository.ts';
import { createSeededRandom } from '../seeded-random.ts';
import {
  buildNightRows,
  groupIntoSets,
  listPastOccurrences,
  type SeededTune,
} from './demo-nights.ts';
import { DEMO_PLAYER, DEMO_PLAYERS } from './demo-players.ts';
import { DEMO_SESSIONS, type DemoSession } from './demo-sessions.ts';
import { seedDemoCatalog } from './seed-demo-catalog.ts';

/** Applied to the catalogue in turn; null leaves a tune out of the list. */
const STATUS_CYCLE = [
  'known',
  'known',
  'learning',
  'known',
  null,
  'known',
  'want',
  'known',
  'known',
  null,
  'known',
  'want',
  'known',
  null,
  'known',
  'learning',
  'known',
  null,
  null,
] as const;

async function insertTuneList(
  transaction: DatabaseTransaction,
  tunes: SeededTune[],
  now: Date,
): Promise<void> {
  const rows = tunes.flatMap((tune, index) => {
    const status = STATUS_CYCLE[index % STATUS_CYCLE.length];
    if (!status) return [];
    const addedAt = new Date(now.getTime() - (index + 1) * DAY_MS);
    return {
      userId: DEMO_PLAYER.id,
      tuneId: tune.id,
      status,
      source: 'manual' as const,
      addedAt,
      updatedAt: addedAt,
    };
  });
  await transaction.insertInto('userTunes').values(rows).execute();
}

async function insertSession(
  transaction: DatabaseTransaction,
  { regulars, historyDays, ...session }: DemoSession,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('sessions')
    .values({ ...session, createdBy: regulars[0].id })
    .execute();
  const regularRows = regulars.map((player, index) => ({
    sessionId: session.id,
    userId: player.id,
    joinedAt: new Date(now.getTime() - (historyDays + regulars.length - index) * DAY_MS),
  }));
  await transaction.insertInto('regulars').values(regularRows).execute();
}

async function insertNights(
  transaction: DatabaseTransaction,
  tunes: SeededTune[],
  now: Date,
): Promise<void> {
  const random = createSeededRandom(1);
  const usualSets = groupIntoSets(tunes);
  const nights = Object.values(DEMO_SESSIONS).flatMap((session) =>
    listPastOccurrences(session, now).map((occurrence) =>
      buildNightRows({ session, occurrence, usualSets, random, now }),
    ),
  );
  await transaction
    .insertInto('nights')
    .values(nights.map(({ night }) => night))
    .execute();
  await transaction
    .insertInto('sets')
    .values(nights.flatMap(({ sets }) => sets))
    .execute();
  await transaction
    .insertInto('setTunes')
    .values(nights.flatMap(({ setTunes }) => setTunes))
    .execute();
}

/** Adds tunes, players, sessions and nights dated back from `now`, unless the database has a session. */
export async function seedDemoData(database: Database, now: Date): Promise<void> {
  if (await database.selectFrom('sessions').select('id').limit(1).executeTakeFirst()) return;

  await seedDemoCatalog(database);
  const tunes = await database
    .selectFrom('tunes')
    .select(['id', 'type', 'popularity'])
    .orderBy('archiveTuneId')
    .execute();
  await database.transaction().execute(async (transaction) => {
    const createdAt = new Date(now.getTime() - 365 * DAY_MS);
    for (const player of Object.values(DEMO_PLAYERS)) {
      await insertUser(transaction, { ...player, createdAt });
    }
    for (const session of Object.values(DEMO_SESSIONS)) {
      await insertSession(transaction, session, now);
    }
    await insertTuneList(transaction, tunes, now);
    await insertNights(transaction, tunes, now);
  });
}
