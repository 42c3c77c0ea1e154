import { once } from 'node:events';
import { afterEach, describe, expect, test } from '@jest/globals';
import { SOCKET_PATH } from '@tune-tracker/core/api/night-channel.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { createRouteFixture } from './route-fixture.ts';

const testServer = await setUpTestServer({ seed: 'catalog' });
const serverUrl = await testServer.server.listen({ host: '127.0.0.1', port: 0 });

let socket;
afterEach(() => socket.close());

async function receiveFirstMessage(nightId, user) {
  socket = new WebSocket(serverUrl + SOCKET_PATH);
  await once(socket, 'open');
  socket.send(
    JSON.stringify({
      type: 'subscribe',
      channel: `night:${nightId}`,
      authToken: user?.authToken ?? null,
    }),
  );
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
