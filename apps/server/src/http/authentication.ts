import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findUserIdByAuthToken } from '../features/auth/auth-token-repository.ts';
import type { ServerDependencies } from '../server-context.ts';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string | null;
  }
}

export function getAuthToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Sets `request.userId`. An invalid authToken counts as none, so public routes keep working. */
export function registerAuthentication(
  server: FastifyInstance,
  { database, clock }: ServerDependencies,
): void {
  server.decorateRequest('userId', null);
  // preParsing follows the rate limit's onRequest hook, so a refused request costs no query.
  server.addHook('preParsing', async (request) => {
    const authToken = getAuthToken(request);
    if (authToken === undefined) return;
    request.userId = await findUserIdByAuthToken(database, authToken, clock.getNow());
  });
}
