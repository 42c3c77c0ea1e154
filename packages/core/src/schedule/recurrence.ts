import { LAST_WEEK_OF_MONTH, type Schedule, type WeekOfMonth } from '../api/schedules.ts';
import {
  DAY_MS,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekParity,
  parseEpochDay,
} from '../calendar/epoch-day.ts';

/** Days 1 to 7 of a month are week 1, which holds the first of each weekday. */
function getWeekOfMonth(epochDay: number): number {
  return Math.ceil(new Date(epochDay * DAY_MS).getUTCDate() / DAYS_PER_WEEK);
}

function isInWeekOfMonth(epochDay: number, weekOfMonth: WeekOfMonth): boolean {
  if (weekOfMonth === LAST_WEEK_OF_MONTH) return getWeekOfMonth(epochDay + DAYS_PER_WEEK) === 1;
  return getWeekOfMonth(epochDay) === weekOfMonth;
}

/** Applies the recurrence rule alone; `schedule.cancelledDates` is ignored. */
export function isScheduledDay(schedule: Schedule, epochDay: number): boolean {
  const { frequency, weekdays, weeksOfMonth = [], anchorDate = null } = schedule;
  if (!weekdays.includes(getWeekday(epochDay))) return false;

  switch (frequency) {
    case 'weekly':
      return true;
    case 'fortnightly':
      return (
        anchorDate !== null && getWeekParity(epochDay) === getWeekParity(parseEpochDay(anchorDate))
      );
    case 'monthly_first':
      return isInWeekOfMonth(epochDay, 1);
    case 'monthly_weeks':
      return weeksOfMonth.some((weekOfMonth) => isInWeekOfMonth(epochDay, weekOfMonth));
    case 'other':
      return false;
  }
}
