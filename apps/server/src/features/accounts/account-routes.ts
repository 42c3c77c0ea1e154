import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
} from '@tune-tracker/core/api/accounts.ts';
import type { FastifyInstance } from 'fastify';
import { sendNotification } from '../../database/notifications.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { ERASE_FORMER_AUTHORS_QUEUE } from '../../jobs/erase-former-authors-job.ts';
import type { ServerContext } from '../../server-context.ts';
import { deleteUser, getOwnUser, updateUser } from './account-repository.ts';

export function registerAccountRoutes(
  server: FastifyInstance,
  { database, reader, jobQueue }: ServerContext,
): void {
  registerEndpoint(server, getAccountEndpoint, ({ userId }) =>
    reader.readAsUser(userId, (connection) => getOwnUser(connection, userId)),
  );

  registerEndpoint(server, updateAccountEndpoint, ({ userId, body }) =>
    runTransactionAsUser(database, userId, async (transaction) => {
      await updateUser(transaction, userId, body);
      return getOwnUser(transaction, userId);
    }),
  );

  registerEndpoint(server, deleteAccountEndpoint, async ({ userId, request }) => {
    await runTransactionAsUser(
      database,
      userId,
      async (transaction) => {
        await deleteUser(transaction, userId);
        await sendNotification(transaction, 'auth_token_revoked', userId);
      },
      { deletesUser: true },
    );
    await jobQueue.send(ERASE_FORMER_AUTHORS_QUEUE).catch((error: unknown) => {
      request.log.warn({ err: error }, 'Could not enqueue the erasure; its daily run covers it');
    });
    return {};
  });
}
