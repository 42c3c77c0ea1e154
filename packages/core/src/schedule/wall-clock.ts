import { IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../calendar/epoch-day.ts';

interface ZonedInstant {
  instantMs: number;
  utcOffsetMinutes: number;
}

const OFFSET_CACHE_MAX_SIZE = 50_000;

/** A radius search needs about 2,000 offsets, and each uncached one is a slow Intl call. */
const offsetCache = new Map<string, number>();

function getOffsetAtUtcMidnight(timezone: string, epochDay: number): number {
  const key = `${timezone} ${epochDay}`;
  let utcOffsetMinutes = offsetCache.get(key);
  if (utcOffsetMinutes === undefined) {
    if (offsetCache.size >= OFFSET_CACHE_MAX_SIZE) offsetCache.clear();
    utcOffsetMinutes = IANAZone.create(timezone).offset(epochDay * DAY_MS);
    offsetCache.set(key, utcOffsetMinutes);
  }
  return utcOffsetMinutes;
}

/**
 * Returns the instant at which clocks in `timezone` show `time` ("HH:mm") on `epochDay`. As in
 * RFC 5545, a repeated time is its first instance, and a skipped time moves forward by the gap.
 * Luxon's DateTime is not used, because its choice for a repeated time depends on today's date.
 */
export function resolveWallClockTime(
  epochDay: number,
  time: string,
  timezone: string,
): ZonedInstant {
  const wallClockMs = epochDay * DAY_MS + Date.parse(`1970-01-01T${time}Z`);
  const applyOffset = (utcOffsetMinutes: number) => ({
    instantMs: wallClockMs - utcOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes,
  });
  // These two midnights enclose the local day in every time zone.
  const before = applyOffset(getOffsetAtUtcMidnight(timezone, epochDay - 1));
  const after = applyOffset(getOffsetAtUtcMidnight(timezone, epochDay + 2));
  if (Number.isNaN(before.instantMs)) {
    throw new RangeError(`Invalid time or time zone: time=${time}, timezone=${timezone}`);
  }
  if (before.utcOffsetMinutes === after.utcOffsetMinutes) return before;

  const zone = IANAZone.create(timezone);
  const existingInstant = [before, after].find(
    ({ instantMs, utcOffsetMinutes }) => zone.offset(instantMs) === utcOffsetMinutes,
  );
  return existingInstant ?? { ...before, utcOffsetMinutes: after.utcOffsetMinutes };
}
