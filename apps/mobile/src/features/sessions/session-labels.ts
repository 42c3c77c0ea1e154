import type { Session } from '@tune-tracker/core/api/sessions.ts';
import { getWeekday, parseEpochDay } from '@tune-tracker/core/calendar/epoch-day.ts';
import type { Localization } from '../../i18n/localization.ts';
import type { FormatMessage } from '../../i18n/messages.ts';
import type { SessionTiming } from './session-timing.ts';

const MIN_WHOLE_DISTANCE_KM = 5;

/** "", "−5", "+5:30". */
function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return '';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** The time at the venue, with its offset when that differs from the phone's. */
function formatStartTime(
  { formatMessage }: Localization,
  { localTime, startsAt, utcOffsetMinutes }: SessionTiming,
): string {
  const phoneOffsetMinutes = -new Date(startsAt).getTimezoneOffset();
  if (utcOffsetMinutes === phoneOffsetMinutes) return localTime;
  const offset = formatUtcOffset(utcOffsetMinutes);
  return formatMessage('sessions.timeWithOffset', { time: localTime, offset });
}

/** For a badge or pin: "On now", "Thu 21:30" or "Thu 21 Jan, 21:30". */
export function formatShortTiming(localization: Localization, timing: SessionTiming): string {
  const { formatMessage, formatDate, formatWeekday } = localization;
  if (timing.isInProgress) return formatMessage('sessions.onNow');
  const time = formatStartTime(localization, timing);
  if (!timing.isWithinWeek) return `${formatDate(timing.date, 'short')}, ${time}`;
  return `${formatWeekday(getWeekday(parseEpochDay(timing.date)), 'short')} ${time}`;
}

/** "Next: today at 21:30". */
export function formatNextTiming(localization: Localization, timing: SessionTiming): string {
  const { formatMessage, formatDate } = localization;
  const time = formatStartTime(localization, timing);
  if (timing.daysAway === 0) return formatMessage('sessions.next.today', { time });
  if (timing.daysAway === 1) return formatMessage('sessions.next.tomorrow', { time });
  return formatMessage('sessions.next.later', { date: formatDate(timing.date, 'short'), time });
}

/** "0.4 km", "12 km". */
export function formatDistance(formatMessage: FormatMessage, distanceKm: number): string {
  const kilometers = distanceKm.toFixed(distanceKm < MIN_WHOLE_DISTANCE_KM ? 1 : 0);
  return formatMessage('sessions.distance', { kilometers });
}

/** "The Anchor, Doolin". */
export function formatVenue({ venueName, address }: Session): string {
  return address === null ? venueName : `${venueName}, ${address}`;
}
