import { parseArgs } from 'node:util';
import { startLoadingBundledTowns } from '@tune-tracker/server/features/places/bundled-towns.ts';
import { createPostgresPlaceSearch } from '@tune-tracker/server/features/places/postgres-place-search.ts';
import closeWithGrace from 'close-with-grace';
import { createDevServer, type DevServer } from './create-dev-server.ts';
import { ensureDatabase, getDevDatabaseName } from './databases.ts';
import { DEMO_PLAYER } from './demo/demo-players.ts';
import { DEMO_MEMBER_ID } from './fakes/archive/archive-content.ts';

const { PORT = '3000', LOG_LEVEL = 'warn' } = process.env;

const DEMO_INSTRUCTIONS = `  Sign in as ${DEMO_PLAYER.email}, or with any other address. The code appears in this terminal.
  In Sessions, search for the town Doolin. In Tunebook sync, use member ID ${DEMO_MEMBER_ID}.`;
const LIVE_INSTRUCTIONS = `  Sign in with any address. The code appears in this terminal.
  Tune search and Tunebook sync call thesession.org.`;

async function createDemoServer(): Promise<DevServer> {
  return createDevServer({
    databaseUrl: await ensureDatabase(getDevDatabaseName()),
    seed: 'demo',
    environment: { LOG_LEVEL },
  });
}

async function createLiveServer(): Promise<DevServer> {
  const devServer = await createDevServer({
    databaseUrl: await ensureDatabase(`${getDevDatabaseName()}_live`),
    seed: 'none',
    // An unset variable takes its production default.
    environment: { LOG_LEVEL, ARCHIVE_URL: undefined, ARCHIVE_REQUEST_INTERVAL_MS: undefined },
    createPlaceSearch: createPostgresPlaceSearch,
  });
  startLoadingBundledTowns(devServer.server, devServer.database);
  return devServer;
}

/** Serves the dev API until the process is interrupted, prints what to try, and returns the API's URL. */
export async function runDevApi(listenHost: string, publicHost = listenHost): Promise<string> {
  const { values } = parseArgs({ options: { live: { type: 'boolean', default: false } } });
  const { server } = await (values.live ? createLiveServer() : createDemoServer());
  await server.listen({ host: listenHost, port: Number(PORT) });
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });

  const apiUrl = `http://${publicHost}:${new URL(server.listeningOrigin).port}`;
  console.log(
    `\nThe API is running at ${apiUrl}\n${values.live ? LIVE_INSTRUCTIONS : DEMO_INSTRUCTIONS}\n`,
  );
  return apiUrl;
}
