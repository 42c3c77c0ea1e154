import { expect, test } from '@jest/globals';
import * as fastCheck from 'fast-check';
import { computeBoundingBoxes, computeDistanceKm, roundPosition } from './position.ts';

const positions = fastCheck.record({
  lat: fastCheck.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  lng: fastCheck.integer({ min: -18_000, max: 18_000 }).map((hundredths) => hundredths / 100),
});

test('one degree of longitude across the antimeridian is 111 km at the equator', () => {
  expect(computeDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

test('roundPosition keeps three decimal places', () => {
  expect(roundPosition({ lat: 53.01649, lng: -9.37751 })).toEqual({ lat: 53.016, lng: -9.378 });
});

test('the bounding boxes contain every position within the radius', async () => {
  await fastCheck.assert(
    fastCheck.asyncProperty(positions, positions, async (center, { lat, lng }) => {
      const boxes = computeBoundingBoxes(center, computeDistanceKm(center, { lat, lng }) + 0.001);

      const containingBoxes = boxes.filter(
        ({ south, north, west, east }) =>
          south <= lat && lat <= north && west <= lng && lng <= east,
      );
      expect(containingBoxes).toHaveLength(1);
    }),
    { seed: 20270108, numRuns: 5000 },
  );
});
