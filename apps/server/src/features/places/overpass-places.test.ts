import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterEach, expect, test } from '@jest/globals';
import { fetchOverpassPlaces } from './overpass-places.ts';

const VILLAGE = {
  type: 'node',
  id: 1,
  lat: 53.1,
  lon: -9.2,
  tags: {
    place: 'village',
    name: 'Baile na Ríle',
    'name:en': 'Ballyreel',
    'name:ga': 'Baile na Ríle',
    population: '450',
  },
};
const PUB = {
  type: 'way',
  id: 2,
  center: { lat: 53.2, lon: -9.3 },
  tags: {
    amenity: 'pub',
    name: 'The Bow',
    'addr:housenumber': '1',
    'addr:street': 'Quay Lane',
    'addr:city': 'Ballyreel',
  },
};

let server;
afterEach(() => server.close());

async function startFakeOverpass(responseBody, statusCode = 200) {
  const queries = [];
  server = createServer(async (request, response) => {
    queries.push(new URLSearchParams(await text(request)).get('data'));
    response.writeHead(statusCode).end(JSON.stringify(responseBody));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, queries };
}

test('queries the area of the given country', async () => {
  const { url, queries } = await startFakeOverpass({ elements: [PUB] });

  await fetchOverpassPlaces(url, 'IE');

  expect(queries).toEqual([expect.stringContaining('area["ISO3166-1"="IE"]')]);
});

test('converts a settlement to a town with its English and Irish names', async () => {
  const { url } = await startFakeOverpass({ elements: [VILLAGE] });

  expect(await fetchOverpassPlaces(url, 'IE')).toMatchObject([
    {
      id: 'osm:node/1',
      kind: 'town',
      name: 'Ballyreel',
      irishName: 'Baile na Ríle',
      population: 450,
    },
  ]);
});

test("converts a pub's outline to a venue at its centre", async () => {
  const { url } = await startFakeOverpass({ elements: [PUB] });

  expect(await fetchOverpassPlaces(url, 'IE')).toMatchObject([
    {
      id: 'osm:way/2',
      kind: 'venue',
      address: '1 Quay Lane, Ballyreel',
      latitude: 53.2,
      longitude: -9.3,
    },
  ]);
});

test('ignores a population that is not a number', async () => {
  const village = { ...VILLAGE, tags: { ...VILLAGE.tags, population: 'about 450' } };
  const { url } = await startFakeOverpass({ elements: [village] });

  expect(await fetchOverpassPlaces(url, 'IE')).toMatchObject([{ population: null }]);
});

test.each([
  ['status=429', {}, 429],
  ['remark=Query timed out', { elements: [PUB], remark: 'Query timed out' }, 200],
  ['no elements', { elements: [] }, 200],
])('rejects a response with %s', async (expectedText, responseBody, statusCode) => {
  const { url } = await startFakeOverpass(responseBody, statusCode);

  await expect(fetchOverpassPlaces(url, 'IE')).rejects.toMatchObject({
    cause: { message: expect.stringContaining(expectedText) },
  });
});

test('rejects a country that is not a two-letter code', async () => {
  const { url } = await startFakeOverpass({ elements: [PUB] });

  await expect(fetchOverpassPlaces(url, 'IE"];')).rejects.toThrow('two-letter country code');
});
