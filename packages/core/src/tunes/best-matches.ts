import { MATCH_QUALITY, type MatchQuality } from './name-match.ts';
import {
  compareMatches,
  isGoodMatch,
  type RankedMatch,
  type RankedTune,
  type TuneMatch,
} from './tune-ranking.ts';

export const MAX_SEARCH_RESULT_COUNT = 30;

/** Keeps `bestMatches` sorted and bounded, which costs less than sorting every match. */
export function insertMatch<Tune extends RankedTune>(
  bestMatches: RankedMatch<Tune>[],
  match: RankedMatch<Tune>,
): void {
  const index = bestMatches.findLastIndex((other) => compareMatches(other, match) < 0) + 1;
  if (index === MAX_SEARCH_RESULT_COUNT) return;
  bestMatches.splice(index, 0, match);
  if (bestMatches.length > MAX_SEARCH_RESULT_COUNT) bestMatches.pop();
}

/** In a full list, a later approximate match can displace only an approximate match by alias. */
export function getMinUsefulQuality(bestMatches: TuneMatch<unknown>[]): MatchQuality {
  const lastMatch = bestMatches[MAX_SEARCH_RESULT_COUNT - 1];
  const admitsApproximateMatch =
    lastMatch === undefined || (!isGoodMatch(lastMatch) && lastMatch.matchedAlias !== null);
  return admitsApproximateMatch ? MATCH_QUALITY.approximate : MATCH_QUALITY.partial;
}
