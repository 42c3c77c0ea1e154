import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type pg from 'pg';

/** A statement with more parameters holds a list of rows or ids, so its text rarely recurs. */
export const MAX_PREPARED_PARAMETER_COUNT = 32;

const statementNameByText = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNameByText.get(text) ?? `statement_${statementNameByText.size}`;
  statementNameByText.set(text, name);
  return name;
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  function runQuery<Row>(text: string, values: unknown[]): Promise<PostgresQueryResult<Row>>;
  function runQuery<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function runQuery(text: string | PostgresCursor<unknown>, values: unknown[] = []): unknown {
    if (typeof text !== 'string') {
      throw new Error(`Expected SQL text, not a cursor: type=${typeof text}`);
    }
    // Text without parameters can hold several statements, which PostgreSQL cannot prepare.
    const isPrepared = values.length > 0 && values.length <= MAX_PREPARED_PARAMETER_COUNT;
    return client.query(isPrepared ? { text, name: getStatementName(text) } : text, values);
  }
  return { query: runQuery, release: (shouldDestroy) => client.release(shouldDestroy) };
}

/** Kysely leaves statements unnamed, so PostgreSQL would parse and plan each one on every call. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: async () => wrapClient(await pool.connect()),
    end: () => pool.end(),
  };
}
