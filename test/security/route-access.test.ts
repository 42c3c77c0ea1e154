import { describe, expect, test } from '@jest/globals';
import { SAMPLE_REQUESTS } from '../../dev/api-samples/sample-requests.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { createRouteFixture, sendEndpointRequest } from './route-fixture.ts';

const ANYONE = { guest: 200, other: 200, regular: 200, owner: 200 };
const SIGNED_IN = { guest: 401, other: 200, regular: 200, owner: 200 };
const OWNER = { guest: 401, other: 403, regular: 403, owner: 200 };

const EXPECTED_STATUS_CODES = {
  'GET /health': ANYONE,
  'POST /auth/code': ANYONE,
  'POST /auth/token': ANYONE,
  'DELETE /auth/token': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'PATCH /me': SIGNED_IN,
  'DELETE /me': SIGNED_IN,
  'GET /me/entries': SIGNED_IN,
  'GET /me/settings': SIGNED_IN,
  'GET /me/tunes': SIGNED_IN,
  'POST /me/tunes/changes': SIGNED_IN,
  'GET /me/play-counts': SIGNED_IN,
  'GET /me/learn-next': SIGNED_IN,
  'GET /me/sessions': SIGNED_IN,
  'GET /me/tune-library/manifest': SIGNED_IN,
  'GET /tunes': ANYONE,
  'GET /tunes/:tuneId': ANYONE,
  'GET /tunes/:tuneId/statistics': ANYONE,
  'GET /archive-tunes': ANYONE,
  'PUT /archive-tunes/:archiveTuneId': ANYONE,
  'GET /tune-library/manifest': ANYONE,
  'POST /tune-library/tunes': ANYONE,
  'POST /match-tune': ANYONE,
  'GET /tunebook-preview': ANYONE,
  'GET /sync-tunebook': SIGNED_IN,
  'POST /sync-tunebook': SIGNED_IN,
  'DELETE /sync-tunebook': SIGNED_IN,
  'GET /places': ANYONE,
  'GET /time-zones': ANYONE,
  'GET /time-zones/proposal': SIGNED_IN,
  'GET /coverage': ANYONE,
  'GET /sessions': ANYONE,
  'GET /sessions/:sessionId': ANYONE,
  'PUT /sessions/:sessionId': OWNER,
  'PUT /sessions/:sessionId/archived': OWNER,
  'PUT /sessions/:sessionId/dates/:date': OWNER,
  'GET /sessions/:sessionId/regulars': ANYONE,
  'GET /sessions/:sessionId/tunes': ANYONE,
  'GET /sessions/:sessionId/repertoire': ANYONE,
  'GET /sessions/:sessionId/nights': ANYONE,
  'GET /sessions/:sessionId/open-night': ANYONE,
  'GET /nights/:nightId': ANYONE,
  'POST /mutations joinSession': SIGNED_IN,
  'POST /mutations leaveSession': SIGNED_IN,
  // A night is open, so this joins it.
  'POST /mutations startNight': SIGNED_IN,
  'POST /mutations addSet': SIGNED_IN,
  'POST /mutations addTune': SIGNED_IN,
  'POST /mutations removeSet': OWNER,
  'POST /mutations replaceTune': OWNER,
  'POST /mutations removeTune': OWNER,
  'POST /mutations endNight': OWNER,
};

const testServer = await setUpTestServer({ seed: 'catalog' });

test('every route of the OpenAPI document has a sample request', async () => {
  const { body } = await testServer.sendRequest('GET', '/openapi.json');
  const documentedRoutes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  const sampledRoutes = SAMPLE_REQUESTS.map(
    ({ endpoint }) => `${endpoint.method} ${endpoint.path}`,
  );

  expect(new Set(sampledRoutes)).toEqual(new Set(documentedRoutes));
});

describe.each(SAMPLE_REQUESTS)('$name', ({ name, endpoint, buildInput }) => {
  test.each(Object.entries(EXPECTED_STATUS_CODES[name]))(
    'answers the role %s with %i',
    async (role, expectedStatusCode) => {
      const { subject, users } = await createRouteFixture(testServer);

      const response = await sendEndpointRequest(
        testServer,
        endpoint,
        buildInput(subject),
        users[role],
      );

      expect(response.statusCode).toBe(expectedStatusCode);
    },
  );
});
