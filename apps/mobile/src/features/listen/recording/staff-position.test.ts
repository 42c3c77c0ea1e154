import { expect, test } from '@jest/globals';
import { getStaffPosition } from './staff-position.ts';

test('puts each note of the D major scale one step above the last, with B on the middle line', () => {
  expect([62, 64, 66, 67, 69, 71, 73, 74].map(getStaffPosition)).toEqual([
    -5, -4, -3, -2, -1, 0, 1, 2,
  ]);
});

test('puts a fiddle’s low G five steps below the bottom line', () => {
  expect(getStaffPosition(55)).toBe(-9);
});
