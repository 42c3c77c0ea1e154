import { beforeEach, expect, test } from '@jest/globals';
import { NEARBY_SESSION_LIMIT } from '@tune-tracker/core/api/sessions.ts';
import { createSession } from '../../../../../test/support/factories/sessions.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';

const { database, sendRequest } = await setUpTestServer();

beforeEach(() => database.deleteFrom('sessions').execute());

function createSessionAt(name, lat, lng, overrides = {}) {
  return createSession(database, { name, lat, lng, createdBy: null, ...overrides });
}

async function searchSessions(lat, lng, radiusKm) {
  const { body } = await sendRequest('GET', `/sessions?lat=${lat}&lng=${lng}&radiusKm=${radiusKm}`);
  return { ...body, names: body.sessions.map(({ name }) => name) };
}

test('lists the sessions within the radius, nearest first, with their distances', async () => {
  await createSessionAt('Second', 53.2, -9);
  await createSessionAt('First', 53.1, -9);
  await createSessionAt('Outside', 53.3, -9);

  expect((await searchSessions(53, -9, 25)).sessions).toMatchObject([
    { name: 'First', distanceKm: expect.closeTo(11.12) },
    { name: 'Second', distanceKm: expect.closeTo(22.24) },
  ]);
});

test('omits a session in the corner of the bounding box', async () => {
  await createSessionAt('Corner', 53.2, -9.35);

  expect((await searchSessions(53, -9, 25)).names).toEqual([]);
});

test('omits an archived session', async () => {
  await createSessionAt('Archived', 53, -9, { archived: true });

  expect(await searchSessions(53, -9, 50)).toMatchObject({ names: [], nearestSession: null });
});

test.each([179.95, -179.95])('finds a session across the antimeridian from lng=%d', async (lng) => {
  await createSessionAt('Taveuni', -16.8, -lng);

  expect((await searchSessions(-16.8, lng, 25)).names).toEqual(['Taveuni']);
});

test.each([89.95, -89.95])('finds a session across the pole from lat=%d', async (lat) => {
  await createSessionAt('Polar', lat, -170);

  expect((await searchSessions(lat, 10, 25)).names).toEqual(['Polar']);
});

test('finds a session at a vanishingly small distance', async () => {
  await createSessionAt('Origin', 0, 0);

  expect((await searchSessions(1e-300, 5e-324, 5)).names).toEqual(['Origin']);
});

test('names the nearest session by true distance when 50 km holds none', async () => {
  await createSessionAt('Fewer degrees away', 55, -9);
  await createSessionAt('Fewer kilometres away', 53, -6);

  expect((await searchSessions(53, -9, 50)).nearestSession.name).toBe('Fewer kilometres away');
});

test('names the nearest session across the antimeridian', async () => {
  await createSessionAt('Same side', -17, 170);
  await createSessionAt('Other side', -17, -178);

  expect((await searchSessions(-17, 179, 50)).nearestSession.name).toBe('Other side');
});

test('names no nearest session below the widest radius', async () => {
  await createSessionAt('Distant', 55, -9);

  expect((await searchSessions(53, -9, 25)).nearestSession).toBeNull();
});

test('keeps the nearest sessions when the radius holds more than the limit', async () => {
  await createSessionAt('Farthest', 53.1, -9);
  for (let index = 0; index < NEARBY_SESSION_LIMIT; index++) await createSessionAt('Near', 53, -9);

  expect(await searchSessions(53, -9, 25)).toMatchObject({
    names: Array(NEARBY_SESSION_LIMIT).fill('Near'),
    isTruncated: true,
  });
});

test.each([
  'lat=91&lng=0&radiusKm=5',
  'lat=0&lng=west&radiusKm=5',
  'lat=0&lng=0&radiusKm=51',
  'lat=&lng=&radiusKm=5',
  'radiusKm=5',
])('rejects the query %s', async (query) => {
  expect((await sendRequest('GET', `/sessions?${query}`)).body.code).toBe('INVALID_REQUEST');
});
