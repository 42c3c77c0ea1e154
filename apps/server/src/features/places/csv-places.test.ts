import { expect, test } from '@jest/globals';
import { setUpCatalogDirectory } from '../../../../../test/support/catalog-files.ts';
import { readCsvPlaces } from './csv-places.ts';

const TOWN_HEADER =
  'id,name,irish_name,alternate_names,region,country,latitude,longitude,population';
const VENUE_HEADER = 'id,name,address,town,country,latitude,longitude';

const { createFile } = await setUpCatalogDirectory();

async function readLines(...lines) {
  return readCsvPlaces(await createFile('places.csv', lines.join('\n')));
}

test('reads a row of a town file', async () => {
  const places = await readLines(
    TOWN_HEADER,
    't1,Ballyreel,Baile na Ríle,Reelstown|Reelton,County Clare,IE,53.1,-9.2,450',
  );

  expect(places).toEqual([
    {
      id: 't1',
      kind: 'town',
      name: 'Ballyreel',
      irishName: 'Baile na Ríle',
      alternateNames: ['Reelstown', 'Reelton'],
      address: 'County Clare, Ireland',
      latitude: 53.1,
      longitude: -9.2,
      population: 450,
    },
  ]);
});

test('reads a row of a venue file', async () => {
  const places = await readLines(
    VENUE_HEADER,
    'v1,"Bow, Rosin & Co",1 Quay Lane,Ballyreel,IE,53.1,-9.2',
  );

  expect(places).toMatchObject([
    { kind: 'venue', name: 'Bow, Rosin & Co', address: '1 Quay Lane, Ballyreel' },
  ]);
});

test('a row of a venue file without an address is still a venue', async () => {
  expect(await readLines(VENUE_HEADER, 'v1,The Bow,,,IE,53.1,-9.2')).toMatchObject([
    { kind: 'venue', address: null },
  ]);
});

test('reads a name with a line break or a no-break space as one line', async () => {
  const places = await readLines(VENUE_HEADER, 'v1,"The\u00A0Old\nBow",,,IE,53.1,-9.2');

  expect(places).toMatchObject([{ name: 'The Old Bow' }]);
});

test('reads decimal commas in a semicolon-separated file', async () => {
  const places = await readLines('id;name;latitude;longitude', 't1;Ballyreel;53,1;-9,2');

  expect(places).toMatchObject([{ latitude: 53.1, longitude: -9.2 }]);
});

test('reads numbers that were exported as floating point', async () => {
  const places = await readLines(
    'id,name,latitude,longitude,population',
    't1,Meridian,51.5,-5e-05,450.0',
  );

  expect(places).toMatchObject([{ longitude: -0.00005, population: 450 }]);
});

test.each([
  ['v1,The Bow,,,IE,,-9.2', 'latitude=""'],
  ['v1,The Bow,,,IE,53.1,-190', 'longitude="-190"'],
  ['v1,,,,IE,53.1,-9.2', 'name=""'],
])('rejects the row %s with its line and value', async (row, expectedText) => {
  await expect(readLines(VENUE_HEADER, row)).rejects.toMatchObject({
    cause: { message: expect.stringContaining(`line=2, ${expectedText}`) },
  });
});

test('rejects a file without rows', async () => {
  await expect(readLines(VENUE_HEADER)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('no rows') },
  });
});
