import type { Place, PlaceKind } from '@tune-tracker/core/api/places.ts';

export const PLACE_RESULT_LIMIT = 15;

export interface PlaceSearch {
  /**
   * Returns up to PLACE_RESULT_LIMIT places, best first. Without `lat` and `lng`, large places and
   * those in Ireland rank higher. Without `kind`, it returns both towns and venues.
   */
  search: (query: string, lat?: number, lng?: number, kind?: PlaceKind) => Promise<Place[]>;
}
