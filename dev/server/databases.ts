import { randomUUID } from 'node:crypto';
import { createDatabase, type Database } from '@tune-tracker/server/database/connection.ts';
import { sql } from 'kysely';

const DEFAULT_SERVER_URL = 'postgres://tune_tracker:tune_tracker@localhost:5432';
const MAINTENANCE_DATABASE = 'postgres';

const SETUP_HELP = `Start PostgreSQL, then create the default role (password: tune_tracker):
  sudo -u postgres createuser --createdb --createrole --pwprompt tune_tracker
Or set DATABASE_URL to a role with CREATEDB and CREATEROLE.`;

function getServerUrl(): URL {
  return new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
}

function getDatabaseName(url: URL): string {
  return decodeURIComponent(url.pathname.slice(1));
}

function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

/** The database that DATABASE_URL names, or tune_tracker_dev when it names only a server. */
export function getDevDatabaseName(): string {
  const name = getDatabaseName(getServerUrl());
  return name === '' || name === MAINTENANCE_DATABASE ? 'tune_tracker_dev' : name;
}

async function runOnMaintenanceDatabase(
  callback: (database: Database) => Promise<unknown>,
): Promise<void> {
  const database = createDatabase(getDatabaseUrl(MAINTENANCE_DATABASE));
  try {
    await callback(database);
  } catch (error) {
    const { host, username } = getServerUrl();
    throw new Error(`Cannot use PostgreSQL: host=${host}, role=${username}\n${SETUP_HELP}`, {
      cause: error,
    });
  } finally {
    await database.destroy();
  }
}

/** Creates `databaseName` if it is missing, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  await runOnMaintenanceDatabase(async (database) => {
    const { rows } = await sql`select from pg_database where datname = ${databaseName}`.execute(
      database,
    );
    if (rows.length > 0) return;
    await sql`create database ${sql.id(databaseName)} template ${sql.id(templateName)} encoding 'UTF8'`.execute(
      database.withoutPlugins(),
    );
  });
  return getDatabaseUrl(databaseName);
}

/** Returns the URL of a new database, empty or copied from `templateUrl`. The caller drops it. */
export function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `tune_tracker_temporary_${randomUUID().replaceAll('-', '')}`;
  return ensureDatabase(name, templateUrl && getDatabaseName(new URL(templateUrl)));
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(new URL(databaseUrl));
  // WITH (FORCE) fails for an ordinary role while autovacuum is connected; a plain DROP stops it.
  return runOnMaintenanceDatabase(async (database) => {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${name} and usename = current_user
    `.execute(database);
    await sql`drop database if exists ${sql.id(name)}`.execute(database);
  });
}
