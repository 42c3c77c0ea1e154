import type { Venue } from '@tune-tracker/core/api/sessions.ts';
import { computeDistanceKm } from '@tune-tracker/core/geography/position.ts';
import { getSortName } from '@tune-tracker/core/tunes/tune-name.ts';

/** Two players' pins for a venue of one name can be this far apart. */
export const SAME_NAME_DISTANCE_KM = 0.3;
const SAME_POSITION_DISTANCE_KM = 0.01;

type NamedPosition = Pick<Venue, 'venueName' | 'lat' | 'lng'>;

export function isSameVenue(first: NamedPosition, second: NamedPosition): boolean {
  const distanceKm = computeDistanceKm(first, second);
  if (distanceKm > SAME_NAME_DISTANCE_KM) return false;
  return (
    distanceKm <= SAME_POSITION_DISTANCE_KM ||
    getSortName(first.venueName) === getSortName(second.venueName)
  );
}
