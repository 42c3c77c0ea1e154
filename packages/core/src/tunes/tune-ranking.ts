import { MATCH_QUALITY, type MatchQuality } from './name-match.ts';

export interface RankedTune {
  id: string;
  name: string;
  popularity: number;
}

export interface TuneMatch<Tune> {
  tune: Tune;
  /** Set when an alias matched the query better than the name. */
  matchedAlias: string | null;
  quality: MatchQuality;
}

/** What the ranking knows about the user. A guest has neither field. */
export interface SearchRanking {
  ownTuneIds?: ReadonlySet<string> | ReadonlyMap<string, unknown>;
  /** Plays at the user's sessions. */
  playCountByTuneId?: ReadonlyMap<string, number>;
}

export interface RankedMatch<Tune> extends TuneMatch<Tune> {
  isOwnTune: boolean;
  playCount: number;
}

export function rankMatch<Tune extends RankedTune>(
  { tune, matchedAlias, quality }: TuneMatch<Tune>,
  { ownTuneIds, playCountByTuneId }: SearchRanking,
): RankedMatch<Tune> {
  return {
    tune,
    matchedAlias,
    quality,
    isOwnTune: ownTuneIds?.has(tune.id) ?? false,
    playCount: playCountByTuneId?.get(tune.id) ?? 0,
  };
}

/** The order when nothing is known about the query or the user. */
export function compareTunes(first: RankedTune, second: RankedTune): number {
  return (
    second.popularity - first.popularity ||
    first.name.length - second.name.length ||
    (first.id < second.id ? -1 : 1)
  );
}

/** A match that needs no guess about what the user meant. */
export function isGoodMatch({ quality }: { quality: MatchQuality }): boolean {
  return quality > MATCH_QUALITY.approximate;
}

export function compareMatches(
  first: RankedMatch<RankedTune>,
  second: RankedMatch<RankedTune>,
): number {
  return (
    Number(isGoodMatch(second)) - Number(isGoodMatch(first)) ||
    Number(second.isOwnTune) - Number(first.isOwnTune) ||
    second.quality - first.quality ||
    second.playCount - first.playCount ||
    second.tune.popularity - first.tune.popularity ||
    Number(first.matchedAlias !== null) - Number(second.matchedAlias !== null) ||
    compareTunes(first.tune, second.tune)
  );
}
