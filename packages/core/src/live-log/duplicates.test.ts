import { expect, test } from '@jest/globals';
import {
  AOIFE,
  buildEntry,
  buildNight,
  buildSet,
  buildTune,
  getTimeAtMinute,
  SEAN,
} from '../../../../test/support/night-builders.ts';
import { findDuplicateEntries } from './duplicates.ts';

const tune = buildTune('The Kesh');
const original = buildEntry('original', { tune, loggedBy: SEAN, loggedAt: getTimeAtMinute(30) });

function buildLaterEntry(minute, overrides = {}) {
  return buildEntry('later', {
    tune,
    position: 2,
    loggedAt: getTimeAtMinute(minute),
    ...overrides,
  });
}

test.each([
  [19, 0],
  [20, 1],
  [40, 1],
  [41, 0],
])(
  'in another set at minute %i, finds %i duplicates of an entry at minute 30',
  (minute, expectedCount) => {
    const night = buildNight([
      buildSet('first', [original]),
      buildSet('second', [buildLaterEntry(minute)]),
    ]);

    expect(findDuplicateEntries(night, AOIFE.id)).toHaveLength(expectedCount);
  },
);

test('finds a duplicate in the same set at any interval', () => {
  const duplicate = buildLaterEntry(55);

  expect(
    findDuplicateEntries(buildNight([buildSet('set', [original, duplicate])]), AOIFE.id),
  ).toEqual([duplicate]);
});

test('finds none for the author whose entry arrived first', () => {
  const night = buildNight([buildSet('set', [buildLaterEntry(29), original])]);

  expect(findDuplicateEntries(night, SEAN.id)).toEqual([]);
});

test('does not treat two unknown tunes as duplicates', () => {
  const night = buildNight([
    buildSet('set', [{ ...original, tune: null }, buildLaterEntry(30, { tune: null })]),
  ]);

  expect(findDuplicateEntries(night, AOIFE.id)).toEqual([]);
});
