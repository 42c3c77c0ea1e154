import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@tune-tracker/core/api/common.ts';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { startNotificationListener } from './database/notifications.ts';
import { registerAccountRoutes } from './features/accounts/account-routes.ts';
import { registerAuthRoutes } from './features/auth/auth-routes.ts';
import { registerExportRoutes } from './features/export/export-routes.ts';
import { registerInsightRoutes } from './features/insights/insight-routes.ts';
import { registerLiveLogRoutes } from './features/live-log/live-log-routes.ts';
import { registerPlaceRoutes } from './features/places/place-routes.ts';
import { registerRecognitionRoutes } from './features/recognition/recognition-routes.ts';
import { registerSessionRoutes } from './features/sessions/session-routes.ts';
import { registerTuneLibraryRoutes } from './features/tune-library/tune-library-routes.ts';
import { registerTunebookSyncRoutes } from './features/tunebook-sync/tunebook-sync-routes.ts';
import { registerTuneRoutes } from './features/tunes/tune-routes.ts';
import { registerUserTuneRoutes } from './features/user-tunes/user-tune-routes.ts';
import { registerAuthentication } from './http/authentication.ts';
import { registerConnectionDraining } from './http/connection-draining.ts';
import { registerErrorHandling, sendError } from './http/error-handling.ts';
import { registerHealthRoute } from './http/health-route.ts';
import { registerOpenApi } from './http/openapi.ts';
import { logSerializers, RequestLogController } from './http/request-logging.ts';
import { compileResponseSerializer } from './http/response-serializer.ts';
import { registerCloseStaleNightsJob } from './jobs/close-stale-nights-job.ts';
import { registerDeleteExpiredRowsJob } from './jobs/delete-expired-rows-job.ts';
import { registerEraseFormerAuthorsJob } from './jobs/erase-former-authors-job.ts';
import { startJobQueue } from './jobs/job-queue.ts';
import { registerRefreshCatalogJob } from './jobs/refresh-catalog-job.ts';
import { registerSyncTunebookJob } from './jobs/sync-tunebook-job.ts';
import type { ServerContext, ServerDependencies } from './server-context.ts';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
/** Below this size, compression costs more time than it saves. */
const COMPRESSION_THRESHOLD_BYTES = 32 * 1024;
/** Up to this size, compression takes less time than handing it to the thread pool. */
const SYNCHRONOUS_COMPRESSION_MAX_BYTES = 64 * 1024;

type RegisterFeature = (server: FastifyInstance, context: ServerContext) => Promise<void> | void;

const FEATURES: RegisterFeature[] = [
  registerHealthRoute,
  registerAuthRoutes,
  registerAccountRoutes,
  registerExportRoutes,
  registerTuneRoutes,
  registerUserTuneRoutes,
  registerTuneLibraryRoutes,
  registerTunebookSyncRoutes,
  registerSessionRoutes,
  registerPlaceRoutes,
  registerLiveLogRoutes,
  registerInsightRoutes,
  registerRecognitionRoutes,
  registerCloseStaleNightsJob,
  registerDeleteExpiredRowsJob,
  registerEraseFormerAuthorsJob,
  registerRefreshCatalogJob,
  registerSyncTunebookJob,
];

async function createHttpServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, clock, logStream, monitoring } = dependencies;
  const server = Fastify({
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      serializers: logSerializers,
      // @fastify/websocket logs the URL, with its query string, of an upgrade on a plain route.
      redact: ['path'],
    },
    logController: new RequestLogController(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: (error, _request, reply) => sendError(reply, error),
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileResponseSerializer);
  server.addHook('onRequest', async (_request, reply) => {
    reply.header(SERVER_TIME_HEADER, clock.getNow().getTime());
    // A phone's HTTP cache would keep private responses after sign-out.
    reply.header('cache-control', 'no-store');
  });
  registerConnectionDraining(server);
  registerErrorHandling(server, monitoring);
  await server.register(rateLimit, { max: config.REQUESTS_PER_MINUTE, timeWindow: '1 minute' });
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    syncThreshold: SYNCHRONOUS_COMPRESSION_MAX_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await registerOpenApi(server);
  registerAuthentication(server, dependencies);
  return server;
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, database, reader, monitoring } = dependencies;
  const server = await createHttpServer(dependencies);
  const notifications = await startNotificationListener(config.DATABASE_URL, server.log);
  const jobQueue = await startJobQueue(config.DATABASE_URL, server.log);

  // onClose hooks run in reverse order, so this one follows those of the features.
  server.addHook('onClose', async () => {
    await jobQueue.stop();
    await notifications.close();
    await reader.close();
    await database.destroy();
    await monitoring.flushEvents();
  });

  for (const registerFeature of FEATURES) {
    await registerFeature(server, { ...dependencies, notifications, jobQueue });
  }
  return server;
}
