import { createNameSchema, createTextSchema } from '@tune-tracker/core/api/common.ts';
import {
  ADDRESS_MAX_LENGTH,
  PLACE_ID_MAX_LENGTH,
  PLACE_NAME_MAX_LENGTH,
  positionSchema,
} from '@tune-tracker/core/api/places.ts';
import { z } from 'zod';
import { readCsvRows } from '../catalog-import/csv-rows.ts';
import { formatAddress, getCountryName } from './place-address.ts';
import type { PlaceRecord } from './place-terms.ts';

const nameSchema = createNameSchema(PLACE_NAME_MAX_LENGTH).normalize();
const addressPartSchema = createNameSchema(ADDRESS_MAX_LENGTH).normalize().optional();

/** Degrees have no thousands separator, so a comma is a decimal comma. */
const degreesSchema = z
  .string()
  .regex(/^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i, 'Expected decimal degrees, such as -9.378')
  .transform((text) => Number(text.replace(',', '.')));

const rowSchema = z.object({
  id: createTextSchema(PLACE_ID_MAX_LENGTH).min(1),
  name: nameSchema.min(1),
  latitude: degreesSchema.pipe(positionSchema.shape.lat),
  longitude: degreesSchema.pipe(positionSchema.shape.lng),
  irish_name: nameSchema.default(''),
  alternate_names: z.string().default(''),
  address: addressPartSchema,
  town: addressPartSchema,
  region: addressPartSchema,
  country: z
    .string()
    .regex(/^([a-z]{2})?$/i, 'Expected a two-letter code, such as IE')
    .default(''),
  population: z
    .string()
    .regex(/^(\d{1,9}(\.0)?)?$/, 'Expected a whole number without separators')
    .default(''),
});

function convertRowToPlace(row: z.infer<typeof rowSchema>): PlaceRecord {
  const isVenue = row.address !== undefined || row.town !== undefined;
  return {
    id: row.id,
    kind: isVenue ? 'venue' : 'town',
    name: row.name,
    irishName: row.irish_name || null,
    alternateNames: row.alternate_names.split('|').filter(Boolean),
    address: isVenue
      ? formatAddress([row.address, row.town])
      : formatAddress([row.region, row.country && getCountryName(row.country)]),
    latitude: row.latitude,
    longitude: row.longitude,
    population: row.population ? Number(row.population) : null,
  };
}

/** A file with an `address` or `town` column holds venues; any other holds towns. */
export function readCsvPlaces(source: string): Promise<PlaceRecord[]> {
  return Array.fromAsync(readCsvRows(source, rowSchema), convertRowToPlace);
}
