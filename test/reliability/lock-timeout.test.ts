import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { createUser } from '../support/factories/users.ts';
import { setUpTestServer } from '../support/test-server.ts';

// Longer than a test may take, so that only a lock timeout can end the wait.
const { database, sendRequest } = await setUpTestServer({
  environment: { QUERY_TIMEOUT_MS: '600000' },
});

test('a write stops waiting for a lock that is never released', async () => {
  const user = await createUser(database);

  const response = await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').select('id').forUpdate().execute();
    return sendRequest('PATCH', '/me', { user, body: { locale: 'ga' } });
  });

  expect(response.body.code).toBe('DATABASE_UNAVAILABLE');
});

test('a read stops waiting for a lock that is never released', async () => {
  const response = await database.transaction().execute(async (transaction) => {
    await sql`lock table sessions`.execute(transaction);
    return sendRequest('GET', '/sessions?lat=53&lng=-9&radiusKm=5');
  });

  expect(response.body.code).toBe('DATABASE_UNAVAILABLE');
});
