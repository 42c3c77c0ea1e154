import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import type { Database } from '@tune-tracker/server/database/connection.ts';
import type { LiveLogTables } from '@tune-tracker/server/database/tables/live-log-tables.ts';
import type { NightRow } from '@tune-tracker/server/features/live-log/night-repository.ts';
import type { Insertable } from 'kysely';

export interface NightOptions extends Partial<
  Omit<Insertable<LiveLogTables['nights']>, 'openedAt'>
> {
  sessionId: string;
  openedAt?: Date | string | number;
  /** The tune ids of each set, with null for an unknown tune. The opener is the author of all of them. */
  sets?: (string | null)[][];
}

interface CreatedSet {
  id: string;
  entryIds: string[];
}

async function createSets(
  database: Database,
  { id: nightId, openedBy, openedAt }: NightRow,
  tuneIdsBySet: (string | null)[][],
): Promise<CreatedSet[]> {
  const sets = tuneIdsBySet.map((tuneIds) => ({ id: randomUUID(), tuneIds }));
  const setRows = sets.map(({ id }, index) => ({
    id,
    nightId,
    position: index + 1,
    createdBy: openedBy,
    createdAt: openedAt,
  }));
  const entryRows = sets
    .flatMap(({ id: setId, tuneIds }) => tuneIds.map((tuneId) => ({ setId, tuneId })))
    .map((entry, index) => ({
      ...entry,
      id: randomUUID(),
      clientId: randomUUID(),
      position: index + 1,
      loggedBy: openedBy,
      loggedAt: openedAt,
    }));

  if (setRows.length > 0) await database.insertInto('sets').values(setRows).execute();
  if (entryRows.length > 0) await database.insertInto('setTunes').values(entryRows).execute();
  return sets.map(({ id }) => ({
    id,
    entryIds: entryRows.filter(({ setId }) => setId === id).map((entry) => entry.id),
  }));
}

/** By default, the night is closed. It opened at 21:30 UTC on `date`, or else 2 hours ago. */
export async function createNight(
  database: Database,
  { sets = [], ...overrides }: NightOptions,
): Promise<NightRow & { sets: CreatedSet[] }> {
  const { status = 'closed', date } = overrides;
  const defaultOpenedAt = date === undefined ? Date.now() - 2 * HOUR_MS : `${date}T21:30:00Z`;
  const openedAt = new Date(overrides.openedAt ?? defaultOpenedAt);
  const night = await database
    .insertInto('nights')
    .values({
      id: randomUUID(),
      date: openedAt.toISOString().slice(0, 10),
      closedAt: status === 'open' ? null : new Date(openedAt.getTime() + HOUR_MS),
      ...overrides,
      status,
      openedAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...night, sets: await createSets(database, night, sets) };
}
