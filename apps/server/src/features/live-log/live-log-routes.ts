import { postMutationEndpoint } from '@tune-tracker/core/api/live-log-mutations.ts';
import {
  getNightEndpoint,
  getOpenNightEndpoint,
  listNightsEndpoint,
} from '@tune-tracker/core/api/nights.ts';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { processMutation } from './mutation-service.ts';
import { findOpenNightId, listNights } from './night-repository.ts';
import { getNightSnapshot } from './snapshot-repository.ts';
import { registerSocketRoute } from './socket-route.ts';

export async function registerLiveLogRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { database, reader, clock } = context;

  registerEndpoint(server, postMutationEndpoint, ({ userId, body }) =>
    processMutation(database, { userId, mutation: body, now: clock.getNow() }),
  );

  registerEndpoint(server, getNightEndpoint, ({ params }) =>
    reader.readAsGuest(async (connection) => {
      const { night } = await getNightSnapshot(connection, params.nightId, clock.getNow());
      return night;
    }),
  );

  registerEndpoint(server, getOpenNightEndpoint, ({ params }) =>
    reader.readAsGuest(async (connection) => {
      const nightId = await findOpenNightId(connection, params.sessionId, clock.getNow());
      if (nightId === undefined) return { night: null, participantCount: 0 };
      return getNightSnapshot(connection, nightId, clock.getNow());
    }),
  );

  registerEndpoint(server, listNightsEndpoint, ({ params, query }) =>
    reader.readAsGuest((connection) =>
      listNights(connection, { ...params, ...query, now: clock.getNow() }),
    ),
  );

  await registerSocketRoute(server, context);
}
