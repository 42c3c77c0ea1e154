import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { ApiError } from '@tune-tracker/core/api/errors.ts';
import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import { Piscina } from 'piscina';
import type * as matcherWorker from './matcher-worker.ts';

/** About two seconds of work. A longer wait would outlast the app's next attempt. */
export const MAX_PENDING_MATCH_COUNT = 32;
/** The pause after a rebuild leaves the worker to matches while the catalogue keeps changing. */
const MIN_REFRESH_PAUSE_MS = 1_000;
const REFRESH_PAUSE_MS_PER_SETTING = 0.25;
/** Longer than a full build, and shorter than the server's shutdown timeout. */
const CLOSE_TIMEOUT_MS = 10_000;

type WorkerTasks = typeof matcherWorker;

/**
 * Runs the matcher and holds its index in a worker thread, away from the event loop. It emits
 * "failure" when the worker crashes or a rebuild fails, and recovers from both.
 */
export class MatcherService extends EventEmitter<{ failure: [error: unknown] }> {
  private readonly pool = new Piscina({
    filename: new URL('./matcher-worker.ts', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    // A match can run while a rebuild waits for the database, which needs the worker's event loop.
    concurrentTasksPerWorker: 2,
    atomics: 'disabled',
    closeTimeout: CLOSE_TIMEOUT_MS,
    // The default lets the garbage of one rebuild take more memory than the index itself.
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
  private readonly databaseUrl: string;
  private readonly firstBuild = Promise.withResolvers<undefined>();
  private pendingMatchCount = 0;
  private isIndexStale = false;
  private isRefreshing = false;
  private closing: Promise<void> | undefined;

  constructor(databaseUrl: string) {
    super();
    this.databaseUrl = databaseUrl;
    this.pool.on('error', (error) => this.emit('failure', error));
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
      const candidates = await this.runTask('matchFeatures', features);
      if (candidates) return candidates;
      // The pool replaces a crashed worker with one that has no index.
      this.invalidateIndex();
      throw new ApiError('OVERLOADED', 'Tune index is not built yet');
    } finally {
      this.pendingMatchCount--;
    }
  }

  /**
   * Waits for the worker's tasks first. Terminating a worker while it loads its modules can abort
   * the whole process: https://github.com/nodejs/node/issues/63323
   */
  close(): Promise<void> {
    // A second pool.close() during the first would start a new worker.
    this.closing ??= this.pool.close();
    return this.closing;
  }

  private runTask<Name extends keyof WorkerTasks>(
    name: Name,
    input: Parameters<WorkerTasks[Name]>[0],
  ) {
    // Piscina's types do not relate a task's name to its result.
    return this.pool.run(input, { name }) as Promise<Awaited<ReturnType<WorkerTasks[Name]>>>;
  }

  private async refreshWhileStale(): Promise<void> {
    this.isRefreshing = true;
    while (this.isIndexStale && this.closing === undefined) {
      const settingCount = await this.refreshIndex();
      this.firstBuild.resolve(undefined);
      const pauseMs = Math.max(MIN_REFRESH_PAUSE_MS, REFRESH_PAUSE_MS_PER_SETTING * settingCount);
      await setTimeout(pauseMs, undefined, { ref: false });
    }
    this.isRefreshing = false;
  }

  /** Returns the number of settings indexed: 0 after a failure, which leaves the index stale. */
  private async refreshIndex(): Promise<number> {
    this.isIndexStale = false;
    try {
      return await this.runTask('refreshIndex', this.databaseUrl);
    } catch (error) {
      this.isIndexStale = true;
      if (this.closing === undefined) this.emit('failure', error);
      return 0;
    }
  }
}
