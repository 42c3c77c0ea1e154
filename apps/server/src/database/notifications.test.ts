import { afterAll, expect, jest, test } from '@jest/globals';
import { sql } from 'kysely';
import { setUpTestServer } from '../../../../test/support/test-server.ts';
import { waitUntil } from '../../../../test/support/wait-until.ts';
import { sendNotification, startNotificationListener } from './notifications.ts';

afterAll(() => listener.close());
const { server, database, databaseUrl } = await setUpTestServer();
const listener = await startNotificationListener(databaseUrl, server.log);

test('a listener receives notifications again after its connection is cut', async () => {
  const onReconnect = jest.fn();
  const payloads = [];
  listener.onReconnect(onReconnect);
  listener.onNotification('catalog_changed', (payload) => payloads.push(payload));

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'
  `.execute(database);
  await waitUntil(() => onReconnect.mock.calls.length > 0);
  await sendNotification(database, 'catalog_changed', 'after reconnect');
  await waitUntil(() => payloads.length > 0);

  expect(payloads).toEqual(['after reconnect']);
});
