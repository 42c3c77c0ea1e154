import type { PublicUser } from '@tune-tracker/core/api/accounts.ts';
import type { Entry, Night, NightSummary, TuneSet } from '@tune-tracker/core/api/nights.ts';
import { formatClockTime } from '@tune-tracker/core/calendar/epoch-day.ts';
import { getClosingTime } from '@tune-tracker/core/live-log/night-rules.ts';
import { listPlayedSets } from '@tune-tracker/core/live-log/ordering.ts';
import type { Localization } from '../../i18n/localization.ts';
import { joinCaption } from '../../i18n/music-formatters.ts';
import type { TuneChoice } from './use-night-actions.ts';

export function formatTuneName(
  { formatMessage }: Localization,
  { tune, typedName }: Partial<TuneChoice>,
): string {
  return tune?.name ?? typedName ?? formatMessage('music.unknownTune');
}

export function formatTuneNames(localization: Localization, entries: Entry[]): string {
  return entries.map((entry) => formatTuneName(localization, entry)).join(', ');
}

export function formatAuthor({ formatMessage }: Localization, author: PublicUser | null): string {
  return author?.displayName ?? formatMessage('common.formerMember');
}

/** "21:34", in the session's time zone. */
export function formatNightTime(night: Night, instant: Date | string): string {
  return formatClockTime(new Date(instant).getTime(), night.utcOffsetMinutes);
}

/** Null when `instant` is after the close, because it is then the time of an edit. */
export function formatPlayedTime(night: Night, instant: string): string | null {
  return new Date(instant) > getClosingTime(night) ? null : formatNightTime(night, instant);
}

/** "Set 2 · Reels". The type is omitted when the set mixes types. */
export function formatSetTitle(
  { formatMessage }: Localization,
  set: TuneSet,
  setNumber: number,
): string {
  const [type, ...otherTypes] = new Set(set.entries.flatMap(({ tune }) => tune?.type ?? []));
  return joinCaption([
    formatMessage('liveLog.setTitle', { number: setNumber }),
    type && otherTypes.length === 0 && formatMessage(`music.tuneTypePlural.${type}`),
  ]);
}

/** "12 sets · 34 tunes". */
export function formatNightSize(
  { formatMessage }: Localization,
  { setCount, tuneCount }: Pick<NightSummary, 'setCount' | 'tuneCount'>,
): string {
  return joinCaption([
    formatMessage('common.setCount', { count: setCount }),
    formatMessage('common.tuneCount', { count: tuneCount }),
  ]);
}

/** The night as plain text, for the share sheet. It names no player. */
export function formatNightAsText(
  localization: Localization,
  night: Night,
  sessionName?: string,
): string {
  const heading = joinCaption([sessionName, localization.formatDate(night.date)]);
  const setTexts = listPlayedSets(night).map((set, index) => {
    const lines = set.entries.map((entry) => {
      const key = entry.tune?.key;
      const name = formatTuneName(localization, entry);
      return key ? `${name} (${localization.formatKey(key, 'short')})` : name;
    });
    return [formatSetTitle(localization, set, index + 1), ...lines].join('\n');
  });
  return [heading, ...setTexts].join('\n\n');
}
