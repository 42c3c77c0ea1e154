import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@tune-tracker/core/api/common.ts';
import { systemClock } from '@tune-tracker/server/adapters/clock.ts';
import { createTuneArchiveClient } from '@tune-tracker/server/adapters/tune-archive/tune-archive-client.ts';
import { buildServer } from '@tune-tracker/server/build-server.ts';
import { readConfig, type Config } from '@tune-tracker/server/config.ts';
import { createDatabase, type Database } from '@tune-tracker/server/database/connection.ts';
import { migrateDatabase } from '@tune-tracker/server/database/migrate.ts';
import { createDatabaseReader, type DatabaseReader } from '@tune-tracker/server/database/reader.ts';
import type { PlaceSearch } from '@tune-tracker/server/features/places/place-search.ts';
import { MatcherService } from '@tune-tracker/server/features/recognition/matcher-service.ts';
import type { ServerDependencies } from '@tune-tracker/server/server-context.ts';
import type { FastifyInstance } from 'fastify';
import { seedDemoCatalog } from './demo/seed-demo-catalog.ts';
import { seedDemoData } from './demo/seed-demo-data.ts';
import {
  startFakeArchiveServer,
  type FakeArchiveServer,
} from './fakes/archive/fake-archive-server.ts';
import { disabledMonitoring } from './fakes/disabled-monitoring.ts';
import { fakePlaceSearch } from './fakes/fake-place-search.ts';
import { consoleMailer } from './fakes/mailers.ts';

export interface DevServerOptions extends Partial<
  Pick<ServerDependencies, 'clock' | 'mailer' | 'monitoring' | 'logStream'>
> {
  databaseUrl: string;
  /** "catalog" is the demo tunes alone; "demo" adds players, sessions and nights. */
  seed: 'none' | 'catalog' | 'demo';
  environment?: Partial<Record<keyof Config, string | undefined>>;
  createPlaceSearch?: (reader: DatabaseReader) => PlaceSearch;
}

export interface DevServer {
  /** Not yet listening. Closing it closes `database` and `archive`. */
  server: FastifyInstance;
  database: Database;
  archive: FakeArchiveServer;
}

/** Migrates and seeds the database, and builds the real server around stand-ins. */
export async function createDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, seed, environment, createPlaceSearch, clock = systemClock } = options;
  const archive = await startFakeArchiveServer();
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'dev@example.com',
    AUTH_SECRET: 'a-secret-for-development-and-tests-only',
    OPERATOR_CONTACT: 'dev@example.com',
    // Tests cause errors on purpose.
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ARCHIVE_URL: archive.url,
    ARCHIVE_REQUEST_INTERVAL_MS: '0',
    ...environment,
  });

  const database = createDatabase(databaseUrl, { queryTimeoutMs: config.QUERY_TIMEOUT_MS });
  const reader = createDatabaseReader(databaseUrl, config.QUERY_TIMEOUT_MS);
  await migrateDatabase(database);
  if (seed === 'catalog') await seedDemoCatalog(database);
  if (seed === 'demo') await seedDemoData(database, clock.getNow());

  const server = await buildServer({
    config,
    database,
    reader,
    matcher: new MatcherService(databaseUrl),
    clock,
    mailer: options.mailer ?? consoleMailer,
    monitoring: options.monitoring ?? disabledMonitoring,
    logStream: options.logStream ?? process.stdout,
    placeSearch: createPlaceSearch?.(reader) ?? fakePlaceSearch,
    tuneArchive: createTuneArchiveClient(config, database),
  });
  // Only the browser preview is subject to CORS.
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
  });
  server.addHook('onClose', () => archive.close());
  return { server, database, archive };
}
