import { randomUUID } from 'node:crypto';
import { OCCURRENCE_DURATION_MS } from '@tune-tracker/core/api/schedules.ts';
import { DAY_MS, MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { getNextOccurrence, type NextOccurrence } from '@tune-tracker/core/schedule/occurrences.ts';
import type { TuneType } from '@tune-tracker/core/tunes/tune-types.ts';
import type { Tables } from '@tune-tracker/server/database/tables/tables.ts';
import type { Insertable } from 'kysely';
import type { SeededRandom } from '../seeded-random.ts';
import type { DemoSession } from './demo-sessions.ts';

const SET_INTERVAL_MS = 6 * MINUTE_MS;
const TUNE_INTERVAL_MS = 90_000;
const TUNES_PER_SET = 3;

export interface SeededTune {
  id: string;
  type: TuneType;
  popularity: number;
}

export interface NightRows {
  night: Insertable<Tables['nights']>;
  sets: Insertable<Tables['sets']>[];
  setTunes: Insertable<Tables['setTunes']>[];
}

/** Sessions play the same tunes together week after week, so the sets are fixed groups of one type. */
export function groupIntoSets(tunes: SeededTune[]): SeededTune[][] {
  return [...Map.groupBy(tunes, (tune) => tune.type).values()].flatMap((sameTypeTunes) => [
    ...Map.groupBy(sameTypeTunes, (_tune, index) => Math.floor(index / TUNES_PER_SET)).values(),
  ]);
}

export function listPastOccurrences(session: DemoSession, now: Date): NextOccurrence[] {
  if (session.historyDays === 0) return [];
  const occurrences: NextOccurrence[] = [];
  let occurrence = getNextOccurrence(
    session,
    new Date(now.getTime() - session.historyDays * DAY_MS),
  );
  while (occurrence !== null && occurrence.startsAt <= now) {
    occurrences.push(occurrence);
    occurrence = getNextOccurrence(
      session,
      new Date(occurrence.startsAt.getTime() + OCCURRENCE_DURATION_MS + MINUTE_MS),
    );
  }
  return occurrences;
}

/** A random selection in random order, which favours the sets with popular tunes. */
function chooseSets(usualSets: SeededTune[][], random: SeededRandom): SeededTune[][] {
  return usualSets
    .map((tunes) => ({
      tunes: tunes.filter((_tune, index) => index === 0 || random.getFraction() < 0.85),
      score: random.getFraction() * Math.sqrt(Math.max(...tunes.map((tune) => tune.popularity))),
      order: random.getFraction(),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, random.getInteger(7, 11))
    .sort((first, second) => first.order - second.order)
    .map(({ tunes }) => tunes);
}

interface NightOptions {
  session: DemoSession;
  occurrence: NextOccurrence;
  usualSets: SeededTune[][];
  random: SeededRandom;
  now: Date;
}

/** An occurrence that is in progress at `now` gives an open night with the sets played so far. */
export function buildNightRows({
  session,
  occurrence,
  usualSets,
  random,
  now,
}: NightOptions): NightRows {
  const openedAtMs = occurrence.startsAt.getTime();
  const endsAt = new Date(openedAtMs + OCCURRENCE_DURATION_MS);
  const isOpen = endsAt > now;
  const loggers = session.regulars.slice(0, 3);
  const rows: NightRows = {
    night: {
      id: randomUUID(),
      sessionId: session.id,
      date: occurrence.date,
      status: isOpen ? 'open' : 'closed',
      openedBy: session.regulars[0].id,
      openedAt: occurrence.startsAt,
      closedAt: isOpen ? null : endsAt,
    },
    sets: [],
    setTunes: [],
  };

  for (const [setIndex, tunes] of chooseSets(usualSets, random).entries()) {
    const createdAt = new Date(openedAtMs + setIndex * SET_INTERVAL_MS);
    if (createdAt.getTime() + tunes.length * TUNE_INTERVAL_MS > now.getTime()) break;
    const setId = randomUUID();
    const createdBy = random.pickItem(loggers).id;
    rows.sets.push({
      id: setId,
      nightId: rows.night.id,
      position: setIndex + 1,
      createdBy,
      createdAt,
    });
    for (const [tuneIndex, tune] of tunes.entries()) {
      rows.setTunes.push({
        id: randomUUID(),
        clientId: randomUUID(),
        setId,
        tuneId: tune.id,
        position: tuneIndex + 1,
        loggedBy: random.pickItem(loggers).id,
        loggedAt: new Date(createdAt.getTime() + tuneIndex * TUNE_INTERVAL_MS),
      });
    }
  }
  return rows;
}
