import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection.ts';
import { analyzePlaces, savePlaces } from './place-repository.ts';
import type { PlaceRecord } from './place-terms.ts';

/** Building one batch's query blocks the event loop for about 10 ms. */
const BATCH_SIZE = 500;

type Places = Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>;

interface PlaceDataSet {
  name: string;
  readPlaces: () => Places;
}

async function* splitIntoBatches(places: Places): AsyncGenerator<PlaceRecord[]> {
  const batch: PlaceRecord[] = [];
  for await (const place of places) {
    batch.push(place);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** Saves all of `places` or none. Of several with one id, the last is kept. Returns the count saved. */
export async function importPlaces(database: Database, places: PlaceRecord[]): Promise<number> {
  const placeById = new Map(places.map((place) => [place.id, place]));
  await database.transaction().execute(async (transaction) => {
    // Two concurrent imports can hold the same id.
    await sql`select pg_advisory_xact_lock(hashtext('import_places'))`.execute(transaction);
    for await (const batch of splitIntoBatches(placeById.values())) {
      await savePlaces(transaction, batch);
    }
  });
  return placeById.size;
}

/** Returns false if the data set is loaded, or another process is loading it. */
async function claimDataSet(transaction: DatabaseTransaction, name: string): Promise<boolean> {
  const { rows } = await sql`
    insert into loaded_place_data_sets (name)
    select ${name}::text where pg_try_advisory_xact_lock(hashtext(${name}))
    on conflict do nothing
    returning name
  `.execute(transaction);
  return rows.length > 0;
}

/**
 * Loads `dataSet` once per database. Each batch commits separately and is searchable at once. The
 * claim commits last, so the next call repeats an interrupted load.
 */
export async function loadDataSetOnce(
  database: Database,
  dataSet: PlaceDataSet,
  signal?: AbortSignal,
): Promise<void> {
  await database.transaction().execute(async (claimTransaction) => {
    if (!(await claimDataSet(claimTransaction, dataSet.name))) return;
    for await (const batch of splitIntoBatches(dataSet.readPlaces())) {
      signal?.throwIfAborted();
      await importPlaces(database, batch);
    }
    await analyzePlaces(database);
  });
}
