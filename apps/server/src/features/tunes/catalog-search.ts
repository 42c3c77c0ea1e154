import { MAX_SEARCH_RESULT_COUNT } from '@tune-tracker/core/tunes/best-matches.ts';
import type { TuneMatch } from '@tune-tracker/core/tunes/tune-ranking.ts';
import { TuneSearchIndex } from '@tune-tracker/core/tunes/tune-search-index.ts';
import type { DatabaseReader } from '../../database/reader.ts';
import { getSearchRanking, listChangedTunes, type SearchedTune } from './search-repository.ts';

/** Bounds the time for which indexing blocks other requests. */
const PAGE_ROW_COUNT = 500;

/** This process's index of the catalogue's names. Each search first reads the changed tunes. */
export class CatalogSearch {
  private readonly reader: DatabaseReader;
  private readonly index = new TuneSearchIndex<SearchedTune>();
  private revision = 0;
  private lastRefresh = Promise.resolve();
  private queuedRefresh: Promise<void> | undefined;

  constructor(reader: DatabaseReader) {
    this.reader = reader;
  }

  async searchTunes(query: string, userId: string | null): Promise<TuneMatch<SearchedTune>[]> {
    await this.refreshIndex();
    const guestMatches = this.index.searchTunes(query);
    if (userId === null || guestMatches.length <= 1) return guestMatches;
    // When these are all the matches, the rest of the user's tunes and plays need not be read.
    const isComplete = guestMatches.length < MAX_SEARCH_RESULT_COUNT;
    const tuneIds = isComplete ? guestMatches.map(({ tune }) => tune.id) : undefined;
    const ranking = await this.reader.readAsUser(userId, (connection) =>
      getSearchRanking(connection, userId, tuneIds),
    );
    return this.index.rerankMatches(query, guestMatches, ranking);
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
    const changedTunes = await this.reader.readAsGuest((connection) =>
      listChangedTunes(connection, this.revision, PAGE_ROW_COUNT),
    );
    for (const { revision, mergedTuneIds, ...tune } of changedTunes) {
      for (const mergedTuneId of mergedTuneIds) this.index.deleteTune(mergedTuneId);
      this.index.setTune(tune);
      this.revision = revision;
    }
    if (changedTunes.length === PAGE_ROW_COUNT) await this.indexChangedTunes();
  }
}
