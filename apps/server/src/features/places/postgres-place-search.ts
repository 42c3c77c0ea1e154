import type { Place, PlaceKind } from '@tune-tracker/core/api/places.ts';
import {
  CENTER_OF_IRELAND,
  computeDistanceKm,
  getPlacePosition,
  type Position,
} from '@tune-tracker/core/geography/position.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DatabaseReader } from '../../database/reader.ts';
import { buildDistanceExpression } from './distance-expression.ts';
import { listSurroundingGridCells } from './grid-cells.ts';
import { PLACE_RESULT_LIMIT, type PlaceSearch } from './place-search.ts';
import { buildQueryTerm } from './place-terms.ts';

/** Bounds each index scan, so that a one-letter query costs little more than a whole name. */
const SCAN_LIMIT = 200;

/** Above PLACE_RESULT_LIMIT, because a place can match by several terms and have duplicates. */
const RANKED_TERM_LIMIT = 100;

/** Two sources' records of one place have the same name and lie within this distance. */
const DUPLICATE_DISTANCE_KM: Record<PlaceKind, number> = { town: 5, venue: 0.2 };

interface SearchCriteria {
  term: string;
  kinds: PlaceKind[];
  origin: Position | null;
}

/** Selects matching terms near the origin, matching terms anywhere, and those of large towns. */
function selectCandidates({ term, kinds, origin }: SearchCriteria): RawBuilder<unknown> {
  const hasPrefix = sql`term >= ${term} and term < ${`${term}\u{10FFFF}`}`;
  const gridCells = origin === null ? [] : listSurroundingGridCells(origin);
  // An exact match sorts before every longer term, so the limits keep it.
  return sql`
    select nearby.*
    from unnest(${gridCells}::integer[]) as searched_cell, unnest(${kinds}::text[]) as searched_kind,
    lateral (
      select * from place_terms
      where grid_cell = searched_cell and kind = searched_kind and ${hasPrefix}
      order by term limit ${sql.lit(SCAN_LIMIT)}
    ) as nearby
    union all
    select anywhere.*
    from unnest(${kinds}::text[]) as searched_kind,
    lateral (
      select * from place_terms where kind = searched_kind and ${hasPrefix}
      order by term limit ${sql.lit(SCAN_LIMIT)}
    ) as anywhere
    union all (
      select * from place_terms where population >= 50000 and kind = any(${kinds}) and ${hasPrefix}
      order by population desc limit ${sql.lit(SCAN_LIMIT)}
    )
  `;
}

/** One point is worth a tenth of the distance, or a thousand times the population. */
function buildScoreExpression({ term, origin }: SearchCriteria): RawBuilder<number> {
  const matchScore = sql`is_name_start::integer + 0.8 * (term = ${term})::integer`;
  const sizeScore = sql`log(greatest(population, 1000)) / 3`;
  // Differences that are small beside the added kilometres have little effect.
  const distanceKm =
    origin === null
      ? sql`2000 + ${buildDistanceExpression(CENTER_OF_IRELAND)}`
      : sql`5 + ${buildDistanceExpression(origin)}`;
  return sql`${matchScore} + ${sizeScore} - log(${distanceKm})`;
}

async function listRankedPlaces(database: Database, criteria: SearchCriteria): Promise<Place[]> {
  const { rows } = await sql<Place>`
    select id, kind, name, irish_name, address, latitude, longitude
    from (
      select place_id, ${buildScoreExpression(criteria)} as score
      from (${selectCandidates(criteria)}) as candidates
      order by score desc limit ${sql.lit(RANKED_TERM_LIMIT)}
    ) as ranked
    join places on places.id = ranked.place_id
    order by score desc, id
  `.execute(database);
  return rows;
}

function isSamePlace(first: Place, second: Place): boolean {
  const distanceKm = computeDistanceKm(getPlacePosition(first), getPlacePosition(second));
  return (
    first.kind === second.kind &&
    distanceKm < DUPLICATE_DISTANCE_KM[first.kind] &&
    buildQueryTerm(first.name) === buildQueryTerm(second.name)
  );
}

/** Keeps the best-ranked record of each place, completed from its duplicates. */
function mergeDuplicates(rankedPlaces: Place[]): Place[] {
  const distinctPlaces: Place[] = [];
  for (const place of rankedPlaces) {
    const keptPlace = distinctPlaces.find((other) => isSamePlace(other, place));
    if (keptPlace === undefined) {
      distinctPlaces.push(place);
    } else {
      keptPlace.irishName ??= place.irishName;
      keptPlace.address ??= place.address;
    }
  }
  return distinctPlaces;
}

export function createPostgresPlaceSearch(reader: DatabaseReader): PlaceSearch {
  return {
    async search(query, lat, lng, kind) {
      const criteria: SearchCriteria = {
        term: buildQueryTerm(query),
        kinds: kind === undefined ? ['town', 'venue'] : [kind],
        origin: lat === undefined || lng === undefined ? null : { lat, lng },
      };
      if (criteria.term === '') return [];
      const rankedPlaces = await reader.readAsGuest((connection) =>
        listRankedPlaces(connection, criteria),
      );
      return mergeDuplicates(rankedPlaces).slice(0, PLACE_RESULT_LIMIT);
    },
  };
}
