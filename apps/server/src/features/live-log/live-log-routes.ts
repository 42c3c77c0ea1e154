import { postMutationEndpoint } from '@tune-tracker/core/api/live-log-mutations.ts';
import {
  getNightEndpoint,
  getOpenNightEndpoint,
  listNightsEndpoint,
} from '@tune-tracker/core/api/nights.ts';
import type { FastifyInstance } from 'fastify';
import { runTransactionAsUser } from '../../database/transactions.ts';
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
  const { database, clock } = context;

  registerEndpoint(server, postMutationEndpoint, ({ userId, body }) =>
    processMutation(database, { userId, mutation: body, now: clock.getNow() }),
  );

  registerEndpoint(server, getNightEndpoint, ({ userId, params }) =>
    runTransactionAsUser(database, userId, async (transaction) => {
      const { night } = await getNightSnapshot(transaction, params.nightId, clock.getNow());
      return night;
    }),
  );

  registerEndpoint(server, getOpenNightEndpoint, ({ userId, params }) =>
    runTransactionAsUser(database, userId, async (transaction) => {
      const nightId = await findOpenNightId(transaction, params.sessionId, clock.getNow());
      if (nightId === undefined) return { night: null, participantCount: 0 };
      return getNightSnapshot(transaction, nightId, clock.getNow());
    }),
  );

  registerEndpoint(server, listNightsEndpoint, ({ userId, params, query }) =>
    runTransactionAsUser(database, userId, (transaction) =>
      listNights(transaction, { ...params, ...query, now: clock.getNow() }),
    ),
  );

  await registerSocketRoute(server, context);
}
