import { LAST_WEEK_OF_MONTH, type WeekOfMonth } from '@tune-tracker/core/api/schedules.ts';
import type { Session } from '@tune-tracker/core/api/sessions.ts';
import type { FormatMessage } from '../../i18n/messages.ts';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;
type Weekday = (typeof WEEKDAYS_FROM_MONDAY)[number];

const NUMBERED_WEEKS = [1, 2, 3, 4, 5] as const;

type Recurrence = Pick<Session, 'frequency' | 'weekdays' | 'weeksOfMonth'>;

/** "A, B and C". */
function joinList(formatMessage: FormatMessage, items: string[]): string {
  const first = items.slice(0, -1).join(', ');
  const last = items.at(-1) ?? '';
  return first === '' ? last : formatMessage('sessions.schedule.pair', { first, last });
}

/** In Irish, only the weekday that directly follows an ordinal takes `firstForm`. */
function formatWeekdays(
  formatMessage: FormatMessage,
  weekdays: Weekday[],
  firstForm: 'plain' | 'afterFirst' | 'afterOrdinal',
): string {
  const names = weekdays.map((weekday, index) =>
    formatMessage(`sessions.schedule.weekday.${index === 0 ? firstForm : 'plain'}.day${weekday}`),
  );
  return joinList(formatMessage, names);
}

function formatMonthly(
  formatMessage: FormatMessage,
  weekdays: Weekday[],
  weeksOfMonth: WeekOfMonth[],
): string {
  const numberedWeeks = NUMBERED_WEEKS.filter((week) => weeksOfMonth.includes(week));
  const parts: string[] = numberedWeeks.map((week) =>
    formatMessage(`sessions.schedule.ordinal.week${week}`),
  );
  // The weekdays follow the final ordinal only: "2nd and 4th Tuesday".
  const finalOrdinal = parts.pop();
  if (numberedWeeks.at(-1) === 1) {
    const days = formatWeekdays(formatMessage, weekdays, 'afterFirst');
    parts.push(formatMessage('sessions.schedule.first', { days }));
  } else if (finalOrdinal !== undefined) {
    parts.push(`${finalOrdinal} ${formatWeekdays(formatMessage, weekdays, 'afterOrdinal')}`);
  }
  if (weeksOfMonth.includes(LAST_WEEK_OF_MONTH)) {
    for (const weekday of weekdays) {
      const day = formatMessage(`sessions.schedule.weekday.last.day${weekday}`);
      parts.push(formatMessage('sessions.schedule.last', { day }));
    }
  }
  return formatMessage('sessions.schedule.monthly', { days: joinList(formatMessage, parts) });
}

function formatRecurrence(formatMessage: FormatMessage, recurrence: Recurrence): string {
  const { frequency, weeksOfMonth } = recurrence;
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => recurrence.weekdays.includes(weekday));

  if (frequency === 'monthly_first') return formatMonthly(formatMessage, weekdays, [1]);
  if (frequency === 'monthly_weeks') return formatMonthly(formatMessage, weekdays, weeksOfMonth);
  if (frequency === 'fortnightly') {
    const days = formatWeekdays(formatMessage, weekdays, 'afterOrdinal');
    return formatMessage('sessions.schedule.fortnightly', { days });
  }
  if (weekdays.length === WEEKDAYS_FROM_MONDAY.length) {
    return formatMessage('sessions.schedule.daily');
  }
  const days = formatWeekdays(formatMessage, weekdays, 'plain');
  return formatMessage('sessions.schedule.weekly', { days });
}

/** "Every Thursday, 21:30", "2nd and 4th Tuesday of the month, 20:00", or the creator's note. */
export function formatSchedule(
  formatMessage: FormatMessage,
  schedule: Recurrence & Pick<Session, 'startTime' | 'note'>,
): string {
  if (schedule.frequency === 'other') return schedule.note ?? '';
  const phrase = formatRecurrence(formatMessage, schedule);
  return `${phrase.charAt(0).toUpperCase()}${phrase.slice(1)}, ${schedule.startTime}`;
}
