import {
  requestSignInCodeEndpoint,
  signInEndpoint,
  signOutEndpoint,
} from '@tune-tracker/core/api/auth.ts';
import type { FastifyInstance } from 'fastify';
import { sendNotification } from '../../database/notifications.ts';
import { getAuthToken } from '../../http/authentication.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { deleteAuthToken } from './auth-token-repository.ts';
import { redeemSignInCode, sendSignInCode } from './sign-in-service.ts';

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, requestSignInCodeEndpoint, async ({ body, request }) => {
    await sendSignInCode(context, body, request.ip);
    return {};
  });

  registerEndpoint(server, signInEndpoint, ({ body, request }) =>
    redeemSignInCode(context, body, request.ip),
  );

  registerEndpoint(server, signOutEndpoint, async ({ userId, request }) => {
    const authToken = getAuthToken(request);
    if (authToken !== undefined) await deleteAuthToken(context.database, authToken);
    await sendNotification(context.database, 'auth_token_revoked', userId);
    return {};
  });
}
