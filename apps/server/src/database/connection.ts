import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import { enablePreparedStatements } from './prepared-statements.ts';
import type { Tables } from './tables/tables.ts';

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const POOL_SIZE = 10;
/** A new connection has to prepare its statements again. */
const IDLE_TIMEOUT_MS = 5 * 60_000;

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 3000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

const typeParsers = new pg.TypeOverrides();
// By default pg turns a date into local midnight, and a count into a string.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

/** A lost connection also rejects its running query, and the pool replaces it. */
function ignoreConnectionError(): void {}

/** Without `queryTimeoutMs`, a statement can take any time, as migrations and imports need. */
export function createDatabase(databaseUrl: string, queryTimeoutMs?: number): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // Only in pipeline mode does pg close the connection of a query that timed out.
    pipeline: true,
    // Compiling a query takes longer than running any of ours.
    options: '-c jit=off',
    types: typeParsers,
  });
  // An "error" event without a listener would end the process.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
