import { expect, test } from '@jest/globals';
import { buildEntry, buildNight, buildSet } from '../../../../test/support/night-builders.ts';
import { getSetNumber, listDisplayedSets, selectNewerSnapshot } from './ordering.ts';

const night = buildNight([
  buildSet('played', [buildEntry('entry')]),
  buildSet('firstEmpty'),
  buildSet('secondEmpty'),
]);

test('displays two simultaneous new sets as one', () => {
  expect(listDisplayedSets(night).map(({ id }) => id)).toEqual(['played', 'secondEmpty']);
});

test('numbers a set among the displayed sets', () => {
  expect(getSetNumber(night, 'secondEmpty')).toBe(2);
});

test('ignores a snapshot that is older than the current one', () => {
  const current = buildNight([], { version: 5 });

  expect(selectNewerSnapshot(current, buildNight([], { version: 4 }))).toBe(current);
});
