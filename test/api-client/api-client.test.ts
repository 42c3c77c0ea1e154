import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, jest, test } from '@jest/globals';
import { getAccountEndpoint } from '@tune-tracker/core/api/accounts.ts';
import { SERVER_TIME_HEADER } from '@tune-tracker/core/api/common.ts';
import { getHealthEndpoint } from '@tune-tracker/core/api/health.ts';
import { HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { createApiClient, UnreachableError } from '@tune-tracker/mobile/api/api-client.ts';
import { createServerClock } from '@tune-tracker/mobile/api/server-clock.ts';

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function createTestClient(handleRequest, options = {}) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  return createApiClient({ apiUrl, userId: 'user', authToken: 'token', ...options });
}

function sendJson(response, statusCode, body, serverTimeMs = Date.now()) {
  response.writeHead(statusCode, { [SERVER_TIME_HEADER]: serverTimeMs }).end(JSON.stringify(body));
}

test('a request that gets no answer fails as unreachable at its timeout', async () => {
  const client = await createTestClient(() => undefined);

  await expect(client.sendRequest(getHealthEndpoint, { timeoutMs: 50 })).rejects.toThrow(
    UnreachableError,
  );
});

test('the timeout also covers a body that stops arriving', async () => {
  const client = await createTestClient((_request, response) =>
    response.writeHead(200, { [SERVER_TIME_HEADER]: 0 }).write('{'),
  );

  await expect(client.sendRequest(getHealthEndpoint, { timeoutMs: 200 })).rejects.toThrow(
    UnreachableError,
  );
});

test("a captive portal's 401 counts as unreachable, not as an expired authToken", async () => {
  const client = await createTestClient((_request, response) =>
    response.writeHead(401).end('<html>'),
  );

  await expect(client.sendRequest(getAccountEndpoint, {})).rejects.toThrow(UnreachableError);
});

test("a refusal carries the server's error code", async () => {
  const client = await createTestClient((_request, response) =>
    sendJson(response, 403, { code: 'FORBIDDEN', message: '' }),
  );

  await expect(client.sendRequest(getAccountEndpoint, {})).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test.each([
  [409, 'INVALID_REQUEST'],
  [503, 'INTERNAL_ERROR'],
])('an unknown error code with status %i becomes %s', async (statusCode, expectedCode) => {
  const client = await createTestClient((_request, response) =>
    sendJson(response, statusCode, { code: 'FROM_A_LATER_RELEASE', message: '' }),
  );

  await expect(client.sendRequest(getAccountEndpoint, {})).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('a request that its caller aborts does not report the phone as offline', async () => {
  const controller = new AbortController();
  const onReachabilityChange = jest.fn();
  const client = await createTestClient(() => controller.abort(), { onReachabilityChange });

  await client.sendRequest(getHealthEndpoint, { signal: controller.signal }).catch(() => undefined);

  expect(onReachabilityChange).not.toHaveBeenCalled();
});

test('a request whose signal is already aborted is not sent', async () => {
  const handleRequest = jest.fn((_request, response) => sendJson(response, 200, { status: 'ok' }));
  const client = await createTestClient(handleRequest);

  await client
    .sendRequest(getHealthEndpoint, { signal: AbortSignal.abort() })
    .catch(() => undefined);

  expect(handleRequest).not.toHaveBeenCalled();
});

test('a late response does not override the failure of a later request', async () => {
  const onReachabilityChange = jest.fn();
  const client = await createTestClient(() => undefined, { onReachabilityChange });
  const earlierRequest = client.sendRequest(getHealthEndpoint, {});
  const [, response] = await once(server, 'request');
  await client.sendRequest(getHealthEndpoint, { timeoutMs: 1 }).catch(() => undefined);

  sendJson(response, 200, { status: 'ok' });
  await earlierRequest;

  expect(onReachabilityChange.mock.calls).toEqual([[false]]);
});

test('a response corrects a phone clock that is hours slow', async () => {
  const serverClock = createServerClock(0);
  const client = await createTestClient(
    (_request, response) => sendJson(response, 200, { status: 'ok' }, Date.now() + 3 * HOUR_MS),
    { serverClock },
  );

  await client.sendRequest(getHealthEndpoint, {});

  expect(Math.round((serverClock.getNow() - Date.now()) / HOUR_MS)).toBe(3);
});
