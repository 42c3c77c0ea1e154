import type { Position } from '@tune-tracker/core/geography/position.ts';

const KM_PER_DEGREE_OF_LATITUDE = 111.2;
/** Leaves room for the label of a pin at the edge of the circle. */
const MARGIN_FACTOR = 1.2;
const MAX_LONGITUDE_DELTA = 180;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** Returns the square region that contains the circle, with a margin. */
export function getMapRegion({ lat, lng }: Position, radiusKm: number): MapRegion {
  const latitudeDelta = (2 * radiusKm * MARGIN_FACTOR) / KM_PER_DEGREE_OF_LATITUDE;
  const longitudeDelta = Math.min(
    latitudeDelta / Math.cos((lat * Math.PI) / 180),
    MAX_LONGITUDE_DELTA,
  );
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}
