import type { FastifyLoggerOptions } from 'fastify';

/**
 * Fastify's defaults log the URL, with its search text and coordinates, and every property of an
 * error, such as the row values in PostgreSQL's `detail`.
 */
export const logSerializers: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};
