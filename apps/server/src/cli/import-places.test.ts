import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@jest/globals';
import { setUpCatalogDirectory } from '../../../../test/support/catalog-files.ts';
import { setUpTestServer } from '../../../../test/support/test-server.ts';
import { createPostgresPlaceSearch } from '../features/places/postgres-place-search.ts';

const { databaseUrl, sendRequest } = await setUpTestServer({
  createPlaceSearch: createPostgresPlaceSearch,
});
const { createFile } = await setUpCatalogDirectory();

/** Imports one file for each of `rows`. */
async function importFiles(...rows) {
  const filePaths = await Promise.all(
    rows.map((row, index) => createFile(`${index}.csv`, `id,name,latitude,longitude\n${row}`)),
  );
  const commandPath = path.join(import.meta.dirname, 'import-places.ts');
  return promisify(execFile)(process.execPath, [commandPath, ...filePaths], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function searchPlaces(query) {
  return (await sendRequest('GET', `/places?query=${query}`)).body.places;
}

test('makes imported places searchable on a running server', async () => {
  await importFiles('1,Ballyreel,53,-9');

  expect(await searchPlaces('ballyreel')).toMatchObject([{ name: 'Ballyreel' }]);
});

test('imports nothing when one of its files is unusable', async () => {
  await expect(importFiles('2,Slideford,53,-9', '3,Jigtown,north,-9')).rejects.toThrow(
    'latitude="north"',
  );

  expect(await searchPlaces('slideford')).toEqual([]);
});

test('warns when two files use the same id', async () => {
  const { stderr } = await importFiles('4,Polkaville,53,-9', '4,Waltzbridge,54,-8');

  expect(stderr).toContain('skippedPlaces=1');
});
