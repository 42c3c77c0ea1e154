import type { Language } from '@tune-tracker/core/api/accounts.ts';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import { UnreachableError } from '../api/api-client.ts';
import { createDateFormatters, type DateFormatters } from './date-formatters.ts';
import { createMessageFormatter, type FormatMessage } from './messages.ts';
import { createMusicFormatters, type MusicFormatters } from './music-formatters.ts';

export interface Localization extends DateFormatters, MusicFormatters {
  language: Language;
  formatMessage: FormatMessage;
  /** The text that tells a user about any thrown value. */
  formatError: (error: unknown) => string;
}

export function createLocalization(language: Language): Localization {
  const formatMessage = createMessageFormatter(language);

  function formatError(error: unknown): string {
    if (error instanceof ApiError) return formatMessage(`errors.${error.code}`);
    if (error instanceof UnreachableError) return formatMessage('errors.UNREACHABLE');
    return formatMessage('errors.UNEXPECTED');
  }

  return {
    language,
    formatMessage,
    formatError,
    ...createDateFormatters(formatMessage),
    ...createMusicFormatters(formatMessage),
  };
}
