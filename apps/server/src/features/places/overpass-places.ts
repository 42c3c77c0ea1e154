import { PLACE_NAME_MAX_LENGTH } from '@tune-tracker/core/api/places.ts';
import { z } from 'zod';
import { formatAddress, getCountryName } from './place-address.ts';
import type { PlaceRecord } from './place-terms.ts';

const QUERY_TIMEOUT_SECONDS = 240;
const REQUEST_TIMEOUT_MS = 600_000;

const pointSchema = z.object({ lat: z.number(), lon: z.number() });
const commonShape = { id: z.int(), tags: z.object({ name: z.string() }).catchall(z.string()) };

const elementSchema = z.union([
  pointSchema.extend({ type: z.literal('node'), ...commonShape }),
  z.object({ type: z.enum(['way', 'relation']), center: pointSchema, ...commonShape }),
]);
type OverpassElement = z.infer<typeof elementSchema>;

const responseSchema = z.object({
  elements: z.array(elementSchema),
  /** Overpass reports a timeout here, with status 200 and partial `elements`. */
  remark: z.string().optional(),
});

/** The tag is free text, such as "approx. 300". */
const populationSchema = z.coerce.number().pipe(z.int32().nonnegative()).nullable().catch(null);

function buildOverpassQuery(countryCode: string): string {
  return `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}];
area["ISO3166-1"="${countryCode}"][admin_level=2]->.country;
(
  nwr[amenity=pub][name](area.country);
  node[place~"^(city|town|village|hamlet)$"][name](area.country);
);
out center;`;
}

function convertElementToPlace(element: OverpassElement, countryCode: string): PlaceRecord {
  const { tags } = element;
  const { lat, lon } = element.type === 'node' ? element : element.center;
  const isVenue = tags.amenity === 'pub';
  const street = [tags['addr:housenumber'], tags['addr:street']].filter(Boolean).join(' ');
  return {
    id: `osm:${element.type}/${element.id}`,
    kind: isVenue ? 'venue' : 'town',
    name: (tags['name:en'] ?? tags.name).slice(0, PLACE_NAME_MAX_LENGTH),
    irishName: tags['name:ga'] ?? null,
    alternateNames: [tags.name, ...(tags.alt_name?.split(';') ?? [])],
    address: isVenue
      ? formatAddress([street, tags['addr:city']])
      : formatAddress([tags['is_in:county'], getCountryName(countryCode)]),
    latitude: lat,
    longitude: lon,
    population: populationSchema.parse(tags.population),
  };
}

async function fetchElements(overpassUrl: string, query: string): Promise<OverpassElement[]> {
  const response = await fetch(overpassUrl, {
    method: 'POST',
    headers: { 'user-agent': 'IrishTuneTracker (import:places)' },
    body: new URLSearchParams({ data: query }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Unexpected response: status=${response.status}`);

  const { elements, remark } = responseSchema.parse(await response.json());
  if (remark !== undefined) throw new Error(`Incomplete response: remark=${remark}`);
  if (elements.length === 0) throw new Error('The response has no elements');
  return elements;
}

/** Fetches a country's pubs and settlements. `countryCode` is upper-case ISO 3166-1 alpha-2. */
export async function fetchOverpassPlaces(
  overpassUrl: string,
  countryCode: string,
): Promise<PlaceRecord[]> {
  if (!/^[A-Z]{2}$/.test(countryCode)) {
    throw new Error(`Expected a two-letter country code, such as IE: country=${countryCode}`);
  }
  try {
    const elements = await fetchElements(overpassUrl, buildOverpassQuery(countryCode));
    return elements.map((element) => convertElementToPlace(element, countryCode));
  } catch (error) {
    throw new Error(`Could not fetch places: url=${overpassUrl}, country=${countryCode}`, {
      cause: error,
    });
  }
}
