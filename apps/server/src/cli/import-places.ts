import { parseArgs } from 'node:util';
import { readDatabaseUrl } from '../config.ts';
import { createDatabase } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { readCsvPlaces } from '../features/places/csv-places.ts';
import { fetchOverpassPlaces } from '../features/places/overpass-places.ts';
import { importPlaces } from '../features/places/place-data-sets.ts';
import { analyzePlaces } from '../features/places/place-repository.ts';
import type { PlaceRecord } from '../features/places/place-terms.ts';
import { runCommand } from './run-command.ts';

const USAGE = `Usage: npm run import:places -- FILE...
       npm run import:places -- --country CODE [--overpass-url URL]
FILE is a CSV file of towns or venues; docs/sessions.md lists the columns.
--country fetches a country's pubs and settlements from OpenStreetMap.`;

const DEFAULT_OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

function reportSource(source: string, places: PlaceRecord[]): void {
  const townCount = places.filter(({ kind }) => kind === 'town').length;
  console.log(`Read ${source}: towns=${townCount}, venues=${places.length - townCount}`);
}

async function readSources(
  files: string[],
  countryCodes: string[],
  overpassUrl: string,
): Promise<PlaceRecord[]> {
  const placesBySource = new Map<string, PlaceRecord[]>();
  for (const file of files) placesBySource.set(file, await readCsvPlaces(file));
  for (const countryCode of countryCodes) {
    console.log(`Fetching ${countryCode} from Overpass, which can take several minutes`);
    placesBySource.set(countryCode, await fetchOverpassPlaces(overpassUrl, countryCode));
  }
  for (const [source, places] of placesBySource) reportSource(source, places);
  return [...placesBySource.values()].flat();
}

await runCommand(async () => {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      country: { type: 'string', multiple: true, default: [] },
      'overpass-url': { type: 'string', default: DEFAULT_OVERPASS_URL },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (files.length === 0 && values.country.length === 0) throw new Error(USAGE);
  const database = createDatabase(readDatabaseUrl(process.env));
  await migrateDatabase(database);

  const countryCodes = values.country.map((countryCode) => countryCode.toUpperCase());
  const places = await readSources(files, countryCodes, values['overpass-url']);
  const placeCount = await importPlaces(database, places);
  if (placeCount < places.length) {
    console.warn(
      `Warning: Skipped places whose id a later row or file repeats: skippedPlaces=${places.length - placeCount}`,
    );
  }
  await analyzePlaces(database);
  await database.destroy();
  console.log(`Import finished: places=${placeCount}`);
});
