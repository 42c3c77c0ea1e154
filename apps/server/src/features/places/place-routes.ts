import {
  listTimeZonesEndpoint,
  proposeTimeZoneEndpoint,
  searchPlacesEndpoint,
} from '@tune-tracker/core/api/places.ts';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { ServerContext } from '../../server-context.ts';
import { findTimeZone } from './time-zones.ts';

export function registerPlaceRoutes(server: FastifyInstance, { placeSearch }: ServerContext): void {
  const timezones = Intl.supportedValuesOf('timeZone');

  registerEndpoint(server, searchPlacesEndpoint, async ({ query: { query, lat, lng, kind } }) => ({
    places: await placeSearch.search(query, lat, lng, kind),
  }));

  registerEndpoint(server, proposeTimeZoneEndpoint, ({ query }) =>
    Promise.resolve({ timezone: findTimeZone(query) }),
  );

  registerEndpoint(server, listTimeZonesEndpoint, () => Promise.resolve({ timezones }));
}
