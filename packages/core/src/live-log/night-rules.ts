import type { Night } from '../api/nights.ts';
import { DAY_END_HOUR } from '../api/schedules.ts';
import { DAY_MS, formatEpochDay, getLocalEpochDay, HOUR_MS } from '../calendar/epoch-day.ts';

export const MAX_NIGHT_DURATION_MS = 6 * HOUR_MS;
const EDIT_PERIOD_MS = 7 * DAY_MS;
export const MAX_ENTRIES_PER_NIGHT = 500;
/** Counts removed sets too. */
export const MAX_SETS_PER_NIGHT = 500;

type NightTimes = Pick<Night, 'openedAt' | 'closedAt'> | { openedAt: Date; closedAt: Date | null };

/** The local date of `instant`, where a day ends at DAY_END_HOUR. */
export function getEveningDate(instant: Date, utcOffsetMinutes: number): string {
  return formatEpochDay(
    getLocalEpochDay(instant.getTime() - DAY_END_HOUR * HOUR_MS, utcOffsetMinutes),
  );
}

/** When the night closed, or else when it will close by itself. */
export function getClosingTime({ openedAt, closedAt }: NightTimes): Date {
  return new Date(closedAt ?? new Date(openedAt).getTime() + MAX_NIGHT_DURATION_MS);
}

export function isNightOpen(night: NightTimes, now: Date): boolean {
  return night.closedAt === null && now < getClosingTime(night);
}

/** After this time the night accepts no mutation from anyone. */
export function getEditDeadline(night: NightTimes): Date {
  return new Date(getClosingTime(night).getTime() + EDIT_PERIOD_MS);
}

interface NightChange {
  /** When the player made the change, which for a queued one is before `now`. */
  createdAt: Date;
  isByOpener: boolean;
  isNamingUnknownTune: boolean;
}

/** The closed-night rule. The caller checks the entry's author. */
export function isChangeAllowed(night: NightTimes, change: NightChange, now: Date): boolean {
  if (now > getEditDeadline(night)) return false;
  return (
    change.createdAt < getClosingTime(night) || change.isByOpener || change.isNamingUnknownTune
  );
}
