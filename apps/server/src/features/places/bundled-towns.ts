import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/connection.ts';
import { loadDataSetOnce } from './place-data-sets.ts';

const BUNDLED_TOWNS = {
  // A new name makes every database load the towns again, as after an upgrade of the package.
  name: 'geonames-cities500-2023-03',
  async *readPlaces() {
    // Imported on demand: its region tables are needed once per database, not at every start.
    const { readGeoNamesTowns } = await import('./geonames-towns.ts');
    yield* readGeoNamesTowns();
  },
};

/** Takes about half a minute the first time, and returns at once after that. */
export function loadBundledTowns(database: Database, signal?: AbortSignal): Promise<void> {
  return loadDataSetOnce(database, BUNDLED_TOWNS, signal);
}

/** Runs loadBundledTowns in the background until `server` closes. Call it before `server.listen`. */
export function startLoadingBundledTowns(server: FastifyInstance, database: Database): void {
  const controller = new AbortController();
  const loading = loadBundledTowns(database, controller.signal).catch((error: unknown) => {
    if (controller.signal.aborted) return;
    server.log.error({ err: error }, 'Could not load the bundled towns; the next start retries');
  });
  server.addHook('onClose', async () => {
    controller.abort();
    await loading;
  });
}
