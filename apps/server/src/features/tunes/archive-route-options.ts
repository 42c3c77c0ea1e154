import type { RouteShorthandOptions } from 'fastify';

/** For a route that calls the archive: per IP address, since all users share its request rate. */
export const ARCHIVE_ROUTE_OPTIONS: RouteShorthandOptions = {
  config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
};
