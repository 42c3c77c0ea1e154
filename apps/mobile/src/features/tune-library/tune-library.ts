import type { TuneCandidate } from '@tune-tracker/core/api/recognition.ts';
import type { Setting, Tune, TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import type { MatchCandidate } from '@tune-tracker/core/recognition/candidates.ts';
import { runStepsInSlices, type Steps } from '@tune-tracker/core/recognition/steps.ts';
import { buildIndex, type TuneIndex } from '@tune-tracker/core/recognition/tune-index.ts';
import { TuneSearchIndex } from '@tune-tracker/core/tunes/tune-search-index.ts';
import type { Sqlite, SqliteDatabase } from '../../adapters/sqlite/sqlite.ts';
import { LazyValue } from './lazy-value.ts';
import {
  findSavedSetting,
  findSavedTune,
  listIndexedSettings,
  listPopularTunes,
  listSearchableTunes,
  readLibraryStatus,
  type LibraryStatus,
  type SearchableLibraryTune,
} from './library-reader.ts';
import { openLibraryDatabase } from './library-schema.ts';
import { refreshLibrary, type RefreshOptions } from './refresh-library.ts';

export type LibrarySearchIndex = TuneSearchIndex<SearchableLibraryTune>;

function* buildSearchIndex(tunes: SearchableLibraryTune[]): Steps<LibrarySearchIndex> {
  const index = new TuneSearchIndex<SearchableLibraryTune>();
  for (const tune of tunes) {
    index.setTune(tune);
    yield;
  }
  return index;
}

/** The tunes saved on the phone. It opens its file, and builds each index, on first use. */
export class TuneLibrary {
  private readonly database: LazyValue<SqliteDatabase>;
  private readonly listeners = new Set<() => void>();

  private readonly searchIndex = new LazyValue(async () =>
    runStepsInSlices(buildSearchIndex(await listSearchableTunes(await this.database.load()))),
  );
  private readonly tuneIndex = new LazyValue(async () =>
    runStepsInSlices(buildIndex(await listIndexedSettings(await this.database.load()))),
  );

  constructor(sqlite: Sqlite) {
    this.database = new LazyValue(() => openLibraryDatabase(sqlite));
  }

  /** Calls `listener` after the saved tunes change. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async refreshTunes(options: RefreshOptions): Promise<void> {
    const database = await this.database.load();
    await refreshLibrary({ ...options, database, onContentChange: () => this.handleChange() });
  }

  async readStatus(): Promise<LibraryStatus | null> {
    return readLibraryStatus(await this.database.load());
  }

  async findTune(tuneId: string): Promise<Tune | null> {
    return findSavedTune(await this.database.load(), tuneId);
  }

  async findSetting(tuneId: string, settingId: string | null): Promise<Setting | null> {
    return findSavedSetting(await this.database.load(), tuneId, settingId);
  }

  async listPopularTunes(tuneCount: number): Promise<TuneSummary[]> {
    return listPopularTunes(await this.database.load(), tuneCount);
  }

  loadSearchIndex(): Promise<LibrarySearchIndex> {
    return this.searchIndex.load();
  }

  /** The index that offline Listen matches against. */
  loadTuneIndex(): Promise<TuneIndex> {
    return this.tuneIndex.load();
  }

  /** Adds each match's tune and setting. Omits a setting that has left the library. */
  async listTuneCandidates(matches: MatchCandidate[]): Promise<TuneCandidate[]> {
    const candidates: TuneCandidate[] = [];
    for (const match of matches) {
      const savedTune = await this.findTune(match.tuneId);
      if (savedTune === null) continue;
      const { aliases, meter, settings, ...tune } = savedTune;
      const setting = settings.find(({ id }) => id === match.settingId);
      if (setting) candidates.push({ ...match, tune, setting });
    }
    return candidates;
  }

  private handleChange(): void {
    this.searchIndex.reset();
    this.tuneIndex.reset();
    for (const listener of this.listeners) listener();
  }
}
