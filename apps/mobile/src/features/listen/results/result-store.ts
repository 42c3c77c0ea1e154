import {
  tuneFeaturesSchema,
  type TuneFeatures,
} from '@tune-tracker/core/recognition/tune-features.ts';
import { z } from 'zod';
import {
  readStoredValue,
  writeStoredValue,
  type KeyValueStorage,
  type StoredFormat,
} from '../../../storage/stored-value.ts';
import { isPendingResult, listenResultSchema, type ListenResult } from './listen-result.ts';

/** Applies to pending and finished results separately, so that a finished one never evicts a pending one. */
export const MAX_RESULT_COUNT = 20;

const RESULTS_FORMAT: StoredFormat<ListenResult[]> = {
  key: 'listen-results',
  version: 1,
  schema: z.array(listenResultSchema),
};

/** Features take up to 80 KB, so each pending result's have their own key. */
function getFeaturesFormat(resultId: string): StoredFormat<TuneFeatures> {
  return { key: `listen-features:${resultId}`, version: 1, schema: tuneFeaturesSchema };
}

function limitResults(results: ListenResult[]): ListenResult[] {
  const evictedResults = new Set([
    ...results.filter(isPendingResult).slice(MAX_RESULT_COUNT),
    ...results.filter((result) => !isPendingResult(result)).slice(MAX_RESULT_COUNT),
  ]);
  return results.filter((result) => !evictedResults.has(result));
}

function listPendingIds(results: ListenResult[]): string[] {
  return results.filter(isPendingResult).map(({ id }) => id);
}

/** The phone's recent Listen results, newest first, and the features of the pending ones. */
export class ListenResultStore {
  /** The results on screen, whose late match needs no toast. */
  readonly displayedIds = new Set<string>();
  private readonly storage: KeyValueStorage;
  private readonly onStorageError: (error: unknown) => void;
  private readonly listeners = new Set<() => void>();
  private results: ListenResult[] = [];
  private lastStorageTask = Promise.resolve();

  constructor(storage: KeyValueStorage, onStorageError: (error: unknown) => void) {
    this.storage = storage;
    this.onStorageError = onStorageError;
    this.enqueueStorageTask(async () => {
      const storedResults = await readStoredValue(storage, RESULTS_FORMAT);
      if (storedResults) this.publishResults([...this.results, ...storedResults]);
    });
  }

  getResults = (): ListenResult[] => this.results;

  /** Returns the function that unsubscribes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  addResult(result: ListenResult, features: TuneFeatures): void {
    if (isPendingResult(result)) {
      this.enqueueStorageTask(() =>
        writeStoredValue(this.storage, getFeaturesFormat(result.id), features),
      );
    }
    this.saveResults([result, ...this.results]);
  }

  updateResult(resultId: string, changes: Partial<ListenResult>): void {
    this.saveResults(
      this.results.map((result) => (result.id === resultId ? { ...result, ...changes } : result)),
    );
  }

  clearResults(): void {
    this.saveResults([]);
  }

  /** Returns null, and reports the cause, when the features were not stored or are unreadable. */
  async readFeatures(resultId: string): Promise<TuneFeatures | null> {
    await this.lastStorageTask;
    return readStoredValue(this.storage, getFeaturesFormat(resultId)).catch((error: unknown) => {
      this.onStorageError(error);
      return null;
    });
  }

  private saveResults(results: ListenResult[]): void {
    const previousPendingIds = listPendingIds(this.results);
    this.publishResults(limitResults(results));
    const pendingIds = new Set(listPendingIds(this.results));

    this.enqueueStorageTask(async () => {
      await writeStoredValue(this.storage, RESULTS_FORMAT, this.results);
      for (const resultId of previousPendingIds.filter((id) => !pendingIds.has(id))) {
        await this.storage.removeItem(getFeaturesFormat(resultId).key);
      }
    });
  }

  private publishResults(results: ListenResult[]): void {
    this.results = results;
    for (const listener of this.listeners) listener();
  }

  /** Tasks run in order, so that no write precedes the first read. */
  private enqueueStorageTask(runTask: () => Promise<void>): void {
    this.lastStorageTask = this.lastStorageTask.then(runTask).catch(this.onStorageError);
  }
}
