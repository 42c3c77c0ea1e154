import { MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import type { FastifyInstance } from 'fastify';
import pRetry from 'p-retry';
import type { Database } from '../../database/connection.ts';
import { loadDataSetOnce } from './place-data-sets.ts';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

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

/** Runs loadBundledTowns in the background, with retries. Call it before `server.listen`. */
export function startLoadingBundledTowns(server: FastifyInstance, database: Database): void {
  const controller = new AbortController();
  const { signal } = controller;
  const loading = pRetry(() => loadBundledTowns(database, signal), {
    signal,
    retries: Infinity,
    maxTimeout: MAX_RETRY_DELAY_MS,
    onFailedAttempt: ({ error }) =>
      server.log.error({ err: error }, 'Could not load the bundled towns'),
  }).catch(() => {
    // The server is closing, or onFailedAttempt has logged the error.
  });
  server.addHook('onClose', async () => {
    controller.abort();
    await loading;
  });
}
