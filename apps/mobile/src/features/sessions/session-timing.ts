import {
  DAY_END_HOUR,
  OCCURRENCE_DURATION_MS,
  type Occurrence,
} from '@tune-tracker/core/api/schedules.ts';
import type { Session } from '@tune-tracker/core/api/sessions.ts';
import {
  DAYS_PER_WEEK,
  formatClockTime,
  getLocalEpochDay,
  HOUR_MS,
  parseEpochDay,
} from '@tune-tracker/core/calendar/epoch-day.ts';

/** An occurrence as seen at one instant. Days and times are those of the session's time zone. */
export interface SessionTiming extends Occurrence {
  isInProgress: boolean;
  /** Calendar days from today to `date`; -1 for an occurrence that began yesterday. */
  daysAway: number;
  /** True if it starts before the coming night ends at DAY_END_HOUR. */
  isTonight: boolean;
  /** True within 6 days, when the weekday alone identifies the date. */
  isWithinWeek: boolean;
  /** "HH:mm". Differs from the session's startTime only when the clocks skip that time. */
  localTime: string;
}

function hasEnded({ startsAt }: Occurrence, now: Date): boolean {
  return Date.parse(startsAt) + OCCURRENCE_DURATION_MS <= now.getTime();
}

/** Picks the first occurrence that has not ended, however long ago the server sent the list. */
export function getSessionTiming(
  { occurrences }: Pick<Session, 'occurrences'>,
  now: Date,
): SessionTiming | null {
  const occurrence = occurrences.find((candidate) => !hasEnded(candidate, now));
  if (occurrence === undefined) return null;

  const { date, startsAt, utcOffsetMinutes } = occurrence;
  const startMs = Date.parse(startsAt);
  const today = getLocalEpochDay(now.getTime(), utcOffsetMinutes);
  const daysAway = parseEpochDay(date) - today;
  return {
    ...occurrence,
    isInProgress: startMs <= now.getTime(),
    daysAway,
    isWithinWeek: daysAway < DAYS_PER_WEEK,
    isTonight: getLocalEpochDay(startMs - DAY_END_HOUR * HOUR_MS, utcOffsetMinutes) <= today,
    localTime: formatClockTime(startMs, utcOffsetMinutes),
  };
}

/** The cancelled dates from today on, in the session's time zone. */
function listUpcomingCancellations(session: Session, timing: SessionTiming): string[] {
  const today = parseEpochDay(timing.date) - timing.daysAway;
  return session.cancelledDates.filter((date) => parseEpochDay(date) >= today);
}

/** The cancelled dates from today until the next occurrence. */
export function listImminentCancellations(
  session: Session,
  timing: SessionTiming | null,
): string[] {
  if (timing === null) return [];
  return listUpcomingCancellations(session, timing).filter((date) => date < timing.date);
}

/** Soonest first, with the cancelled dates among them. */
export function listUpcomingDates(session: Session, now: Date): string[] {
  const timing = getSessionTiming(session, now);
  if (timing === null) return [];
  const dates = session.occurrences.map(({ date }) => date).filter((date) => date >= timing.date);
  return [...dates, ...listUpcomingCancellations(session, timing)].sort();
}
