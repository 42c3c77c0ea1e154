import type { Position } from '@tune-tracker/core/geography/position.ts';

const COLUMN_COUNT = 360;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** Numbers the cells of a grid of whole degrees. Longitude wraps at the antimeridian. */
export function getGridCell({ lat, lng }: Position): number {
  return Math.floor(lat) * COLUMN_COUNT + ((Math.floor(lng) + COLUMN_COUNT) % COLUMN_COUNT);
}

/** The cell of `center` and its eight neighbours. */
export function listSurroundingGridCells(center: Position): number[] {
  return NEIGHBOR_OFFSETS.flatMap((latOffset) =>
    NEIGHBOR_OFFSETS.map((lngOffset) =>
      getGridCell({ lat: center.lat + latOffset, lng: center.lng + lngOffset }),
    ),
  );
}
