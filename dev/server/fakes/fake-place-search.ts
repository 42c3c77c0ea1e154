import type { Place } from '@tune-tracker/core/api/places.ts';
import { computeDistanceKm, getPlacePosition } from '@tune-tracker/core/geography/position.ts';
import type { PlaceSearch } from '@tune-tracker/server/features/places/place-search.ts';
import {
  buildQueryTerm,
  listPlaceTerms,
} from '@tune-tracker/server/features/places/place-terms.ts';
import { DEMO_SESSIONS } from '../demo/demo-sessions.ts';

const CLARE = 'County Clare, Ireland';

const TOWNS = [
  { name: 'Doolin', irishName: 'Dúlainn', address: CLARE, lat: 53.016, lng: -9.378 },
  { name: 'Lisdoonvarna', irishName: 'Lios Dúin Bhearna', address: CLARE, lat: 53.03, lng: -9.29 },
  { name: 'Kilfenora', irishName: 'Cill Fhionnúrach', address: CLARE, lat: 52.99, lng: -9.22 },
  { name: 'Miltown Malbay', irishName: 'Sráid na Cathrach', address: CLARE, lat: 52.86, lng: -9.4 },
  { name: 'Ennistymon', irishName: 'Inis Díomáin', address: CLARE, lat: 52.94, lng: -9.29 },
  { name: 'Liscannor', irishName: 'Lios Ceannúir', address: CLARE, lat: 52.94, lng: -9.39 },
  { name: 'Ennis', irishName: 'Inis', address: CLARE, lat: 52.84, lng: -8.99 },
  { name: 'Galway', irishName: 'Gaillimh', address: 'Ireland', lat: 53.27, lng: -9.05 },
  { name: 'Dublin', irishName: 'Baile Átha Cliath', address: 'Ireland', lat: 53.35, lng: -6.26 },
  { name: 'Sligo', irishName: 'Sligeach', address: 'Ireland', lat: 54.27, lng: -8.47 },
  { name: 'Boston', irishName: 'Bostún', address: 'United States', lat: 42.36, lng: -71.06 },
];

const DEMO_VENUE_BY_NAME = new Map(
  Object.values(DEMO_SESSIONS).map(({ venueName: name, address, lat, lng }) => [
    name,
    { name, address, lat, lng },
  ]),
);

/** Invented, like the demo sessions' venues. */
const VENUES = [
  { name: 'The Piper’s Rest', address: 'Fisher Street, Doolin', lat: 53.0119, lng: -9.3851 },
  { name: 'O’Dea’s Corner House', address: 'Abbey Street, Ennis', lat: 52.8452, lng: -8.9826 },
  { name: 'An Fheadóg Mhór', address: 'Quay Lane, Galway', lat: 53.2702, lng: -9.0541 },
  ...DEMO_VENUE_BY_NAME.values(),
];

interface FixedPlace {
  name: string;
  irishName?: string;
  address: string;
  lat: number;
  lng: number;
}

function buildPlace(kind: Place['kind'], fixedPlace: FixedPlace): Place {
  const { name, irishName = null, address, lat, lng } = fixedPlace;
  return { id: `fake:${name}`, kind, name, irishName, address, latitude: lat, longitude: lng };
}

const PLACES = [
  ...TOWNS.map((town) => buildPlace('town', town)),
  ...VENUES.map((venue) => buildPlace('venue', venue)),
];

function matchesQuery(place: Place, query: string): boolean {
  const queryTerm = buildQueryTerm(query);
  const terms = listPlaceTerms({ ...place, alternateNames: [], population: null });
  return queryTerm !== '' && terms.some(({ term }) => term.startsWith(queryTerm));
}

/** Returns the matching fixed places, nearest first. */
export const fakePlaceSearch: PlaceSearch = {
  search(query, lat = 0, lng = 0, kind) {
    const getDistanceKm = (place: Place) =>
      computeDistanceKm({ lat, lng }, getPlacePosition(place));
    const places = PLACES.filter(
      (place) => (kind === undefined || place.kind === kind) && matchesQuery(place, query),
    );
    return Promise.resolve(
      places.sort((first, second) => getDistanceKm(first) - getDistanceKm(second)),
    );
  },
};
