import type { Position } from '@tune-tracker/core/geography/position.ts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildDistanceExpression } from '../places/distance-expression.ts';
import type { SessionRow } from './session-repository.ts';

/**
 * Returns up to `limit` unarchived sessions within `radiusKm`, nearest first. The index supplies
 * that order, so the query reads `limit` rows however many sessions the radius holds.
 */
export function listNearestSessionRows(
  database: Database,
  center: Position,
  { radiusKm, limit }: { radiusKm: number; limit: number },
): Promise<(SessionRow & { distanceKm: number })[]> {
  const nearestSessions = database
    .selectFrom('sessions')
    .selectAll()
    .select(buildDistanceExpression(center).as('distanceKm'))
    .where(sql<boolean>`not archived`)
    .orderBy(sql`get_unit_vector(lat, lng) <-> get_unit_vector(${center.lat}, ${center.lng})`)
    .limit(sql.lit(limit));
  return database
    .selectFrom(nearestSessions.as('nearest'))
    .selectAll()
    .where('distanceKm', '<=', radiusKm)
    .orderBy('distanceKm')
    .execute();
}
