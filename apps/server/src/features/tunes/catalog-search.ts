import { TuneSearchIndex, type TuneMatch } from '@tune-tracker/core/tunes/tune-search-index.ts';
import type { Database } from '../../database/connection.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { getSearchRanking, listChangedTunes, type SearchedTune } from './search-repository.ts';

/** Bounds the time for which indexing blocks other requests. */
const PAGE_ROW_COUNT = 500;

/** This process's index of the catalogue's names. Each search first reads the changed tunes. */
export class CatalogSearch {
  private readonly database: Database;
  private readonly index = new TuneSearchIndex<SearchedTune>();
  private revision = 0;
  private lastRefresh = Promise.resolve();
  private queuedRefresh: Promise<void> | undefined;

  constructor(database: Database) {
    this.database = database;
  }

  async searchTunes(query: string, userId: string | null): Promise<TuneMatch<SearchedTune>[]> {
    await this.refreshIndex();
    if (userId === null) return this.index.searchTunes(query);
    const ranking = await runTransactionAsUser(this.database, userId, (transaction) =>
      getSearchRanking(transaction, userId),
    );
    return this.index.searchTunes(query, ranking);
  }

  /**
   * Resolves when the index has every change committed before the call. A running refresh may have
   * missed one, so callers share the next refresh instead.
   */
  refreshIndex(): Promise<void> {
    this.queuedRefresh ??= Promise.allSettled([this.lastRefresh]).then(() => {
      this.queuedRefresh = undefined;
      this.lastRefresh = this.indexChangedTunes();
      return this.lastRefresh;
    });
    return this.queuedRefresh;
  }

  private async indexChangedTunes(): Promise<void> {
    const changedTunes = await listChangedTunes(this.database, this.revision, PAGE_ROW_COUNT);
    for (const { revision, mergedTuneIds, ...tune } of changedTunes) {
      for (const mergedTuneId of mergedTuneIds) this.index.deleteTune(mergedTuneId);
      this.index.setTune(tune);
      this.revision = revision;
    }
    if (changedTunes.length === PAGE_ROW_COUNT) await this.indexChangedTunes();
  }
}
