import { MATCH_QUALITY, type MatchQuality } from './name-match.ts';

interface RankedTune {
  id: string;
  name: string;
  popularity: number;
}

export interface RankedMatch<Tune> {
  tune: Tune;
  /** Set when an alias matched the query better than the name. */
  matchedAlias: string | null;
  quality: MatchQuality;
  isOwnTune: boolean;
  playCount: number;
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
