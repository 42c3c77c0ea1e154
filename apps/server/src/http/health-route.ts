import { getHealthEndpoint } from '@tune-tracker/core/api/health.ts';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../server-context.ts';
import { registerEndpoint } from './register-endpoint.ts';

export function registerHealthRoute(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, getHealthEndpoint, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' as const };
  });
}
