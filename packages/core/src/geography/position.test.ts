import { expect, test } from '@jest/globals';
import { computeDistanceKm, roundPosition } from './position.ts';

test('one degree of longitude across the antimeridian is 111 km at the equator', () => {
  expect(computeDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

test('roundPosition keeps three decimal places', () => {
  expect(roundPosition({ lat: 53.01649, lng: -9.37751 })).toEqual({ lat: 53.016, lng: -9.378 });
});
