import { MAX_CANDIDATE_COUNT } from './candidates.ts';

export interface RankedTune {
  tuneId: string;
  settingId: string;
  /** Alignment score above chance, divided by the square root of `quaverCount`. */
  score: number;
  quaverCount: number;
}

/** The inputs of the logistic model. */
export interface Evidence {
  intercept: number;
  score: number;
  /** Over the best tune that is not a candidate, so that near-identical tunes all keep theirs. */
  lead: number;
  /** Behind the best candidate. */
  deficit: number;
  /** A merely related tune also gains score with time, so a longer recording needs more. */
  rootQuaverCount: number;
}

export interface CandidateEvidence {
  tuneId: string;
  settingId: string;
  evidence: Evidence;
}

/** The output of benchmarks/listen/fit-confidence.ts. Refit after any change to the scores. */
const CONFIDENCE_WEIGHTS: Evidence = {
  intercept: 0,
  score: 1,
  lead: 1.3,
  deficit: -2,
  rootQuaverCount: -0.85,
};
/** The model is not extrapolated to recordings shorter than those it was fitted on. */
const MIN_FITTED_QUAVER_COUNT = 30;
/** Stands in for the fourth tune's score in an index too small to have a typical one. */
const MIN_RIVAL_SCORE = 0;

/** Returns the first MAX_CANDIDATE_COUNT of `rankedTunes` (best first) with their evidence. */
export function listCandidateEvidence(rankedTunes: RankedTune[]): CandidateEvidence[] {
  const rivalScore = Math.max(
    rankedTunes[MAX_CANDIDATE_COUNT]?.score ?? -Infinity,
    MIN_RIVAL_SCORE,
  );
  return rankedTunes.slice(0, MAX_CANDIDATE_COUNT).map(({ tuneId, settingId, score }) => ({
    tuneId,
    settingId,
    evidence: {
      intercept: 1,
      score,
      lead: score - rivalScore,
      deficit: rankedTunes[0]!.score - score,
      // The best tune's count for all, so that confidence falls with rank.
      rootQuaverCount: Math.sqrt(Math.max(rankedTunes[0]!.quaverCount, MIN_FITTED_QUAVER_COUNT)),
    },
  }));
}

/** Returns the estimated probability that a candidate with `evidence` is the tune being played. */
export function computeConfidence(evidence: Evidence, weights = CONFIDENCE_WEIGHTS): number {
  const logOdds =
    weights.intercept * evidence.intercept +
    weights.score * evidence.score +
    weights.lead * evidence.lead +
    weights.deficit * evidence.deficit +
    weights.rootQuaverCount * evidence.rootQuaverCount;
  return 1 / (1 + Math.exp(-logOdds));
}
