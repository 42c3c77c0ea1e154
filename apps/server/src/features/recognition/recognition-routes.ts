import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';

export function registerRecognitionRoutes(
  _server: FastifyInstance,
  _context: ServerContext,
): void {}
