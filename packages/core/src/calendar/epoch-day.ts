// Calendar arithmetic without time zones. An epoch day is the number of days since 1970-01-01.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

/** 1970-01-05. */
const FIRST_MONDAY_EPOCH_DAY = 4;

/** `date` is "YYYY-MM-DD". */
export function parseEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns "YYYY-MM-DD". */
export function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the day that a clock at `utcOffsetMinutes` shows at `instantMs`. */
export function getLocalEpochDay(instantMs: number, utcOffsetMinutes: number): number {
  return Math.floor((instantMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** Returns the "HH:mm" that a clock at `utcOffsetMinutes` shows at `instantMs`. */
export function formatClockTime(instantMs: number, utcOffsetMinutes: number): string {
  return new Date(instantMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
}

/** 0 is Sunday. */
export function getWeekday(epochDay: number): number {
  const remainder = (epochDay - FIRST_MONDAY_EPOCH_DAY + 1) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Alternates between 0 and 1 every Monday. */
export function getWeekParity(epochDay: number): number {
  return Math.abs(Math.floor((epochDay - FIRST_MONDAY_EPOCH_DAY) / DAYS_PER_WEEK) % 2);
}
