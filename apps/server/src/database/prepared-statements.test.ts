import { expect, test } from '@jest/globals';
import { sql } from 'kysely';
import { setUpTestDatabase } from '../../../../test/support/test-database.ts';
import { MAX_PREPARED_PARAMETER_COUNT } from './prepared-statements.ts';

const { database } = await setUpTestDatabase();

/** Runs `statements` on one connection, and returns the number of statements that it prepared. */
function countNewPreparedStatements(statements) {
  return database.connection().execute(async (connection) => {
    const countStatements = async () =>
      (await sql`select from pg_prepared_statements`.execute(connection)).rows.length;
    const initialCount = await countStatements();
    for (const statement of statements) await statement.execute(connection);
    return (await countStatements()) - initialCount;
  });
}

test('prepares a statement once, whatever the values of its parameters', async () => {
  const statements = [1, 2, 3].map((value) => sql`select ${value}::integer`);

  expect(await countNewPreparedStatements(statements)).toBe(1);
});

test('does not prepare a statement with a long parameter list', async () => {
  const values = new Array(MAX_PREPARED_PARAMETER_COUNT + 1).fill(1);

  expect(await countNewPreparedStatements([sql`select 1 in (${sql.join(values)})`])).toBe(0);
});
