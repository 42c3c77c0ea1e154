import {
  DAYS_PER_WEEK,
  formatEpochDay,
  getWeekday,
  getWeekParity,
  parseEpochDay,
} from '@tune-tracker/core/calendar/epoch-day.ts';

export function haveSameWeekParity(firstDate: string, secondDate: string): boolean {
  return getWeekParity(parseEpochDay(firstDate)) === getWeekParity(parseEpochDay(secondDate));
}

/** A fortnightly session follows one of two series of weeks. Returns the next date of each. */
export function listAnchorDates(weekdays: readonly number[], today: string): string[] {
  const firstDay = parseEpochDay(today);
  const anchorDates: string[] = [];
  for (let epochDay = firstDay; epochDay < firstDay + 2 * DAYS_PER_WEEK; epochDay++) {
    const date = formatEpochDay(epochDay);
    const isNewSeries = !anchorDates.some((anchorDate) => haveSameWeekParity(anchorDate, date));
    if (isNewSeries && weekdays.includes(getWeekday(epochDay))) anchorDates.push(date);
  }
  return anchorDates;
}
