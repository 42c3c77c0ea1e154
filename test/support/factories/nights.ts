import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';

/**
 * Inserts a night. `sets` lists the tune ids of each set, with null for an unknown tune, and the
 * opener is the author of all of them. Returns the row, with `sets` as `{ id, entryIds }`.
 */
export async function createNight(database, { sets = [], ...overrides }) {
  const { status = 'closed', openedBy = null, date } = overrides;
  const openedAt = new Date(
    overrides.openedAt ?? (date === undefined ? Date.now() - 2 * HOUR_MS : `${date}T21:30:00Z`),
  );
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

  const createdSets = [];
  let entryCount = 0;
  for (const [index, tuneIds] of sets.entries()) {
    const setId = randomUUID();
    await database
      .insertInto('sets')
      .values({
        id: setId,
        nightId: night.id,
        position: index + 1,
        createdBy: openedBy,
        createdAt: openedAt,
      })
      .execute();
    const entries = tuneIds.map((tuneId) => ({
      id: randomUUID(),
      clientId: randomUUID(),
      setId,
      tuneId,
      position: (entryCount += 1),
      loggedBy: openedBy,
      loggedAt: openedAt,
    }));
    if (entries.length > 0) await database.insertInto('setTunes').values(entries).execute();
    createdSets.push({ id: setId, entryIds: entries.map(({ id }) => id) });
  }
  return { ...night, sets: createdSets };
}
