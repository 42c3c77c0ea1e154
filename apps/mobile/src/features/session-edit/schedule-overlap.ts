import {
  LAST_WEEK_OF_MONTH,
  WEEKS_OF_MONTH,
  type Schedule,
  type WeekOfMonth,
} from '@tune-tracker/core/api/schedules.ts';
import { haveSameWeekParity } from './anchor-dates.ts';

type Recurrence = Pick<Schedule, 'frequency' | 'weekdays' | 'weeksOfMonth' | 'anchorDate'>;

/** A month's last weekday is its fourth or its fifth. */
function listPossibleWeeks({ frequency, weeksOfMonth = [] }: Recurrence): readonly WeekOfMonth[] {
  if (frequency === 'monthly_first') return [1];
  if (frequency !== 'monthly_weeks') return WEEKS_OF_MONTH;
  return weeksOfMonth.includes(LAST_WEEK_OF_MONTH) ? [...weeksOfMonth, 4, 5] : weeksOfMonth;
}

function areInAlternateWeeks(first: Recurrence, second: Recurrence): boolean {
  if (first.frequency !== 'fortnightly' || second.frequency !== 'fortnightly') return false;
  if (!first.anchorDate || !second.anchorDate) return false;
  return !haveSameWeekParity(first.anchorDate, second.anchorDate);
}

/** True if some date belongs to both schedules. */
export function canShareDate(first: Recurrence, second: Recurrence): boolean {
  if (first.frequency === 'other' || second.frequency === 'other') return false;
  return (
    first.weekdays.some((weekday) => second.weekdays.includes(weekday)) &&
    listPossibleWeeks(first).some((week) => listPossibleWeeks(second).includes(week)) &&
    !areInAlternateWeeks(first, second)
  );
}
