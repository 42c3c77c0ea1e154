import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import type { FastifyBaseLogger } from 'fastify';
import { Piscina } from 'piscina';

/** About two seconds of work. A longer wait would outlast the app's next attempt. */
export const MAX_PENDING_MATCH_COUNT = 32;
/** Pause after each rebuild, so that a burst of catalogue changes or failures causes few. */
const REFRESH_INTERVAL_MS = 1_000;

type ErrorLogger = Pick<FastifyBaseLogger, 'error'>;

/** Runs the matcher and holds its index in a worker thread, away from the event loop. */
export class MatcherService {
  private readonly pool = new Piscina<string | TuneFeatures, MatchCandidate[] | null | undefined>({
    filename: new URL('./matcher-worker.ts', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    // A match can run while a rebuild waits for the database, which needs the worker's event loop.
    concurrentTasksPerWorker: 2,
    atomics: 'disabled',
  });
  private readonly databaseUrl: string;
  private readonly logger: ErrorLogger;
  private readonly firstBuild = Promise.withResolvers<undefined>();
  private pendingMatchCount = 0;
  private isIndexStale = false;
  private isRefreshing = false;
  private isClosed = false;

  constructor(databaseUrl: string, logger: ErrorLogger) {
    this.databaseUrl = databaseUrl;
    this.logger = logger;
    this.pool.on('error', (error) => logger.error({ err: error }, 'Matcher worker failed'));
    this.invalidateIndex();
  }

  /** Schedules a rebuild of the index. */
  invalidateIndex(): void {
    this.isIndexStale = true;
    if (!this.isRefreshing) void this.refreshWhileStale();
  }

  /** @throws ApiError OVERLOADED when too many matches are pending, or no index could be built. */
  async matchFeatures(features: TuneFeatures): Promise<MatchCandidate[]> {
    if (this.pendingMatchCount >= MAX_PENDING_MATCH_COUNT) {
      throw new ApiError(
        'OVERLOADED',
        `Too many pending matches: limit=${MAX_PENDING_MATCH_COUNT}`,
      );
    }
    this.pendingMatchCount++;
    try {
      await this.firstBuild.promise;
      const candidates = await this.pool.run(features, { name: 'matchFeatures' });
      if (candidates) return candidates;
      // The pool replaces a crashed worker with one that has no index.
      this.invalidateIndex();
      throw new ApiError('OVERLOADED', 'Tune index is not built yet');
    } finally {
      this.pendingMatchCount--;
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.pool.destroy();
  }

  private async refreshWhileStale(): Promise<void> {
    this.isRefreshing = true;
    while (this.isIndexStale && !this.isClosed) {
      await this.refreshIndex();
      this.firstBuild.resolve(undefined);
      await setTimeout(REFRESH_INTERVAL_MS, undefined, { ref: false });
    }
    this.isRefreshing = false;
  }

  private async refreshIndex(): Promise<void> {
    this.isIndexStale = false;
    try {
      await this.pool.run(this.databaseUrl, { name: 'refreshIndex' });
    } catch (error) {
      this.isIndexStale = true;
      if (!this.isClosed) this.logger.error({ err: error }, 'Tune index rebuild failed');
    }
  }
}
