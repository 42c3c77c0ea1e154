import { expect, test } from '@jest/globals';
import { countTunesBy, createTuneSorter, filterTunes, getDefaultView } from './list-view.ts';

const TUNES = [
  { name: "Morrison's", status: 'want', type: 'jig', key: 'Edorian', addedAt: '2027-01-01' },
  { name: 'The Kesh', status: 'want', type: 'jig', key: 'Gmajor', addedAt: '2027-01-03' },
  { name: 'Éamonn an Chnoic', status: 'want', type: 'waltz', key: 'Gmajor', addedAt: '2027-01-02' },
  { name: 'The Portroe', status: 'learning', type: 'jig', key: 'Gmajor', addedAt: '2027-01-04' },
].map((tune) => ({ ...tune, id: tune.name }));

function listSortedNames(sortOrder, playCountByTuneId = new Map()) {
  return createTuneSorter()(TUNES, sortOrder, playCountByTuneId).map(({ name }) => name);
}

test('opens on a status that has tunes', () => {
  expect(getDefaultView(TUNES).status).toBe('learning');
});

test('keeps the tunes that match the status, type and key', () => {
  expect(filterTunes(TUNES, { status: 'want', type: 'jig', key: 'Gmajor' })).toMatchObject([
    { name: 'The Kesh' },
  ]);
});

test('counts the most frequent value first', () => {
  expect([...countTunesBy(TUNES, 'key')].flat()).toEqual(['Gmajor', 3, 'Edorian', 1]);
});

test('sorts by name without articles or accents', () => {
  expect(listSortedNames('name')).toEqual([
    'Éamonn an Chnoic',
    'The Kesh',
    "Morrison's",
    'The Portroe',
  ]);
});

test('sorts by plays, then by name', () => {
  const names = listSortedNames('plays', new Map([["Morrison's", 2]]));

  expect(names).toEqual(["Morrison's", 'Éamonn an Chnoic', 'The Kesh', 'The Portroe']);
});

test('sorts the most recently added tune first', () => {
  expect(listSortedNames('added')).toEqual([
    'The Portroe',
    'The Kesh',
    'Éamonn an Chnoic',
    "Morrison's",
  ]);
});
