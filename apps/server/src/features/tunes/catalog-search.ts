import {
  compareMatches,
  rankMatch,
  type SearchRanking,
  type TuneMatch,
} from '@tune-tracker/core/tunes/tune-ranking.ts';
import {
  MAX_SEARCH_RESULT_COUNT,
  TuneSearchIndex,
} from '@tune-tracker/core/tunes/tune-search-index.ts';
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
    if (guestMatches.length === MAX_SEARCH_RESULT_COUNT) {
      return this.index.searchTunes(query, await this.loadRanking(userId));
    }
    // These are all the matches, so the rest of the user's tunes and plays need not be read.
    const tuneIds = guestMatches.map(({ tune }) => tune.id);
    const ranking = await this.loadRanking(userId, tuneIds);
    return guestMatches.map((match) => rankMatch(match, ranking)).sort(compareMatches);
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

  private loadRanking(userId: string, tuneIds?: string[]): Promise<SearchRanking> {
    return this.reader.readAsUser(userId, (connection) =>
      getSearchRanking(connection, userId, tuneIds),
    );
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
