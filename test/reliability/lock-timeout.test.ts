import { expect, test } from '@jest/globals';
import { createUser } from '../support/factories/users.ts';
import { setUpTestServer } from '../support/test-server.ts';

const { database, sendRequest } = await setUpTestServer();

test('a request stops waiting for a lock that is never released', async () => {
  const user = await createUser(database);

  const response = await database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').select('id').forUpdate().execute();
    return sendRequest('PATCH', '/me', { user, body: { locale: 'ga' } });
  });

  expect(response.body.code).toBe('DATABASE_UNAVAILABLE');
});
