import { IANAZone } from 'luxon';
import type { Schedule } from '../api/schedules.ts';
import { getEveningDate } from '../live-log/night-rules.ts';
import { getNextOccurrence } from './occurrences.ts';

/**
 * Returns the date of a night opened at `openedAt`: that of the occurrence in progress, or else the
 * local date, where a day ends at DAY_END_HOUR.
 */
export function getNightDate(schedule: Schedule, openedAt: Date): string {
  const occurrence = getNextOccurrence(schedule, openedAt);
  if (occurrence?.isInProgress) return occurrence.date;

  const utcOffsetMinutes = IANAZone.create(schedule.timezone).offset(openedAt.getTime());
  return getEveningDate(openedAt, utcOffsetMinutes);
}
