import { MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import { enablePreparedStatements } from './prepared-statements.ts';
import type { Tables } from './tables/tables.ts';

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const DEFAULT_POOL_SIZE = 8;
/** A new connection has to prepare its statements again. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 3000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

const SMALLINT_ARRAY_TYPE_ID = 1005;

const typeParsers = new pg.TypeOverrides();
// By default pg turns a date into local midnight, and a count into a string.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
// JSON.parse reads a pitch signature, "{2,-1}", several times faster than pg's array parser.
typeParsers.setTypeParser(SMALLINT_ARRAY_TYPE_ID, (text): unknown =>
  JSON.parse(`[${text.slice(1, -1)}]`),
);

/**
 * An "error" event without a listener would end the process. A lost connection also rejects its
 * running query, and the pool replaces it.
 */
function ignoreConnectionError(): void {}

interface DatabaseOptions {
  /** Without it, a statement can take any time, as migrations and imports need. */
  queryTimeoutMs?: number;
  poolSize?: number;
  /** PostgreSQL parameters that each connection sets before its first use. */
  settings?: Record<string, string>;
}

/** Compiling a query takes longer than running any of ours. */
const DEFAULT_SETTINGS = { jit: 'off' };

/** A statement, because an `options` parameter in the URL would replace pg's startup options. */
async function applySettings(
  client: pg.ClientBase,
  settings: Record<string, string>,
): Promise<void> {
  await client.query('select set_config(key, value, false) from json_each_text($1)', [settings]);
}

export function createDatabase(
  databaseUrl: string,
  { queryTimeoutMs, poolSize = DEFAULT_POOL_SIZE, settings }: DatabaseOptions = {},
): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: poolSize,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // Only in pipeline mode does pg close the connection of a query that timed out.
    pipeline: true,
    types: typeParsers,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits the promise, though its types say void.
    onConnect(client) {
      client.on('error', ignoreConnectionError);
      return applySettings(client, { ...DEFAULT_SETTINGS, ...settings });
    },
  });
  pool.on('error', ignoreConnectionError);

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
