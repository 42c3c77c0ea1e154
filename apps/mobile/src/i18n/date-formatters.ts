import { parseEpochDay } from '@tune-tracker/core/calendar/epoch-day.ts';
import type { FormatMessage } from './messages.ts';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
] as const;

type NameLength = 'long' | 'short';

/** Each `date` and `today` is a calendar date, such as "2027-01-07". */
export interface DateFormatters {
  /** `weekday` 0 is Sunday. */
  formatWeekday: (weekday: number, length?: NameLength) => string;
  /** `monthIndex` 0 is January. */
  formatMonth: (monthIndex: number, length?: NameLength) => string;
  /** long: "Thursday 7 January 2027"; medium: "7 Jan 2027"; short: "Thu 7 Jan". */
  formatDate: (date: string, length?: NameLength | 'medium') => string;
  /** "7 Jan 2027" for an ISO `timestamp`, in the phone's time zone. */
  formatTimestamp: (timestamp: string) => string;
  /** "today", "yesterday", "2 weeks ago". */
  formatTimeSince: (date: string, today: string) => string;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** The calendar date of `instant` in the phone's time zone. */
export function getLocalDate(instant: Date): string {
  return `${instant.getFullYear()}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

/** "21:30", in the phone's time zone. */
export function formatLocalTime(instant: Date): string {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

/** "0:06". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${padNumber(Math.floor(seconds % 60))}`;
}

function getName<Name>(names: readonly Name[], index: number): Name {
  const name = names[index];
  if (name === undefined) {
    throw new RangeError(`No name at index=${index}, nameCount=${names.length}`);
  }
  return name;
}

export function createDateFormatters(formatMessage: FormatMessage): DateFormatters {
  function formatWeekday(weekday: number, length: NameLength = 'long'): string {
    const name = getName(WEEKDAYS, weekday);
    return formatMessage(
      length === 'long' ? `dates.weekday.${name}` : `dates.shortWeekday.${name}`,
    );
  }

  function formatMonth(monthIndex: number, length: NameLength = 'long'): string {
    const name = getName(MONTHS, monthIndex);
    return formatMessage(length === 'long' ? `dates.month.${name}` : `dates.shortMonth.${name}`);
  }

  function formatDate(date: string, length: NameLength | 'medium' = 'long'): string {
    const midnight = new Date(date);
    const nameLength = length === 'long' ? 'long' : 'short';
    const parts = [String(midnight.getUTCDate()), formatMonth(midnight.getUTCMonth(), nameLength)];
    if (length !== 'medium') parts.unshift(formatWeekday(midnight.getUTCDay(), nameLength));
    if (length !== 'short') parts.push(String(midnight.getUTCFullYear()));
    return parts.join(' ');
  }

  function formatTimestamp(timestamp: string): string {
    return formatDate(getLocalDate(new Date(timestamp)), 'medium');
  }

  function formatTimeSince(date: string, today: string): string {
    const dayCount = parseEpochDay(today) - parseEpochDay(date);
    if (dayCount < 1) return formatMessage('dates.today');
    if (dayCount < 7) return formatMessage('dates.daysAgo', { count: dayCount });
    if (dayCount < 30) return formatMessage('dates.weeksAgo', { count: Math.floor(dayCount / 7) });
    if (dayCount < 365) {
      return formatMessage('dates.monthsAgo', { count: Math.floor(dayCount / 30) });
    }
    return formatMessage('dates.yearsAgo', { count: Math.floor(dayCount / 365) });
  }

  return { formatWeekday, formatMonth, formatDate, formatTimestamp, formatTimeSince };
}
