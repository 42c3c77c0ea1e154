import { afterAll, expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { createUser } from '../../../../test/support/factories/users.ts';
import { setUpTestDatabase } from '../../../../test/support/test-database.ts';
import { createDatabaseReader } from './reader.ts';

afterAll(() => reader.close());
const { database, databaseUrl } = await setUpTestDatabase();
const reader = createDatabaseReader(databaseUrl);
const firstUser = await createUser(database);
const secondUser = await createUser(database);

const listOwnUserIds = (connection) => connection.selectFrom('ownUser').select('id').execute();
const listEmailAddresses = (connection) => sql`select * from email_addresses`.execute(connection);

test("a read does not inherit the previous user's identity", async () => {
  await reader.readAsUser(firstUser.id, listOwnUserIds);

  expect(await reader.readAsUser(secondUser.id, listOwnUserIds)).toEqual([{ id: secondUser.id }]);
});

test("a guest's read does not inherit the previous user's identity", async () => {
  await reader.readAsUser(firstUser.id, listOwnUserIds);

  expect(await reader.readAsUser(null, listOwnUserIds)).toEqual([]);
});

test('concurrent reads each have their own identity', async () => {
  const userIds = Array.from({ length: 20 }, () => [firstUser.id, secondUser.id]).flat();

  const results = await Promise.all(
    userIds.map((userId) => reader.readAsUser(userId, listOwnUserIds)),
  );

  expect(results).toEqual(userIds.map((id) => [{ id }]));
});

test("a user's read has the restricted role", async () => {
  await expect(reader.readAsUser(firstUser.id, listEmailAddresses)).rejects.toThrow(
    'permission denied',
  );
});

test("a guest's read has the restricted role, even when the URL has startup options", async () => {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c work_mem=8MB');
  const otherReader = createDatabaseReader(url.href);

  const read = otherReader.readAsGuest(listEmailAddresses).finally(() => otherReader.close());

  await expect(read).rejects.toThrow('permission denied');
});

test('a read cannot write', async () => {
  const deletion = reader.readAsUser(firstUser.id, (connection) =>
    connection.deleteFrom('users').execute(),
  );

  await expect(deletion).rejects.toThrow('read-only transaction');
});
