import { listOwnEntriesEndpoint, listOwnSettingsEndpoint } from '@tune-tracker/core/api/export.ts';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { listOwnEntries, listOwnSettings } from './export-repository.ts';

export function registerExportRoutes(server: FastifyInstance, { reader }: ServerContext): void {
  registerEndpoint(server, listOwnEntriesEndpoint, ({ userId, query }) =>
    reader.readAsUser(userId, (connection) => listOwnEntries(connection, userId, query.cursor)),
  );

  registerEndpoint(server, listOwnSettingsEndpoint, ({ userId, query }) =>
    reader.readAsUser(userId, (connection) => listOwnSettings(connection, userId, query.cursor)),
  );
}
