import { expect, test } from '@jest/globals';
import { readGeoNamesTowns } from './geonames-towns.ts';

async function findTown(name) {
  for await (const town of readGeoNamesTowns()) {
    if (town.name === name) return town;
  }
  return undefined;
}

test('reads a town of the installed package with its address and position', async () => {
  expect(await findTown('Dubai')).toMatchObject({
    id: expect.stringMatching(/^geonames:\d+$/),
    address: 'Dubai, United Arab Emirates',
    latitude: expect.closeTo(25, 0),
    longitude: expect.closeTo(55, 0),
  });
});
