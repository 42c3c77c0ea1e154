import { OCCURRENCE_DURATION_MS, type Occurrence, type Schedule } from '../api/schedules.ts';
import { DAY_MS, formatEpochDay, getLocalEpochDay } from '../calendar/epoch-day.ts';
import { isScheduledDay } from './recurrence.ts';
import { resolveWallClockTime } from './wall-clock.ts';

/** The rarest schedule, a month's fifth weekday, recurs within 120 days. */
const SEARCH_DAY_COUNT = 3 * 366;

/** An offline phone can show the next occurrence for this long. */
const UPCOMING_PERIOD_MS = 56 * DAY_MS;
const MIN_UPCOMING_COUNT = 4;

const CACHE_MAX_SIZE = 50_000;

export interface NextOccurrence {
  /** "YYYY-MM-DD" in the session's time zone. */
  date: string;
  startsAt: Date;
  isInProgress: boolean;
}

interface ResolvedOccurrence {
  occurrence: Readonly<Occurrence>;
  endMs: number;
}

/** A radius search returns about 1,000 occurrences, and each uncached one makes slow Intl calls. */
const occurrenceCache = new Map<string, ResolvedOccurrence>();

function resolveOccurrence(
  { startTime, timezone }: Schedule,
  epochDay: number,
): ResolvedOccurrence {
  const key = `${timezone} ${startTime} ${epochDay}`;
  const cached = occurrenceCache.get(key);
  if (cached !== undefined) return cached;

  const { instantMs, utcOffsetMinutes } = resolveWallClockTime(epochDay, startTime, timezone);
  const startsAt = new Date(instantMs).toISOString();
  const resolved = {
    occurrence: { date: formatEpochDay(epochDay), startsAt, utcOffsetMinutes },
    endMs: instantMs + OCCURRENCE_DURATION_MS,
  };
  if (occurrenceCache.size >= CACHE_MAX_SIZE) occurrenceCache.clear();
  occurrenceCache.set(key, resolved);
  return resolved;
}

/** Yields the occurrences that have not ended at `now`, cancelled or not, soonest first. */
function* generateOccurrences(schedule: Schedule, now: Date): Generator<Occurrence> {
  if (schedule.frequency === 'other') return;
  // West of UTC, the local date can be one day behind.
  const firstDay = getLocalEpochDay(now.getTime() - OCCURRENCE_DURATION_MS, 0) - 1;

  for (let epochDay = firstDay; epochDay < firstDay + SEARCH_DAY_COUNT; epochDay++) {
    if (!isScheduledDay(schedule, epochDay)) continue;
    const { occurrence, endMs } = resolveOccurrence(schedule, epochDay);
    if (endMs > now.getTime()) yield occurrence;
  }
}

/** Returns the first occurrence that has not ended and is not cancelled, or null if none exists. */
export function getNextOccurrence(schedule: Schedule, now: Date): NextOccurrence | null {
  for (const occurrence of generateOccurrences(schedule, now)) {
    if (schedule.cancelledDates?.includes(occurrence.date)) continue;
    const startsAt = new Date(occurrence.startsAt);
    return { date: occurrence.date, startsAt, isInProgress: startsAt <= now };
  }
  return null;
}

/** Covers UPCOMING_PERIOD_MS, or longer if that holds fewer than MIN_UPCOMING_COUNT occurrences. */
export function listUpcomingOccurrences(
  schedule: Schedule,
  now: Date,
): { occurrences: Occurrence[]; cancelledDates: string[] } {
  const periodEnd = new Date(now.getTime() + UPCOMING_PERIOD_MS).toISOString();
  const occurrences: Occurrence[] = [];
  const cancelledDates: string[] = [];
  for (const occurrence of generateOccurrences(schedule, now)) {
    if (occurrence.startsAt > periodEnd && occurrences.length >= MIN_UPCOMING_COUNT) break;
    if (schedule.cancelledDates?.includes(occurrence.date)) cancelledDates.push(occurrence.date);
    else occurrences.push(occurrence);
  }
  return { occurrences, cancelledDates };
}
