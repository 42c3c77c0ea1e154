import { once } from 'node:events';
import { expect, test } from '@jest/globals';
import { SOCKET_PATH } from '@tune-tracker/core/api/night-channel.ts';
import { ATTEMPT_SECONDS } from '@tune-tracker/core/recognition/stop-rule.ts';
import { MATCH_REQUEST, SCREEN_READS } from '../../dev/api-samples/sample-requests.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { createRouteFixture, sendEndpointRequest } from './route-fixture.ts';

const PLAYER_COUNT = 30;
const SHARED_ADDRESS = '127.0.0.1';

const testServer = await setUpTestServer({ seed: 'catalog' });
const { server, mailer, sendRequest } = testServer;
const serverUrl = await server.listen({ host: SHARED_ADDRESS, port: 0 });

/** Returns the distinct results of `action`, which runs once for each player. */
async function runForEachPlayer(action) {
  const results = new Set();
  for (let playerIndex = 0; playerIndex < PLAYER_COUNT; playerIndex++) {
    results.add(await action(playerIndex));
  }
  return [...results];
}

test('30 players behind one IP address can sign in', async () => {
  const statuses = await runForEachPlayer(async (playerIndex) => {
    const email = `${playerIndex}@example.com`;
    await sendRequest('POST', '/auth/code', { body: { email }, remoteAddress: SHARED_ADDRESS });
    const body = { email, code: mailer.getLastCode(email), displayName: 'Player' };
    const response = await sendRequest('POST', '/auth/token', {
      body,
      remoteAddress: SHARED_ADDRESS,
    });
    return response.body.status;
  });

  expect(statuses).toEqual(['signedIn']);
});

test.each([
  ['open every screen', SCREEN_READS],
  ['make every attempt of a recording', ATTEMPT_SECONDS.map(() => MATCH_REQUEST)],
])('30 players behind one IP address can each %s', async (_action, samples) => {
  const { subject, users } = await createRouteFixture(testServer);

  for (const { endpoint, buildInput } of samples) {
    const statusCodes = await runForEachPlayer(async () => {
      const response = await sendEndpointRequest(
        testServer,
        endpoint,
        buildInput(subject),
        users.regular,
        SHARED_ADDRESS,
      );
      return response.statusCode;
    });
    expect(statusCodes).toEqual([200]);
  }
});

test('30 players behind one IP address can watch a night', async () => {
  const { subject } = await createRouteFixture(testServer);
  const subscription = { type: 'subscribe', channel: `night:${subject.nightId}`, authToken: null };

  const eventTypes = await runForEachPlayer(async () => {
    const socket = new WebSocket(serverUrl + SOCKET_PATH);
    socket.addEventListener('open', () => socket.send(JSON.stringify(subscription)));
    const [event] = await Promise.race([once(socket, 'message'), once(socket, 'close')]);
    return event.type;
  });

  expect(eventTypes).toEqual(['message']);
});
