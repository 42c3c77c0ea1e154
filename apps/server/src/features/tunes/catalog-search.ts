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
  private runningRefresh: Promise<void> | undefined;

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

  /** Concurrent callers share one refresh. */
  refreshIndex(): Promise<void> {
    this.runningRefresh ??= this.indexChangedTunes().finally(() => {
      this.runningRefresh = undefined;
    });
    return this.runningRefresh;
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
