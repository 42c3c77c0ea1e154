import { expect, test } from '@jest/globals';
import { runTransactionAsUser } from '@tune-tracker/server/database/transactions.ts';
import { sql } from 'kysely';
import { createUser } from '../support/factories/users.ts';
import { setUpTestServer } from '../support/test-server.ts';

const { database } = await setUpTestServer();
const user = await createUser(database);
const otherUser = await createUser(database);

function executeAsUser(statement) {
  return runTransactionAsUser(database, user.id, (transaction) => statement.execute(transaction));
}

test('every table that the restricted role can write has row-level security', async () => {
  const { rows } = await sql`
    select relname as name, relrowsecurity as is_secured from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and (has_any_column_privilege('tune_tracker_restricted', oid, 'insert, update')
        or has_table_privilege('tune_tracker_restricted', oid, 'delete, truncate'))
  `.execute(database);

  expect(rows).toContainEqual({ name: 'user_tunes', isSecured: true });
  expect(rows.filter(({ isSecured }) => !isSecured)).toEqual([]);
});

test('only public data is readable without row-level security', async () => {
  const { rows } = await sql`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and not relrowsecurity
      and has_any_column_privilege('tune_tracker_restricted', oid, 'select')
    order by name
  `.execute(database);

  expect(rows.map(({ name }) => name)).toEqual([
    'session_tune_totals',
    'session_tune_transitions',
    'settings',
    'tune_merges',
    'tunes',
  ]);
});

test.each(['email_addresses', 'sign_in_codes', 'sign_in_counters', 'auth_tokens', 'pgboss.job'])(
  'the restricted role cannot read %s',
  async (table) => {
    await expect(executeAsUser(sql`select * from ${sql.table(table)}`)).rejects.toThrow(
      'permission denied',
    );
  },
);

test("a user cannot read another user's private columns", async () => {
  await expect(executeAsUser(sql`select archive_member_id from users`)).rejects.toThrow(
    'permission denied',
  );
});

test('own_user holds only the current user', async () => {
  expect((await executeAsUser(sql`select id from own_user`)).rows).toEqual([{ id: user.id }]);
});

test('a user cannot rename another user', async () => {
  const result = await executeAsUser(
    sql`update users set display_name = 'Changed' where id = ${otherUser.id}`,
  );

  expect(Number(result.numAffectedRows)).toBe(0);
});

test('a user cannot delete another user', async () => {
  const result = await executeAsUser(sql`delete from users where id = ${otherUser.id}`);

  expect(Number(result.numAffectedRows)).toBe(0);
});

test('the user and role end with the transaction', async () => {
  const { rows } = await database.connection().execute(async (connection) => {
    await runTransactionAsUser(connection, user.id, () => Promise.resolve());
    return sql`select get_current_user_id() as user_id, current_user = session_user as is_owner`.execute(
      connection,
    );
  });

  expect(rows).toEqual([{ userId: null, isOwner: true }]);
});
