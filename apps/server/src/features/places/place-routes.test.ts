import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { buildPlace } from '../../../../../test/support/factories/places.ts';
import { buildSessionFields } from '../../../../../test/support/factories/sessions.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { importPlaces } from './place-data-sets.ts';
import { createPostgresPlaceSearch } from './postgres-place-search.ts';

const DOOLIN = { lat: 53.016, lng: -9.378 };

const { database, sendRequest } = await setUpTestServer({
  createPlaceSearch: createPostgresPlaceSearch,
});
const user = await createUser(database);

beforeEach(() => database.deleteFrom('places').execute());

function addPlaces(...places) {
  return importPlaces(
    database,
    places.map((overrides) => buildPlace(overrides)),
  );
}

/** More towns than one index scan reads, far from Doolin, that sort before any real name in B. */
function buildDistantTowns() {
  return Array.from({ length: 300 }, (_value, index) => ({
    kind: 'town',
    name: `Baa ${index}`,
    latitude: -30,
  }));
}

async function searchPlaces(query, parameters = DOOLIN) {
  const { body } = await sendRequest(
    'GET',
    `/places?${new URLSearchParams({ query, ...parameters })}`,
  );
  return body.places;
}

async function searchNames(query, parameters) {
  return (await searchPlaces(query, parameters)).map(({ name }) => name);
}

describe('name matching', () => {
  test.each([
    ['tigh choili', { name: 'Tigh Chóilí' }],
    ["o'connor's", { name: 'Gus O’Connor’s' }],
    ['oconnors', { name: "O'Connor's" }],
    ['connors', { name: 'O’Connor’s' }],
    ['mc gann', { name: 'McGann’s' }],
    ['the anch', { name: 'Anchor Bar' }],
    ['forge doolin', { name: 'The Old Forge', address: 'Main Street, Doolin' }],
    ['dulainn', { kind: 'town', name: 'Doolin', irishName: 'Dúlainn' }],
    ['spideal', { kind: 'town', name: 'Spiddal', irishName: 'An Spidéal' }],
    ['tubbercurry', { kind: 'town', name: 'Tobercurry', alternateNames: ['Tubbercurry'] }],
  ])('"%s" finds %j', async (query, place) => {
    await addPlaces(place, { name: 'Unrelated' });

    expect(await searchNames(query)).toEqual([place.name]);
  });

  test.each(['', "'", '%', '_', '\\'])('the query "%s" matches nothing', async (query) => {
    await addPlaces({ name: 'Anchor Bar' });

    expect(await searchNames(query)).toEqual([]);
  });

  test('kind=town omits venues', async () => {
    await addPlaces({ kind: 'town', name: 'Doolin' }, { name: 'Doolin Hotel' });

    expect(await searchNames('doolin', { kind: 'town' })).toEqual(['Doolin']);
  });

  test("two sources' records of one town give one result with the details of both", async () => {
    await addPlaces(
      { kind: 'town', name: 'Ennis', address: 'Clare', population: 25_000 },
      { kind: 'town', name: 'Ennis', irishName: 'Inis', latitude: 53.02 },
    );

    expect(await searchPlaces('ennis')).toMatchObject([{ address: 'Clare', irishName: 'Inis' }]);
  });
});

describe('ranking', () => {
  test('a whole name ranks above the start of a name, and that above a later word', async () => {
    await addPlaces({ name: 'Blue Anchor' }, { name: 'Anchor Bar' }, { name: 'The Anchor' });

    expect(await searchNames('anchor')).toEqual(['The Anchor', 'Anchor Bar', 'Blue Anchor']);
  });

  test('a partial match nearby ranks above an exact match in another country', async () => {
    await addPlaces({ name: 'The Anchor', latitude: 51.5, longitude: 0 }, { name: 'Anchor Bar' });

    expect(await searchNames('anchor')).toEqual(['Anchor Bar', 'The Anchor']);
  });

  test('without a position, a one-letter query ranks a city above hundreds of villages', async () => {
    await addPlaces(...buildDistantTowns(), { kind: 'town', name: 'Boston', population: 650_000 });

    expect((await searchNames('b', {}))[0]).toBe('Boston');
  });

  test('a one-letter query finds a nearby venue across the antimeridian among hundreds of matches', async () => {
    await addPlaces(...buildDistantTowns(), {
      name: 'Bure Bar',
      latitude: -16.8,
      longitude: -179.9,
    });

    expect((await searchNames('b', { lat: -16.8, lng: 179.9 }))[0]).toBe('Bure Bar');
  });
});

describe("sessions' venues", () => {
  async function saveSessionAt(venueName, path = `/sessions/${randomUUID()}`) {
    await sendRequest('PUT', path, { user, body: buildSessionFields({ venueName }) });
    return path;
  }

  test('a venue that two sessions share is listed once', async () => {
    await saveSessionAt('The Barn');
    await saveSessionAt('The Barn');

    expect(await searchNames('barn')).toEqual(['The Barn']);
  });

  test('a renamed venue is listed under its new name only', async () => {
    await saveSessionAt('New Barn', await saveSessionAt('Old Barn'));

    expect(await searchNames('barn')).toEqual(['New Barn']);
  });

  test("an archived session's venue is not listed", async () => {
    const path = await saveSessionAt('The Barn');

    await sendRequest('PUT', `${path}/archived`, { user, body: { archived: true } });

    expect(await searchNames('barn')).toEqual([]);
  });
});

describe('time zones', () => {
  test.each([
    ['Europe/Dublin', 54.832, -7.484],
    ['Europe/London', 54.826, -7.463],
    ['America/New_York', 42.36, -71.06],
    ['Etc/GMT+2', 45, -30],
  ])('proposes %s for lat=%d, lng=%d', async (timezone, lat, lng) => {
    const { body } = await sendRequest('GET', `/time-zones/proposal?lat=${lat}&lng=${lng}`, {
      user,
    });

    expect(body).toEqual({ timezone });
  });
});
