import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';

export function registerSessionRoutes(_server: FastifyInstance, _context: ServerContext): void {}
