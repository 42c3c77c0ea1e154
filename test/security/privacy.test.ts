import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { sql } from 'kysely';
import {
  OCCASIONAL_READS,
  SAMPLE_REQUESTS,
  SCREEN_READS,
} from '../../dev/api-samples/sample-requests.ts';
import { addUserTune } from '../support/factories/user-tunes.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { createRouteFixture, sendEndpointRequest } from './route-fixture.ts';

let logRecords = [];
const testServer = await setUpTestServer({
  seed: 'catalog',
  environment: { LOG_LEVEL: 'debug' },
  logStream: { write: (line) => logRecords.push(JSON.parse(line)) },
});

beforeEach(() => {
  logRecords = [];
});

function listCredentials({ subject, users: { other, regular, owner } }) {
  const authTokens = [other, regular, owner].map(({ authToken }) => authToken);
  return [
    '@example.com',
    subject.code,
    testServer.mailer.getLastCode(subject.email),
    ...authTokens,
  ];
}

function listPrivateValues(fixture) {
  const { tuneQuery, placeQuery, position } = fixture.subject;
  return [...listCredentials(fixture), tuneQuery, placeQuery, position.lat, position.lng];
}

function listContainedValues(json, values) {
  // A random id, a hash or a long number can contain the six digits of a code by chance.
  const text = JSON.stringify(json).replace(/[\da-f-]{36,}|\d{7,}|"archive\w+Id":\d+/g, '');
  return values.filter((value) => text.includes(value));
}

function listLoggedValues(values) {
  // These fields are numbers, which can contain any six digits by chance.
  const records = logRecords.map(({ time, pid, responseTime, ...record }) => record);
  return listContainedValues(records, values);
}

describe.each(SAMPLE_REQUESTS)('$name', ({ endpoint, buildInput }) => {
  test('responds with no email address, code or existing authToken', async () => {
    const fixture = await createRouteFixture(testServer);
    const { regular, owner } = fixture.users;

    const responses = [
      await sendEndpointRequest(testServer, endpoint, buildInput(fixture.subject), regular),
      await sendEndpointRequest(testServer, endpoint, buildInput(fixture.subject), owner),
    ];

    expect(listContainedValues(responses, listCredentials(fixture))).toEqual([]);
  });

  test('logs its route, and no credential, search text or coordinate', async () => {
    const fixture = await createRouteFixture(testServer);

    await sendEndpointRequest(
      testServer,
      endpoint,
      buildInput(fixture.subject),
      fixture.users.owner,
    );

    expect(listLoggedValues([endpoint.path, ...listPrivateValues(fixture)])).toEqual([
      endpoint.path,
    ]);
  });
});

test("an SMTP server's reply that quotes the recipient is not logged", async () => {
  const email = 'aoife@example.com';
  jest.spyOn(testServer.mailer, 'sendEmail').mockRejectedValueOnce(new Error(`550 ${email}`));

  await testServer.sendRequest('POST', '/auth/code', { body: { email } });

  expect(listLoggedValues(['MAIL_UNAVAILABLE', email])).toEqual(['MAIL_UNAVAILABLE']);
});

test('a PostgreSQL error is logged without the row that caused it', async () => {
  const { database, mailer, sendRequest } = testServer;
  const email = 'refused@example.com';
  await sql`
    alter table email_addresses add constraint simulated_defect check (email <> ${sql.lit(email)})
  `.execute(database);
  await sendRequest('POST', '/auth/code', { body: { email } });

  await sendRequest('POST', '/auth/token', {
    body: { email, code: mailer.getLastCode(email), displayName: 'Aoife' },
  });

  expect(listLoggedValues(['simulated_defect', email])).toEqual(['simulated_defect']);
});

test.each([
  ['an invalid query string', '/places?query=lisdoonvarna&lat=north'],
  ['an unknown path', '/unknown?query=lisdoonvarna'],
])('a request with %s is logged without its URL', async (_description, url) => {
  await testServer.sendRequest('GET', url);

  expect(listLoggedValues(['GET', 'lisdoonvarna'])).toEqual(['GET']);
});

test.each([...SCREEN_READS, ...OCCASIONAL_READS])(
  "$name does not depend on another user's tune list",
  async ({ endpoint, buildInput }) => {
    const { subject, users } = await createRouteFixture(testServer);
    const sendAsOthers = () =>
      Promise.all(
        [users.guest, users.regular].map((user) =>
          sendEndpointRequest(testServer, endpoint, buildInput(subject), user),
        ),
      );
    const responsesBefore = await sendAsOthers();

    await addUserTune(testServer.database, { userId: users.owner.id, tuneId: subject.tuneId });

    expect(await sendAsOthers()).toEqual(responsesBefore);
  },
);

test('tells HTTP caches not to store a response', async () => {
  const { users } = await createRouteFixture(testServer);

  const response = await testServer.server.inject({
    url: '/me/tunes',
    headers: { authorization: `Bearer ${users.owner.authToken}` },
  });

  expect(response.headers['cache-control']).toBe('no-store');
});
