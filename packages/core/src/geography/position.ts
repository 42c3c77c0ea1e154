import type { Place } from '../api/places.ts';

/** WGS 84 degrees. */
export interface Position {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;

export const CENTER_OF_IRELAND: Position = { lat: 53.4, lng: -8 };

const RADIANS_PER_DEGREE = Math.PI / 180;

export function getPlacePosition({ latitude, longitude }: Place): Position {
  return { lat: latitude, lng: longitude };
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Three decimal places are about 100 m. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
