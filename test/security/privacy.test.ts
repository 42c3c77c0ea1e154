import { describe, expect, test } from '@jest/globals';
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

function listCredentials({ subject, users: { other, regular, owner } }) {
  return [
    subject.email,
    ...[other, regular, owner].flatMap(({ email, authToken }) => [email, authToken]),
  ];
}

function listContainedValues(json, values) {
  return values.filter((value) => JSON.stringify(json).includes(value));
}

describe.each(SAMPLE_REQUESTS)('$name', ({ endpoint, buildInput }) => {
  test('responds with no email address or existing authToken', async () => {
    const fixture = await createRouteFixture(testServer);
    const { regular, owner } = fixture.users;

    const responses = [
      await sendEndpointRequest(testServer, endpoint, buildInput(fixture.subject), regular),
      await sendEndpointRequest(testServer, endpoint, buildInput(fixture.subject), owner),
    ];

    expect(listContainedValues(responses, listCredentials(fixture))).toEqual([]);
  });

  test('logs its route, and no credential, search text or coordinate', async () => {
    logRecords = [];
    const fixture = await createRouteFixture(testServer);
    const { code, tuneQuery, placeQuery, position } = fixture.subject;

    await sendEndpointRequest(
      testServer,
      endpoint,
      buildInput(fixture.subject),
      fixture.users.owner,
    );

    // These fields are numbers, which can contain any six digits by chance.
    const records = logRecords.map(({ time, pid, responseTime, ...record }) => record);
    const privateValues = [
      ...listCredentials(fixture),
      code,
      tuneQuery,
      placeQuery,
      position.lat,
      position.lng,
    ];
    expect(listContainedValues(records, [endpoint.path, ...privateValues])).toEqual([
      endpoint.path,
    ]);
  });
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
