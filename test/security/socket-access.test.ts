import { once } from 'node:events';
import { afterEach, describe, expect, test } from '@jest/globals';
import { getCloseCode, SOCKET_PATH } from '@tune-tracker/core/api/night-channel.ts';
import * as fastCheck from 'fast-check';
import { setUpTestServer } from '../support/test-server.ts';
import { createRouteFixture } from './route-fixture.ts';

const logLines = [];
const testServer = await setUpTestServer({
  seed: 'catalog',
  environment: { LOG_LEVEL: 'debug' },
  logStream: { write: (line) => logLines.push(line) },
});
const serverUrl = await testServer.server.listen({ host: '127.0.0.1', port: 0 });

let socket;
afterEach(() => socket.close());

async function sendFirstMessage(message) {
  socket = new WebSocket(serverUrl + SOCKET_PATH);
  await once(socket, 'open');
  socket.send(message);
}

function buildSubscription(nightId, authToken) {
  return JSON.stringify({ type: 'subscribe', channel: `night:${nightId}`, authToken });
}

async function receiveFirstMessage(nightId, user) {
  await sendFirstMessage(buildSubscription(nightId, user?.authToken ?? null));
  const [{ data }] = await once(socket, 'message');
  return JSON.parse(data);
}

describe.each([
  ['guest', 0],
  ['other', 1],
  ['regular', 1],
  ['owner', 1],
])('a socket with the role %s', (role, expectedParticipantCount) => {
  test('receives the night exactly as a guest reads it over HTTP', async () => {
    const { subject, users } = await createRouteFixture(testServer);

    const { night } = await receiveFirstMessage(subject.nightId, users[role]);

    expect(night).toEqual((await testServer.sendRequest('GET', `/nights/${subject.nightId}`)).body);
  });

  test(`makes the participant count ${expectedParticipantCount}`, async () => {
    const { subject, users } = await createRouteFixture(testServer);

    const { participantCount } = await receiveFirstMessage(subject.nightId, users[role]);

    expect(participantCount).toBe(expectedParticipantCount);
  });
});

test("a socket's authToken is not logged", async () => {
  const { subject, users } = await createRouteFixture(testServer);

  await receiveFirstMessage(subject.nightId, users.owner);

  expect(logLines.join()).toContain(SOCKET_PATH);
  expect(logLines.join()).not.toContain(users.owner.authToken);
});

test('no malformed first message closes a socket with a server error', async () => {
  const { subject } = await createRouteFixture(testServer);
  const textArbitrary = fastCheck.string({
    unit: fastCheck.constantFrom('a', '%', "'", '\0', '\uD800'),
  });
  const messageArbitrary = fastCheck.oneof(
    fastCheck.uint8Array(),
    fastCheck.json({ maxDepth: 1 }),
    textArbitrary.map((nightId) => buildSubscription(nightId, null)),
    textArbitrary.map((authToken) => buildSubscription(subject.nightId, authToken)),
  );

  const property = fastCheck.asyncProperty(messageArbitrary, async (message) => {
    await sendFirstMessage(message);
    const [{ code }] = await once(socket, 'close');

    expect([getCloseCode('INVALID_REQUEST'), getCloseCode('UNAUTHENTICATED')]).toContain(code);
  });
  await fastCheck.assert(property, { seed: 9, numRuns: 100 });
});

test('an upgrade request to another route is logged without its URL', async () => {
  const sessionId = crypto.randomUUID();

  socket = new WebSocket(`${serverUrl}/coverage?sessionIds=${sessionId}`);
  await once(socket, 'close');

  expect(logLines.join()).not.toContain(sessionId);
});
