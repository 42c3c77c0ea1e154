import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { buildPlace } from '../../../../../test/support/factories/places.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { importPlaces, loadDataSetOnce } from './place-data-sets.ts';

const { database } = await setUpTestServer();

beforeEach(() => database.deleteFrom('places').execute());

async function listPlaceNames() {
  const rows = await database.selectFrom('places').select('name').execute();
  return rows.map(({ name }) => name);
}

function buildDataSet() {
  return {
    name: randomUUID(),
    readPlaces: jest.fn(() => [buildPlace({ id: 'test:1', name: 'Doolin' })]),
  };
}

test('importing a place again replaces it', async () => {
  await importPlaces(database, [buildPlace({ id: 'test:1', name: 'Old' })]);

  await importPlaces(database, [buildPlace({ id: 'test:1', name: 'New' })]);

  expect(await listPlaceNames()).toEqual(['New']);
});

test('an import keeps the last of two places with one id', async () => {
  await importPlaces(
    database,
    ['First', 'Last'].map((name) => buildPlace({ id: 'test:1', name })),
  );

  expect(await listPlaceNames()).toEqual(['Last']);
});

test('an import that fails in a later batch saves nothing', async () => {
  const places = [
    ...Array.from({ length: 600 }, () => buildPlace()),
    buildPlace({ kind: 'invalid' }),
  ];

  await expect(importPlaces(database, places)).rejects.toThrow('check constraint');

  expect(await listPlaceNames()).toEqual([]);
});

test('a loaded data set is not read again', async () => {
  const dataSet = buildDataSet();

  await loadDataSetOnce(database, dataSet);
  await loadDataSetOnce(database, dataSet);

  expect(dataSet.readPlaces).toHaveBeenCalledTimes(1);
});

test('of several concurrent loads, one reads the data set', async () => {
  const dataSet = buildDataSet();

  await Promise.all([1, 2, 3].map(() => loadDataSetOnce(database, dataSet)));

  expect(dataSet.readPlaces).toHaveBeenCalledTimes(1);
});

test('an interrupted load is repeated by the next call', async () => {
  const dataSet = buildDataSet();
  await expect(loadDataSetOnce(database, dataSet, AbortSignal.abort())).rejects.toThrow('aborted');

  await loadDataSetOnce(database, dataSet);

  expect(await listPlaceNames()).toEqual(['Doolin']);
});
