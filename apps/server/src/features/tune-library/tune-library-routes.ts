import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';

export function registerTuneLibraryRoutes(
  _server: FastifyInstance,
  _context: ServerContext,
): void {}
