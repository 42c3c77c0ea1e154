import { hash } from 'node:crypto';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** A statement with more parameters holds a list of rows or ids, so its text rarely recurs. */
const MAX_PREPARED_PARAMETER_COUNT = 32;

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  function runQuery(text: string, values: unknown[]) {
    const isPrepared = values.length > 0 && values.length <= MAX_PREPARED_PARAMETER_COUNT;
    return client.query(isPrepared ? { text, name: hash('sha1', text) } : text, values);
  }
  return {
    // The omitted overload takes a cursor, which the dialect is not configured to create.
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy),
  };
}

/** Kysely leaves statements unnamed, so PostgreSQL would parse and plan each one on every call. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: async () => wrapClient(await pool.connect()),
    end: () => pool.end(),
  };
}
