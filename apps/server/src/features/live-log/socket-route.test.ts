import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterEach, expect, test } from '@jest/globals';
import { signOutEndpoint } from '@tune-tracker/core/api/auth.ts';
import { getCloseCode, SOCKET_PATH } from '@tune-tracker/core/api/night-channel.ts';
import { createLiveLogClient } from '../../../../../test/support/live-log-fixture.ts';
import { createTestServer, setUpTestServer } from '../../../../../test/support/test-server.ts';
import { waitUntil } from '../../../../../test/support/wait-until.ts';
import { createAuthToken } from '../auth/auth-token-repository.ts';
import { insertPresence, PRESENCE_LIFETIME_MS } from './presence-repository.ts';
import { MAX_MESSAGE_BYTES } from './socket-limits.ts';

const SOCKETS_PER_ADDRESS = 5;

const testServer = await setUpTestServer({
  environment: { SOCKETS_PER_ADDRESS: String(SOCKETS_PER_ADDRESS) },
});
const { server, database, databaseUrl, clock, sendRequest } = testServer;
const { createOpenNightFixture } = createLiveLogClient(testServer);
const LOOPBACK = { host: '127.0.0.1', port: 0 };
const serverUrl = await server.listen(LOOPBACK);

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const clients = [];
afterEach(async () => {
  for (const { socket } of clients.splice(0)) socket.close();
  await waitUntil(() => server.websocketServer.clients.size === 0);
});

async function openSocket(url = serverUrl) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const messages = [];
  socket.addEventListener('message', ({ data }) => messages.push(JSON.parse(data)));
  const client = {
    socket,
    closeCode: once(socket, 'close').then(([{ code }]) => code),
    waitForMessage: (isExpected) => waitUntil(() => messages.find(isExpected)),
  };
  clients.push(client);
  await once(socket, 'open');
  return client;
}

function buildSubscribeMessage(nightId, authToken = null) {
  return JSON.stringify({ type: 'subscribe', channel: `night:${nightId}`, authToken });
}

async function subscribeToNight(nightId, authToken, url) {
  const client = await openSocket(url);
  client.socket.send(buildSubscribeMessage(nightId, authToken));
  const [{ data }] = await once(client.socket, 'message');
  return { ...client, firstMessage: JSON.parse(data) };
}

test('sends a guest the current snapshot first', async () => {
  const { nightId, opener, addTune, getNight } = await createOpenNightFixture();
  await addTune(opener);

  const { firstMessage } = await subscribeToNight(nightId);

  expect(firstMessage).toEqual({ type: 'snapshot', night: await getNight(), participantCount: 0 });
});

test('delivers a mutation to a subscriber of another server', async () => {
  const { nightId, opener, addTune } = await createOpenNightFixture();
  const { server: otherServer } = await createTestServer({ databaseUrl });
  const client = await subscribeToNight(nightId, null, await otherServer.listen(LOOPBACK));

  await addTune(opener, { typedName: 'The new one' });

  const { night } = await client.waitForMessage((message) => message.night?.version === 2);
  client.socket.close();
  await client.closeCode;
  await otherServer.close();
  expect(night.sets[0].entries).toMatchObject([{ typedName: 'The new one' }]);
});

test('repairs a lost notification at the next heartbeat', async () => {
  const { nightId } = await createOpenNightFixture();
  const client = await subscribeToNight(nightId);

  await database.updateTable('nights').set({ version: 7 }).where('id', '=', nightId).execute();

  expect(await client.waitForMessage(({ night }) => night?.version > 1)).toMatchObject({
    night: { version: 7 },
  });
});

test('counts distinct signed-in users as participants', async () => {
  const { nightId, opener, visitor } = await createOpenNightFixture();
  for (const { authToken } of [opener, opener, visitor]) await subscribeToNight(nightId, authToken);

  expect((await subscribeToNight(nightId)).firstMessage.participantCount).toBe(2);
});

test('tells the others when a participant leaves', async () => {
  const { nightId, opener } = await createOpenNightFixture();
  const participant = await subscribeToNight(nightId, opener.authToken);
  const guest = await subscribeToNight(nightId);

  participant.socket.close();

  expect(await guest.waitForMessage(({ participantCount }) => participantCount !== 1)).toEqual({
    type: 'heartbeat',
    version: 1,
    participantCount: 0,
  });
});

test('stops counting the participants of a process that died', async () => {
  const { sessionId, nightId, opener } = await createOpenNightFixture();
  await insertPresence(
    database,
    { socketId: randomUUID(), nightId, userId: opener.id },
    clock.getNow(),
  );

  clock.advanceTime(PRESENCE_LIFETIME_MS);

  expect(
    (await sendRequest('GET', `/sessions/${sessionId}/open-night`)).body.participantCount,
  ).toBe(0);
});

test('closes only the signed-out phone’s socket', async () => {
  const { nightId, opener, visitor, addTune } = await createOpenNightFixture();
  const signedOut = await subscribeToNight(nightId, visitor.authToken);
  const otherPhone = await subscribeToNight(
    nightId,
    await createAuthToken(database, visitor.id, clock.getNow()),
  );

  await sendRequest(signOutEndpoint.method, signOutEndpoint.path, { user: visitor });

  expect(await signedOut.closeCode).toBe(getCloseCode('UNAUTHENTICATED'));
  await addTune(opener);
  await otherPhone.waitForMessage(({ night }) => night?.version === 2);
});

test('closes the sockets of a deleted account', async () => {
  const { nightId, visitor } = await createOpenNightFixture();
  const client = await subscribeToNight(nightId, visitor.authToken);

  await sendRequest('DELETE', '/me', { user: visitor });

  expect(await client.closeCode).toBe(getCloseCode('UNAUTHENTICATED'));
});

test.each([
  ['text that is not JSON', 'hello', getCloseCode('INVALID_REQUEST')],
  ['a malformed channel', buildSubscribeMessage('\0'), getCloseCode('INVALID_REQUEST')],
  ['an unknown night', buildSubscribeMessage(randomUUID()), getCloseCode('NIGHT_NOT_FOUND')],
  [
    'an unknown authToken',
    buildSubscribeMessage(randomUUID(), 'unknown'),
    getCloseCode('UNAUTHENTICATED'),
  ],
  ['an oversized message', 'x'.repeat(MAX_MESSAGE_BYTES + 1), MESSAGE_TOO_BIG_CLOSE_CODE],
])('closes a socket that sends %s', async (_description, message, expectedCode) => {
  const client = await openSocket();

  client.socket.send(message);

  expect(await client.closeCode).toBe(expectedCode);
});

test('closes a socket that sends a second message', async () => {
  const { nightId } = await createOpenNightFixture();
  const client = await subscribeToNight(nightId);

  client.socket.send(buildSubscribeMessage(nightId));

  expect(await client.closeCode).toBe(getCloseCode('INVALID_REQUEST'));
});

test('refuses a socket past the limit for one address', async () => {
  await Promise.all(Array.from({ length: SOCKETS_PER_ADDRESS }, () => openSocket()));

  expect(await (await openSocket()).closeCode).toBe(getCloseCode('RATE_LIMITED'));
});
