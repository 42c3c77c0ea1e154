import { afterAll, afterEach, expect, jest, test } from '@jest/globals';
import { sql } from 'kysely';
import { createTemporaryDatabase, dropDatabase } from '../../../../dev/server/databases.ts';
import {
  COLLECTOR_MEMBER_ID,
  DEMO_MEMBER_ID,
} from '../../../../dev/server/fakes/archive/archive-content.ts';
import { disabledMonitoring } from '../../../../dev/server/fakes/disabled-monitoring.ts';
import { createUser } from '../../../../test/support/factories/users.ts';
import { createTestServer } from '../../../../test/support/test-server.ts';
import { startSync, waitForSync } from '../../../../test/support/tunebook-sync.ts';
import { waitUntil } from '../../../../test/support/wait-until.ts';

const THIRD_PAGE_URL = /&page=3&/;

const databaseUrl = await createTemporaryDatabase();
let testServer;

afterEach(() => testServer.server.close());
afterAll(() => dropDatabase(databaseUrl));

test('traces the steps of a sync', async () => {
  const traceOperation = jest.fn(disabledMonitoring.traceOperation);
  const monitoring = { ...disabledMonitoring, traceOperation };
  testServer = await createTestServer({ databaseUrl, monitoring });
  const user = await createUser(testServer.database);

  await startSync(testServer, user, DEMO_MEMBER_ID);
  await waitForSync(testServer, user);

  expect(traceOperation).toHaveBeenCalledWith('sync-tunebook.notation', expect.any(Function));
});

test('resumes at the interrupted page after a server restart', async () => {
  testServer = await createTestServer({ databaseUrl });
  const user = await createUser(testServer.database);
  testServer.archive.setFault('timeout', THIRD_PAGE_URL);
  await startSync(testServer, user, COLLECTOR_MEMBER_ID);
  await waitUntil(() => testServer.archive.requests.some(({ url }) => THIRD_PAGE_URL.test(url)));

  await testServer.server.close();
  testServer = await createTestServer({ databaseUrl });

  const sync = await waitForSync(testServer, user, ({ phase }) => phase !== 'names');
  expect(testServer.archive.requests[0].url).toMatch(THIRD_PAGE_URL);
  expect(sync).toMatchObject({ addedCount: 2000, existingCount: 0 });
});

test('completes without a retry when its user has been deleted', async () => {
  testServer = await createTestServer({ databaseUrl });
  const { archive, database, sendRequest } = testServer;
  const user = await createUser(database);
  archive.setFault({ statusCode: 503 }, THIRD_PAGE_URL);
  await startSync(testServer, user, COLLECTOR_MEMBER_ID);

  await sendRequest('DELETE', '/me', { user });

  const jobs = await waitUntil(async () => {
    const { rows } = await sql`
      select state, retry_count from pgboss.job where data->>'userId' = ${user.id}
    `.execute(database);
    return rows.every(({ state }) => state === 'completed') && rows;
  });
  expect(new Set(jobs.map(({ retryCount }) => retryCount))).toEqual(new Set([0]));
});
