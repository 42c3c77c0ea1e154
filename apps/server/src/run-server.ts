import closeWithGrace from 'close-with-grace';
import { systemClock } from './adapters/clock.ts';
import { createSmtpMailer } from './adapters/mailer.ts';
import { createSentryMonitoring } from './adapters/monitoring.ts';
import { createTuneArchiveClient } from './adapters/tune-archive/tune-archive-client.ts';
import { buildServer } from './build-server.ts';
import type { Config } from './config.ts';
import { createDatabase } from './database/connection.ts';
import { createDatabaseReader } from './database/reader.ts';
import { startLoadingBundledTowns } from './features/places/bundled-towns.ts';
import { createPostgresPlaceSearch } from './features/places/postgres-place-search.ts';
import type { MatcherService } from './features/recognition/matcher-service.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Builds the server around the real adapters, and serves until a signal ends the process. */
export async function runServer(config: Config, matcher: MatcherService): Promise<void> {
  const monitoring = createSentryMonitoring(config.SENTRY_DSN);
  const database = createDatabase(config.DATABASE_URL, { queryTimeoutMs: config.QUERY_TIMEOUT_MS });
  const reader = createDatabaseReader(config.DATABASE_URL, config.QUERY_TIMEOUT_MS);
  const server = await buildServer({
    config,
    database,
    reader,
    matcher,
    monitoring,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    placeSearch: createPostgresPlaceSearch(reader),
    tuneArchive: createTuneArchiveClient(config, database),
    logStream: process.stdout,
  });
  startLoadingBundledTowns(server, database);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'Shutting down after an uncaught error');
    else server.log.info({ signal }, 'Shutting down');
    await server.close();
  });
  await server.listen({ host: config.HOST, port: config.PORT });
}
