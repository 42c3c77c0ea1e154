import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../server-context.ts';

export async function registerSyncTunebookJob(
  _server: FastifyInstance,
  _context: ServerContext,
): Promise<void> {}
