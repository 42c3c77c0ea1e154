import {
  createDevServer,
  type DevServer,
  type DevServerOptions,
} from '../server/create-dev-server.ts';
import { createTemporaryDatabase, dropDatabase } from '../server/databases.ts';
import { createMemoryMailer, type MemoryMailer } from '../server/fakes/mailers.ts';
import { createSettableClock, type SettableClock } from '../server/fakes/settable-clock.ts';
import { createServerClient, type ServerClient } from './server-client.ts';

export interface TemporaryServerOptions extends Pick<DevServerOptions, 'seed'> {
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
const templateUrls = new Map<string, Promise<string>>();

function createClock(now: string | undefined): SettableClock {
  const clock = createSettableClock();
  if (now !== undefined) clock.setNow(now);
  return clock;
}

async function createTemplate({ seed, now }: TemporaryServerOptions): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  const { server } = await createServerOrDropDatabase({
    databaseUrl,
    seed,
    clock: createClock(now),
  });
  await server.close();
  return databaseUrl;
}

function ensureTemplate({ seed, now }: TemporaryServerOptions): Promise<string> {
  const key = JSON.stringify({ seed, now });
  const templateUrl = templateUrls.get(key) ?? createTemplate({ seed, now });
  templateUrls.set(key, templateUrl);
  return templateUrl;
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
  const databaseUrl = await createTemporaryDatabase(await ensureTemplate(options));
  const clock = createClock(options.now);
  const mailer = createMemoryMailer();
  const { server, ...devServer } = await createServerOrDropDatabase({
    databaseUrl,
    seed: 'none',
    clock,
    mailer,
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
  for (const template of await Promise.allSettled(templateUrls.values())) {
    if (template.status === 'fulfilled') await dropDatabase(template.value);
  }
  templateUrls.clear();
}
