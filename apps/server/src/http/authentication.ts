import type { Endpoint } from '@tune-tracker/core/api/endpoint.ts';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { verifyAuthToken } from '../features/auth/auth-token-repository.ts';
import type { ServerDependencies } from '../server-context.ts';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string | null;
  }
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
}

export function getAuthToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Sets `request.userId` from the authToken, and enforces each route's `access`. */
export function registerAuthentication(
  server: FastifyInstance,
  { database, clock }: ServerDependencies,
): void {
  server.decorateRequest('userId', null);
  // preParsing follows the rate limit's onRequest hook, so a refused request costs no query.
  server.addHook('preParsing', async (request) => {
    const { access = 'public' } = request.routeOptions.config;
    const authToken = getAuthToken(request);
    if (access === 'public' || (access === 'personalized' && authToken === undefined)) return;
    if (authToken === undefined) throw new ApiError('UNAUTHENTICATED', 'Missing authToken');

    const storedToken = await verifyAuthToken(database, authToken, clock.getNow());
    if (storedToken === undefined) {
      throw new ApiError('UNAUTHENTICATED', 'Revoked or expired authToken');
    }
    if (storedToken.userId === null) {
      throw new ApiError('ACCOUNT_DELETED', 'authToken belongs to a deleted user');
    }
    request.userId = storedToken.userId;
  });
}
