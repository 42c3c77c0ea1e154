import { getPlacePosition } from '@tune-tracker/core/geography/position.ts';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import { getGridCell } from './grid-cells.ts';
import { listPlaceTerms, type PlaceRecord } from './place-terms.ts';

async function insertTerms(transaction: DatabaseTransaction, places: PlaceRecord[]): Promise<void> {
  const terms = places.flatMap((place) => {
    const gridCell = getGridCell(getPlacePosition(place));
    return listPlaceTerms(place).map((term) => ({ ...term, gridCell }));
  });
  await sql`
    insert into place_terms (place_id, term, is_name_start, grid_cell, kind, lat, lng, population)
    select terms.*, kind, latitude, longitude, population
    from unnest(
      ${terms.map(({ placeId }) => placeId)}::text[],
      ${terms.map(({ term }) => term)}::text[],
      ${terms.map(({ isNameStart }) => isNameStart)}::boolean[],
      ${terms.map(({ gridCell }) => gridCell)}::integer[]
    ) as terms (place_id, term, is_name_start, grid_cell)
    join places on places.id = terms.place_id
  `.execute(transaction);
}

export async function deletePlaces(database: Database, placeIds: string[]): Promise<void> {
  await database.deleteFrom('places').where('id', 'in', placeIds).execute();
}

/** Replaces any place with the same id. `places` must be non-empty, and its ids distinct. */
export async function savePlaces(
  transaction: DatabaseTransaction,
  places: PlaceRecord[],
): Promise<void> {
  const placeIds = places.map(({ id }) => id);
  await deletePlaces(transaction, placeIds);
  await transaction
    .insertInto('places')
    .values(places.map(({ alternateNames, ...row }) => row))
    .execute();
  await insertTerms(transaction, places);
}

/** Updates the planner's statistics after a bulk load. */
export async function analyzePlaces(database: Database): Promise<void> {
  await sql`analyze places, place_terms`.execute(database);
}
