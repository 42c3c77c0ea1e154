import { randomUUID } from 'node:crypto';

/** Returns a PlaceRecord: by default, a venue in Doolin. */
export function buildPlace(overrides = {}) {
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
