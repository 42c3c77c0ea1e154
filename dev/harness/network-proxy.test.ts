import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { startNetworkProxy } from './network-proxy.ts';

const REQUEST_TIMEOUT_MS = 1000;
let server;
let proxy;
let requestCount;

beforeEach(async () => {
  requestCount = 0;
  server = createServer((_request, response) => response.end(String((requestCount += 1))));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy = await startNetworkProxy(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => {
  proxy.close();
  server.close();
});

function fetchWithTimeout() {
  return fetch(proxy.url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

test('fails a request while offline, even after a successful one', async () => {
  await (await fetch(proxy.url)).text();

  proxy.setState('offline');

  await expect(fetch(proxy.url)).rejects.toThrow('fetch failed');
});

test('lets a request time out without reaching the server while unresponsive', async () => {
  proxy.setState('unresponsive');

  await expect(fetchWithTimeout()).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(requestCount).toBe(0);
});

test('delivers a request and drops its response while responses are lost', async () => {
  proxy.setState('responsesLost');
  const requestArrival = once(server, 'request');

  await expect(fetchWithTimeout()).rejects.toMatchObject({ name: 'TimeoutError' });
  await requestArrival;

  expect(requestCount).toBe(1);
});

test('forwards requests again after going back online', async () => {
  proxy.setState('offline');

  proxy.setState('online');

  expect(await (await fetch(proxy.url)).text()).toBe('1');
});
