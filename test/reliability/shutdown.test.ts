import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { expect, test } from '@jest/globals';
import { setUpTestServer } from '../support/test-server.ts';
import { waitUntil } from '../support/wait-until.ts';

const placeSearchResult = Promise.withResolvers();
const { server } = await setUpTestServer({
  createPlaceSearch: () => ({ search: () => placeSearchResult.promise }),
});

test('closing the server answers the request in flight, and then closes its keep-alive connection', async () => {
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const request = get(`${serverUrl}/places?query=doolin`, {
    agent: new Agent({ keepAlive: true }),
  });
  await once(server.server, 'request');

  const closing = server.close();
  await waitUntil(() => !server.server.listening);
  placeSearchResult.resolve([]);
  const [response] = await once(request, 'response');

  expect(response).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  response.resume();
  await closing;
});
