import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from '@jest/globals';
import { createUser } from '../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../test/support/test-server.ts';
import { waitUntil } from '../../../../test/support/wait-until.ts';
import { createSentryMonitoring } from './monitoring.ts';

const envelopes = [];
const sentryServer = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.end('{}');
}).listen(0, '127.0.0.1');
await once(sentryServer, 'listening');

const monitoring = createSentryMonitoring(`http://key@127.0.0.1:${sentryServer.address().port}/1`);
const { server, database } = await setUpTestServer({
  monitoring,
  createPlaceSearch: () => ({ search: () => Promise.reject(new Error('Simulated defect')) }),
});
const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => void sentryServer.close());

test('the event for a failed request holds no query string, coordinate or authToken', async () => {
  const { authToken } = await createUser(database);

  await fetch(`${serverUrl}/places?query=lisdoonvarna&lat=53.0417&lng=-9.3529`, {
    headers: { authorization: `Bearer ${authToken}` },
  });

  const envelope = await waitUntil(() =>
    envelopes.find((body) => body.includes('Simulated defect')),
  );
  expect(envelope).not.toMatch(new RegExp(`lisdoonvarna|53\\.0417|${authToken}`));
});

test('a traced operation is sent as a span', async () => {
  await monitoring.traceOperation('example-operation', () => Promise.resolve());
  await monitoring.flushEvents();

  await expect(
    waitUntil(() => envelopes.some((body) => body.includes('example-operation'))),
  ).resolves.toBe(true);
});
