import { EARTH_RADIUS_KM, type Position } from '@tune-tracker/core/geography/position.ts';
import { sql, type RawBuilder } from 'kysely';

/**
 * The distance in km from `origin` to a row's `lat` and `lng`, by the haversine formula with
 * hav(x) = (1 - cos x) / 2. With a squared sine, a tiny difference raises an underflow error.
 */
export function buildDistanceExpression(origin: Position): RawBuilder<number> {
  return sql`${sql.lit(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt((
    1 - cosd(lat - ${origin.lat}) + cosd(lat) * cosd(${origin.lat}) * (1 - cosd(lng - ${origin.lng}))
  ) / 2)))`;
}
