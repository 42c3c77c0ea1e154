import {
  getSyncStateEndpoint,
  previewTunebookEndpoint,
  startSyncEndpoint,
  stopSyncEndpoint,
} from '@tune-tracker/core/api/tunebook-sync.ts';
import type { FastifyInstance } from 'fastify';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { ARCHIVE_ROUTE_OPTIONS } from '../tunes/archive-route-options.ts';
import { startSync } from './start-sync.ts';
import { deleteSync, getSyncState } from './sync-repository.ts';

export function registerTunebookSyncRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, reader, monitoring, tuneArchive } = context;

  registerEndpoint(
    server,
    previewTunebookEndpoint,
    async ({ query: { memberId } }) => {
      const page = await tuneArchive.fetchTunebookPage(memberId, 1, { priority: 'interactive' });
      return { memberId, ...page };
    },
    ARCHIVE_ROUTE_OPTIONS,
  );

  registerEndpoint(
    server,
    startSyncEndpoint,
    ({ userId, body }) =>
      monitoring.traceOperation('sync-tunebook.start', () =>
        startSync(context, { userId, ...body }),
      ),
    ARCHIVE_ROUTE_OPTIONS,
  );

  registerEndpoint(server, getSyncStateEndpoint, ({ userId }) =>
    reader.readAsUser(userId, (connection) => getSyncState(connection, userId)),
  );

  registerEndpoint(server, stopSyncEndpoint, async ({ userId }) => {
    await runTransactionAsUser(database, userId, (transaction) => deleteSync(transaction, userId));
    return {};
  });
}
