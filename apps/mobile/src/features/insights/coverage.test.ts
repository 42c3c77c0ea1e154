import { expect, test } from '@jest/globals';
import {
  getCoveragePercent,
  getGainPercent,
  getLearningGoal,
  MIN_COVERAGE_PLAY_COUNT,
} from './coverage.ts';

const buildTunes = (playCounts) => playCounts.map((playCount) => ({ playCount }));

test.each([
  [0, 40, 0],
  [25, 40, 63],
  [999, 1000, 99],
  [1000, 1000, 100],
])(
  '%d known plays of %d are a coverage of %d percent',
  (knownPlayCount, playCount, expectedPercent) => {
    expect(getCoveragePercent({ knownPlayCount, playCount })).toBe(expectedPercent);
  },
);

test('gives a tune’s gain to one decimal', () => {
  expect(getGainPercent({ playCount: 300, knownPlayCount: 0 }, 7)).toBe(2.3);
});

test('sets the goal at the coverage that the first five suggestions reach', () => {
  const tunes = buildTunes([10, 8, 6, 4, 2, 1]);

  expect(getLearningGoal({ playCount: 100, knownPlayCount: 50, tunes })).toEqual({
    tuneCount: 5,
    percent: 80,
  });
});

test('sets no goal below MIN_COVERAGE_PLAY_COUNT', () => {
  const playCount = MIN_COVERAGE_PLAY_COUNT - 1;

  expect(
    getLearningGoal({ playCount, knownPlayCount: 0, tunes: buildTunes([playCount]) }),
  ).toBeNull();
});
