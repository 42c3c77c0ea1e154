import { IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../calendar/epoch-day.ts';

interface ZonedInstant {
  instantMs: number;
  utcOffsetMinutes: number;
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
  const zone = IANAZone.create(timezone);
  const wallClockMs = epochDay * DAY_MS + Date.parse(`1970-01-01T${time}Z`);
  const applyOffset = (utcOffsetMinutes: number) => ({
    instantMs: wallClockMs - utcOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes,
  });
  // These two midnights enclose the local day in every time zone.
  const before = applyOffset(zone.offset((epochDay - 1) * DAY_MS));
  const after = applyOffset(zone.offset((epochDay + 2) * DAY_MS));
  if (Number.isNaN(before.instantMs)) {
    throw new RangeError(`Invalid time or time zone: time=${time}, timezone=${timezone}`);
  }
  if (before.utcOffsetMinutes === after.utcOffsetMinutes) return before;

  const existingInstant = [before, after].find(
    ({ instantMs, utcOffsetMinutes }) => zone.offset(instantMs) === utcOffsetMinutes,
  );
  return existingInstant ?? { ...before, utcOffsetMinutes: after.utcOffsetMinutes };
}
