import {
  isCandidateWord,
  MATCH_QUALITY,
  matchName,
  parseName,
  parseQuery,
  type MatchQuality,
  type ParsedName,
  type ParsedQuery,
} from './name-match.ts';
import type { TuneType } from './tune-types.ts';

export const MAX_SEARCH_RESULT_COUNT = 30;

export interface SearchableTune {
  id: string;
  name: string;
  aliases: string[];
  type: TuneType;
  popularity: number;
}

/** What the ranking knows about the user. A guest has neither field. */
export interface SearchRanking {
  ownTuneIds?: Pick<ReadonlySet<string>, 'has'>;
  /** Plays at the user's sessions. */
  playCountByTuneId?: ReadonlyMap<string, number>;
}

export interface TuneMatch<Tune> {
  tune: Tune;
  /** Set when an alias matched the query better than the name. */
  matchedAlias: string | null;
  quality: MatchQuality;
}

interface IndexedTune<Tune> {
  tune: Tune;
  /** The name, then each alias. */
  names: ParsedName[];
}

interface RankedMatch<Tune> extends TuneMatch<Tune> {
  isOwnTune: boolean;
  playCount: number;
}

/** A match that needs no guess about what the user meant. */
export function isGoodMatch({ quality }: { quality: MatchQuality }): boolean {
  return quality > MATCH_QUALITY.approximate;
}

function compareMatches(
  first: RankedMatch<SearchableTune>,
  second: RankedMatch<SearchableTune>,
): number {
  return (
    Number(isGoodMatch(second)) - Number(isGoodMatch(first)) ||
    Number(second.isOwnTune) - Number(first.isOwnTune) ||
    second.quality - first.quality ||
    second.playCount - first.playCount ||
    second.tune.popularity - first.tune.popularity ||
    Number(first.matchedAlias !== null) - Number(second.matchedAlias !== null) ||
    first.tune.name.length - second.tune.name.length ||
    (first.tune.id < second.tune.id ? -1 : 1)
  );
}

function matchTune<Tune extends SearchableTune>(
  query: ParsedQuery,
  { tune, names }: IndexedTune<Tune>,
  ranking: SearchRanking,
): RankedMatch<Tune> | null {
  const qualities = names.map((name) => matchName(query, name));
  const quality = qualities.reduce((best, next) => (next > best ? next : best));
  if (quality === MATCH_QUALITY.none) return null;
  const nameIndex = qualities.indexOf(quality);
  return {
    tune,
    quality,
    matchedAlias: nameIndex === 0 ? null : (tune.aliases[nameIndex - 1] ?? null),
    isOwnTune: ranking.ownTuneIds?.has(tune.id) ?? false,
    playCount: ranking.playCountByTuneId?.get(tune.id) ?? 0,
  };
}

/** Keeps `bestMatches` sorted and bounded; a one-letter query has too many matches to sort. */
function insertMatch<Tune extends SearchableTune>(
  bestMatches: RankedMatch<Tune>[],
  match: RankedMatch<Tune>,
): void {
  const index = bestMatches.findLastIndex((other) => compareMatches(other, match) < 0) + 1;
  if (index === MAX_SEARCH_RESULT_COUNT) return;
  bestMatches.splice(index, 0, match);
  if (bestMatches.length > MAX_SEARCH_RESULT_COUNT) bestMatches.pop();
}

/** An inverted index of names and aliases. The server and the phone both search with it. */
export class TuneSearchIndex<Tune extends SearchableTune> {
  private readonly tunesById = new Map<string, IndexedTune<Tune>>();
  private readonly tunesByWord = new Map<string, Set<IndexedTune<Tune>>>();

  constructor(tunes: Iterable<Tune> = []) {
    for (const tune of tunes) this.setTune(tune);
  }

  /** Adds `tune`, or replaces the one with its id. */
  setTune(tune: Tune): void {
    this.deleteTune(tune.id);
    const names = [tune.name, ...tune.aliases].map((name) => parseName(name, tune.type));
    const indexedTune = { tune, names };
    this.tunesById.set(tune.id, indexedTune);
    for (const word of names.flatMap(({ words }) => words)) {
      const tunes = this.tunesByWord.get(word) ?? new Set();
      this.tunesByWord.set(word, tunes.add(indexedTune));
    }
  }

  deleteTune(tuneId: string): void {
    const indexedTune = this.tunesById.get(tuneId);
    if (!indexedTune) return;
    this.tunesById.delete(tuneId);
    for (const word of indexedTune.names.flatMap(({ words }) => words)) {
      this.tunesByWord.get(word)?.delete(indexedTune);
    }
  }

  /**
   * Returns the best matches: the user's own tunes, then exact matches, then by plays, then by
   * popularity. Approximate matches follow all others, in the same order.
   */
  searchTunes(queryText: string, ranking: SearchRanking = {}): TuneMatch<Tune>[] {
    const query = parseQuery(queryText);
    if (!query) return [];
    const bestMatches: RankedMatch<Tune>[] = [];
    for (const candidate of this.findCandidates(query)) {
      const match = matchTune(query, candidate, ranking);
      if (match) insertMatch(bestMatches, match);
    }
    return bestMatches.map(({ tune, matchedAlias, quality }) => ({ tune, matchedAlias, quality }));
  }

  private findCandidates(query: ParsedQuery): Set<IndexedTune<Tune>> {
    const candidates = new Set<IndexedTune<Tune>>();
    this.tunesByWord.forEach((tunes, word) => {
      if (!isCandidateWord(query, word)) return;
      for (const tune of tunes) candidates.add(tune);
    });
    return candidates;
  }
}
