import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../server-context.ts';

export async function registerCloseStaleNightsJob(
  _server: FastifyInstance,
  _context: ServerContext,
): Promise<void> {}
