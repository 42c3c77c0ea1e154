import type { Database } from '../../database/connection.ts';
import type { PlaceSearch } from './place-search.ts';

export function createPostgresPlaceSearch(database: Database): PlaceSearch {
  return { database };
}
