import { afterAll, afterEach, describe, expect, test } from '@jest/globals';
import { createSmtpMailer } from '@tune-tracker/server/adapters/mailer.ts';
import { createDatabase } from '@tune-tracker/server/database/connection.ts';
import { startNetworkProxy } from '../../dev/harness/network-proxy.ts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases.ts';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { DEMO_MEMBER_ID } from '../../dev/server/fakes/archive/archive-content.ts';
import { waitForBlockedQueries } from '../support/blocked-queries.ts';
import { createUser } from '../support/factories/users.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestServer } from '../support/test-server.ts';
import { waitUntil } from '../support/wait-until.ts';

const directUrl = new URL(await createTemporaryDatabase());
directUrl.port ||= '5432';
const databaseProxy = await startNetworkProxy(directUrl.href);
const smtpServer = await startSmtpServer();
const smtpProxy = await startNetworkProxy(smtpServer.url);

const { server, archive, sendRequest } = await createTestServer({
  databaseUrl: directUrl.href.replace(directUrl.host, new URL(databaseProxy.url).host),
  seed: 'catalog',
  mailer: createSmtpMailer(smtpProxy.url.replace('http', 'smtp'), 'tunes@example.com'),
  environment: { QUERY_TIMEOUT_MS: '5000' },
});
const directDatabase = createDatabase(directUrl.href);

afterAll(async () => {
  await server.close();
  await directDatabase.destroy();
  databaseProxy.close();
  smtpProxy.close();
  await smtpServer.close();
  await dropDatabase(directUrl.href);
});

describe.each([
  {
    outage: 'PostgreSQL down',
    expectedCode: 'DATABASE_UNAVAILABLE',
    stopService: () => databaseProxy.setState('offline'),
    startService: () => databaseProxy.setState('online'),
    callService: () => sendRequest('GET', `/tunes/${getDemoTuneId('The Kesh')}`),
  },
  {
    outage: 'PostgreSQL silent',
    expectedCode: 'DATABASE_UNAVAILABLE',
    stopService: () => databaseProxy.setState('unresponsive'),
    startService: () => databaseProxy.setState('online'),
    callService: () => sendRequest('GET', '/health'),
  },
  {
    outage: 'SMTP down',
    expectedCode: 'MAIL_UNAVAILABLE',
    stopService: () => smtpProxy.setState('offline'),
    startService: () => smtpProxy.setState('online'),
    callService: () => sendRequest('POST', '/auth/code', { body: { email: 'aoife@example.com' } }),
  },
  {
    outage: 'SMTP silent',
    expectedCode: 'MAIL_UNAVAILABLE',
    stopService: () => smtpProxy.setState('unresponsive'),
    startService: () => smtpProxy.setState('online'),
    callService: () => sendRequest('POST', '/auth/code', { body: { email: 'sean@example.com' } }),
  },
  {
    outage: 'the archive down',
    expectedCode: 'ARCHIVE_UNAVAILABLE',
    stopService: () => archive.setFault('connectionReset'),
    startService: () => archive.clearFault(),
    callService: () => sendRequest('GET', `/tunebook-preview?memberId=${DEMO_MEMBER_ID}`),
  },
])('with $outage', ({ expectedCode, stopService, startService, callService }) => {
  afterEach(startService);

  test(`a request gets ${expectedCode}`, async () => {
    stopService();

    expect(await callService()).toMatchObject({ statusCode: 503, body: { code: expectedCode } });
  });

  test('the same server recovers when the service returns', async () => {
    stopService();
    await callService();

    startService();

    await expect(waitUntil(async () => (await callService()).statusCode === 200)).resolves.toBe(
      true,
    );
  });
});

describe.each(['offline', 'unresponsive'])(
  'when PostgreSQL goes %s during a transaction',
  (state) => {
    afterEach(async () => {
      databaseProxy.setState('online');
      await waitUntil(async () => (await sendRequest('GET', '/health')).statusCode === 200);
    });

    test('the write gets DATABASE_UNAVAILABLE', async () => {
      const user = await createUser(directDatabase);
      let request;
      await directDatabase.transaction().execute(async (transaction) => {
        await transaction
          .selectFrom('users')
          .select('id')
          .where('id', '=', user.id)
          .forUpdate()
          .execute();
        request = sendRequest('PATCH', '/me', { user, body: { locale: 'ga' } });
        await waitForBlockedQueries(directDatabase, 1);

        databaseProxy.setState(state);
      });

      expect((await request).body.code).toBe('DATABASE_UNAVAILABLE');
    });
  },
);
