import {
  changeUserTunesEndpoint,
  listUserTunesEndpoint,
} from '@tune-tracker/core/api/user-tunes.ts';
import type { FastifyInstance } from 'fastify';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { changeUserTunes } from './change-user-tunes.ts';
import { listUserTunes } from './user-tune-repository.ts';

export function registerUserTuneRoutes(
  server: FastifyInstance,
  { database, reader, clock }: ServerContext,
): void {
  registerEndpoint(server, listUserTunesEndpoint, ({ userId }) =>
    reader.readAsUser(userId, async (connection) => ({
      tunes: await listUserTunes(connection, userId),
    })),
  );

  registerEndpoint(server, changeUserTunesEndpoint, ({ userId, body }) =>
    runTransactionAsUser(database, userId, (transaction) =>
      changeUserTunes(transaction, body.changes, { userId, now: clock.getNow() }),
    ),
  );
}
