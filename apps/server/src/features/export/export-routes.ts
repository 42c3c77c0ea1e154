import { listOwnEntriesEndpoint, listOwnSettingsEndpoint } from '@tune-tracker/core/api/export.ts';
import type { FastifyInstance } from 'fastify';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { listOwnEntries, listOwnSettings } from './export-repository.ts';

export function registerExportRoutes(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, listOwnEntriesEndpoint, ({ userId, query }) =>
    runTransactionAsUser(database, userId, (transaction) =>
      listOwnEntries(transaction, userId, query.cursor),
    ),
  );

  registerEndpoint(server, listOwnSettingsEndpoint, ({ userId, query }) =>
    runTransactionAsUser(database, userId, (transaction) =>
      listOwnSettings(transaction, userId, query.cursor),
    ),
  );
}
