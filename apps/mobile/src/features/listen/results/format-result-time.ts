import {
  formatLocalTime,
  getLocalDate,
  type DateFormatters,
} from '../../../i18n/date-formatters.ts';
import type { ListenResult } from './listen-result.ts';

/** "Thu 7 Jan, 21:34". */
export function formatResultTime(
  formatDate: DateFormatters['formatDate'],
  result: ListenResult,
): string {
  const startedAt = new Date(result.startedAt);
  return `${formatDate(getLocalDate(startedAt), 'short')}, ${formatLocalTime(startedAt)}`;
}
