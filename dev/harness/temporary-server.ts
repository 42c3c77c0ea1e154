import { randomUUID } from 'node:crypto';
import { createDatabase } from '@tune-tracker/server/database/connection.ts';
import { sql } from 'kysely';
import {
  createDevServer,
  type DevServer,
  type DevServerOptions,
} from '../server/create-dev-server.ts';
import { createTemporaryDatabase, dropDatabase } from '../server/databases.ts';
import { createMemoryMailer, type MemoryMailer } from '../server/fakes/mailers.ts';
import { createSettableClock, type SettableClock } from '../server/fakes/settable-clock.ts';
import { createServerClient, type ServerClient } from './server-client.ts';

export interface TemporaryServerOptions extends Pick<DevServerOptions, 'seed' | 'environment'> {
  /** ISO timestamp at which the clock starts and to which the demo data is relative. */
  now?: string;
}

export interface TemporaryServer extends ServerClient, Omit<DevServer, 'server'> {
  url: string;
  databaseUrl: string;
  clock: SettableClock;
  mailer: MemoryMailer;
  /** Stops the server and drops its database. */
  close: () => Promise<void>;
}

/** Copying a seeded database is several times faster than migrating and seeding a new one. */
const templateUrls = new Map<string, string>();
let lastCopy: Promise<unknown> = Promise.resolve();

function createClock(now: string | undefined): SettableClock {
  const clock = createSettableClock();
  if (now !== undefined) clock.setNow(now);
  return clock;
}

async function ensureTemplate({ seed, now }: TemporaryServerOptions): Promise<string> {
  const key = JSON.stringify({ seed, now });
  const existingUrl = templateUrls.get(key);
  if (existingUrl !== undefined) return existingUrl;

  const databaseUrl = await createTemporaryDatabase();
  const { server } = await createServerOrDropDatabase({
    databaseUrl,
    seed,
    clock: createClock(now),
  });
  await server.close();
  templateUrls.set(key, databaseUrl);
  return databaseUrl;
}

async function copyTemplate(options: TemporaryServerOptions): Promise<string> {
  const url = new URL(await ensureTemplate(options));
  const templateName = url.pathname.slice(1);
  const copyName = `tune_tracker_temporary_${randomUUID().replaceAll('-', '')}`;
  const template = createDatabase(url.href);
  try {
    await sql`create database ${sql.id(copyName)} template ${sql.id(templateName)}`.execute(
      template.withoutPlugins(),
    );
  } finally {
    await template.destroy();
  }
  url.pathname = `/${copyName}`;
  return url.href;
}

/** PostgreSQL copies a database only while no other connection to it is open. */
function enqueueTemplateCopy(options: TemporaryServerOptions): Promise<string> {
  const copy = lastCopy.catch(() => undefined).then(() => copyTemplate(options));
  lastCopy = copy;
  return copy;
}

async function createServerOrDropDatabase(options: DevServerOptions): Promise<DevServer> {
  try {
    return await createDevServer(options);
  } catch (error) {
    await dropDatabase(options.databaseUrl);
    throw error;
  }
}

/** Starts the dev server on a free port with its own database. Call dropTemplates before exiting. */
export async function startTemporaryServer(
  options: TemporaryServerOptions,
): Promise<TemporaryServer> {
  const databaseUrl = await enqueueTemplateCopy(options);
  const clock = createClock(options.now);
  const mailer = createMemoryMailer();
  const { server, ...devServer } = await createServerOrDropDatabase({
    databaseUrl,
    seed: 'none',
    clock,
    mailer,
    environment: options.environment,
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...devServer,
    ...createServerClient(url, (email) => Promise.resolve(mailer.getLastCode(email))),
    url,
    databaseUrl,
    clock,
    mailer,
    async close() {
      server.server.closeAllConnections();
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
}

export async function dropTemplates(): Promise<void> {
  await Promise.all([...templateUrls.values()].map(dropDatabase));
  templateUrls.clear();
}
