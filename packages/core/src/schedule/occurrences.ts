import { OCCURRENCE_DURATION_MS, type Occurrence, type Schedule } from '../api/schedules.ts';
import { DAY_MS, formatEpochDay, getLocalEpochDay } from '../calendar/epoch-day.ts';
import { isScheduledDay } from './recurrence.ts';
import { resolveWallClockTime } from './wall-clock.ts';

/** The rarest schedule, a month's fifth weekday, recurs within 120 days. */
const SEARCH_DAY_COUNT = 3 * 366;

/** An offline phone can show the next occurrence for this long. */
const UPCOMING_PERIOD_MS = 56 * DAY_MS;
const MIN_UPCOMING_COUNT = 4;

export interface NextOccurrence {
  /** "YYYY-MM-DD" in the session's time zone. */
  date: string;
  startsAt: Date;
  isInProgress: boolean;
}

/** Yields the occurrences that have not ended at `now`, cancelled or not, soonest first. */
function* generateOccurrences(schedule: Schedule, now: Date): Generator<Occurrence> {
  if (schedule.frequency === 'other') return;
  // West of UTC, the local date can be one day behind.
  const firstDay = getLocalEpochDay(now.getTime() - OCCURRENCE_DURATION_MS, 0) - 1;

  for (let epochDay = firstDay; epochDay < firstDay + SEARCH_DAY_COUNT; epochDay++) {
    if (!isScheduledDay(schedule, epochDay)) continue;
    const start = resolveWallClockTime(epochDay, schedule.startTime, schedule.timezone);
    if (start.instantMs + OCCURRENCE_DURATION_MS <= now.getTime()) continue;
    yield {
      date: formatEpochDay(epochDay),
      startsAt: new Date(start.instantMs).toISOString(),
      utcOffsetMinutes: start.utcOffsetMinutes,
    };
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
