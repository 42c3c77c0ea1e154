import type { PlaceSearch } from '@tune-tracker/server/features/places/place-search.ts';

export const fakePlaceSearch: PlaceSearch = {};
