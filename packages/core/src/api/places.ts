import { z } from 'zod';
import { createTextSchema } from './common.ts';
import { defineEndpoint } from './endpoint.ts';

export const PLACE_QUERY_MAX_LENGTH = 100;
export const PLACE_ID_MAX_LENGTH = 100;
export const PLACE_NAME_MAX_LENGTH = 120;
export const ADDRESS_MAX_LENGTH = 200;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** z.coerce would read an empty parameter as 0. */
function parseDegrees(value: number | string): number {
  return String(value).trim() === '' ? NaN : Number(value);
}

export const positionQuerySchema = z.object({
  lat: z.preprocess(parseDegrees, positionSchema.shape.lat),
  lng: z.preprocess(parseDegrees, positionSchema.shape.lng),
});

const placeKindSchema = z.enum(['town', 'venue']);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = z.object({
  id: z.string(),
  kind: placeKindSchema,
  name: z.string(),
  irishName: z.string().nullable(),
  /** A venue's street and town, or a town's region and country. */
  address: z.string().nullable(),
  latitude: z.number(),
  longitude: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchPlacesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/places',
  summary: 'Search towns and venues, ranked by name match and by distance from lat and lng',
  access: 'public',
  query: positionQuerySchema.partial().extend({
    query: createTextSchema(PLACE_QUERY_MAX_LENGTH),
    kind: placeKindSchema.optional(),
  }),
  response: z.object({ places: z.array(placeSchema) }),
});

export const proposeTimeZoneEndpoint = defineEndpoint({
  method: 'GET',
  path: '/time-zones/proposal',
  summary: 'Get the IANA time zone of a position',
  access: 'signedIn',
  query: positionQuerySchema,
  response: z.object({ timezone: z.string() }),
});

export const listTimeZonesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/time-zones',
  summary: 'List the IANA time zones',
  access: 'public',
  response: z.object({ timezones: z.array(z.string()) }),
});
