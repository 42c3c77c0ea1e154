export type PlaceSearch = object;
