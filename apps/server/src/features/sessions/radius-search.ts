import {
  computeBoundingBoxes,
  computeDistanceKm,
  type Position,
} from '@tune-tracker/core/geography/position.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildDistanceExpression } from '../places/distance-expression.ts';
import type { SessionRow } from './session-repository.ts';

export type NearbySessionRow = SessionRow & { distanceKm: number };

/** Absorbs the rounding difference between a distance computed here and in SQL. */
const DISTANCE_MARGIN_KM = 0.001;

/** Returns up to `limit` unarchived sessions, nearest first. */
export function listSessionRowsWithin(
  database: Database,
  center: Position,
  radiusKm: number,
  limit: number,
): Promise<NearbySessionRow[]> {
  const boxConditions = computeBoundingBoxes(center, radiusKm).map(
    ({ south, north, west, east }) =>
      sql<boolean>`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  const nearestInBoxes = database
    .selectFrom('sessions')
    .selectAll()
    .select(buildDistanceExpression(center).as('distanceKm'))
    .where(sql<boolean>`not archived`)
    .where((builder) => builder.or(boxConditions))
    .orderBy('distanceKm')
    .orderBy('id')
    .limit(limit);
  return database
    .selectFrom(nearestInBoxes.as('nearest'))
    .selectAll()
    .where('distanceKm', '<=', radiusKm)
    .orderBy('distanceKm')
    .orderBy('id')
    .execute();
}

/** Returns the nearest unarchived session at any distance. */
export async function findNearestSessionRow(
  database: Database,
  center: Position,
): Promise<NearbySessionRow | undefined> {
  // The index orders by distance in degrees, so its first row only bounds the true distance.
  const candidate = await database
    .selectFrom('sessions')
    .select(['lat', 'lng'])
    .where(sql<boolean>`not archived`)
    .orderBy(sql`point(lng, lat) <-> point(${center.lng}, ${center.lat})`)
    .limit(1)
    .executeTakeFirst();
  if (candidate === undefined) return undefined;

  const radiusKm = computeDistanceKm(center, candidate) + DISTANCE_MARGIN_KM;
  const [nearest] = await listSessionRowsWithin(database, center, radiusKm, 1);
  return nearest;
}
