import { randomUUID } from 'node:crypto';
import type { PlaceRecord } from '@tune-tracker/server/features/places/place-terms.ts';

/** By default, a venue in Doolin. */
export function buildPlace(overrides: Partial<PlaceRecord> = {}): PlaceRecord {
  return {
    id: `test:${randomUUID()}`,
    kind: 'venue',
    name: 'The Test Bar',
    irishName: null,
    alternateNames: [],
    address: null,
    latitude: 53.016,
    longitude: -9.378,
    population: null,
    ...overrides,
  };
}
