import { expect, test } from '@jest/globals';
import { setUpTestServer } from '../support/test-server.ts';

const PROXY_ADDRESS = '127.0.0.2';

const { sendRequest } = await setUpTestServer({
  environment: { REQUESTS_PER_MINUTE: '2', TRUSTED_PROXIES: PROXY_ADDRESS },
});

async function listStatusCodes(remoteAddress, forwardedAddresses) {
  const statusCodes = [];
  for (const address of forwardedAddresses) {
    const response = await sendRequest('GET', '/health', {
      remoteAddress,
      headers: { 'x-forwarded-for': address },
    });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

test('behind the trusted proxy, each client address has its own limit', async () => {
  const statusCodes = await listStatusCodes(PROXY_ADDRESS, [
    '127.1.0.1',
    '127.1.0.1',
    '127.1.0.1',
    '127.1.0.2',
  ]);

  expect(statusCodes).toEqual([200, 200, 429, 200]);
});

test('X-Forwarded-For from any other address is ignored', async () => {
  const statusCodes = await listStatusCodes('127.0.0.3', ['127.2.0.1', '127.2.0.2', '127.2.0.3']);

  expect(statusCodes).toEqual([200, 200, 429]);
});
