import type { Position } from '@tune-tracker/core/geography/position.ts';
import geoTz from 'geo-tz/all';

// The default cache keeps every boundary that it decodes, without a size limit.
geoTz.setCache({ store: { get: () => undefined, set: () => undefined } });

/** Returns an IANA name. At sea it is a fixed offset, such as "Etc/GMT+2". */
export function findTimeZone({ lat, lng }: Position): string {
  const [timezone = 'UTC'] = geoTz.find(lat, lng);
  return timezone;
}
