import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
} from '@tune-tracker/core/api/accounts.ts';
import type { FastifyInstance } from 'fastify';
import { sendNotification } from '../../database/notifications.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { deleteUser, getOwnUser, updateUser } from './account-repository.ts';

export function registerAccountRoutes(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, getAccountEndpoint, ({ userId }) =>
    runTransactionAsUser(database, userId, getOwnUser),
  );

  registerEndpoint(server, updateAccountEndpoint, ({ userId, body }) =>
    runTransactionAsUser(database, userId, async (transaction) => {
      await updateUser(transaction, userId, body);
      return getOwnUser(transaction);
    }),
  );

  registerEndpoint(server, deleteAccountEndpoint, ({ userId }) =>
    runTransactionAsUser(database, userId, async (transaction) => {
      await deleteUser(transaction, userId);
      await sendNotification(transaction, 'auth_token_revoked', userId);
      return {};
    }),
  );
}
