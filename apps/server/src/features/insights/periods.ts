// Periods are measured from the date in UTC, and hold the nights dated after their cutoff date.
import { DAY_MS, formatEpochDay } from '@tune-tracker/core/calendar/epoch-day.ts';

const MONTH_COUNT = 12;

export function get90DayCutoffDate(now: Date): string {
  return formatEpochDay(Math.floor(now.getTime() / DAY_MS) - 90);
}

export function get12MonthCutoffDate(now: Date): string {
  return formatEpochDay(
    Date.UTC(now.getUTCFullYear() - 1, now.getUTCMonth(), now.getUTCDate()) / DAY_MS,
  );
}

/** Returns the 12 calendar months up to the present one, oldest first, in the form "2027-01". */
export function listRecentMonths(now: Date): string[] {
  const firstMonthIndex = now.getUTCMonth() - MONTH_COUNT + 1;
  return Array.from({ length: MONTH_COUNT }, (_, index) =>
    new Date(Date.UTC(now.getUTCFullYear(), firstMonthIndex + index)).toISOString().slice(0, 7),
  );
}
