import { expect, test } from '@jest/globals';
import { getMapRegion } from './map-region.ts';

test('spans twice as many degrees of longitude as of latitude at 60° north', () => {
  const { latitudeDelta, longitudeDelta } = getMapRegion({ lat: 60, lng: -1 }, 25);

  expect(longitudeDelta).toBeCloseTo(2 * latitudeDelta);
});

test('contains a point at the edge of the circle', () => {
  const { latitudeDelta } = getMapRegion({ lat: 53, lng: -9 }, 50);
  const degreesPer50Km = 0.45;

  expect(latitudeDelta / 2).toBeGreaterThan(degreesPer50Km);
});

test('limits the longitude span at a pole', () => {
  expect(getMapRegion({ lat: 90, lng: 0 }, 50).longitudeDelta).toBe(180);
});
