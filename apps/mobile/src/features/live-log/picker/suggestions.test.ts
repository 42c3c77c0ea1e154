import { expect, test } from '@jest/globals';
import {
  buildEntry,
  buildNight,
  buildSet,
  buildTune,
} from '../../../../../../test/support/night-builders.ts';
import { buildSuggestions } from './suggestions.ts';

/** Most recent first. "successor" has followed "previous" twice. */
const repertoire = [
  buildTune('previous', { next: [{ index: 1, playCount: 2 }] }),
  buildTune('successor', { next: [] }),
  buildTune('other', { next: [] }),
];
const previousEntry = buildEntry('previous');
const suggestions = buildSuggestions(repertoire, [buildTune('other'), buildTune('own')], {
  night: buildNight([buildSet('set', [previousEntry])]),
  previousEntry,
});

const listIds = (tunes) => tunes.map(({ id }) => id);

test('suggests the successor of the previous entry, with the count of that pair', () => {
  expect(suggestions.usuallyNext).toMatchObject([{ id: 'successor', playCount: 2 }]);
});

test('does not repeat a successor among the recent tunes', () => {
  expect(listIds(suggestions.recent)).not.toContain('successor');
});

test('puts a tune that the night already has last among the recent tunes', () => {
  expect(listIds(suggestions.recent).at(-1)).toBe('previous');
});

test('adds only those of the user’s tunes that the repertoire lacks', () => {
  expect(listIds(suggestions.ownTunes)).toEqual(['own']);
});
