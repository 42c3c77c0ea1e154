import { MAX_CANDIDATE_COUNT } from './candidates.ts';

export interface RankedTune {
  tuneId: string;
  settingId: string;
  /** Alignment score above chance, over the square root of `quaverCount`, less the search's cost. */
  score: number;
  quaverCount: number;
}

/** The inputs of the logistic model. */
export interface Evidence {
  intercept: number;
  /** Score above the fourth tune's, so that near-identical candidates do not lower each other. */
  marginOverBaseline: number;
  /** Score below the best candidate's. */
  marginBelowBest: number;
  /** A merely related tune also gains score with time, so a longer recording needs more. */
  rootQuaverCount: number;
}

interface CandidateEvidence {
  tuneId: string;
  settingId: string;
  evidence: Evidence;
}

/** The output of benchmarks/listen/fit-confidence.ts. Refit after any change to the scores. */
const CONFIDENCE_WEIGHTS: Evidence = {
  intercept: 1.38,
  marginOverBaseline: 2.66,
  marginBelowBest: -3.11,
  rootQuaverCount: -1.16,
};
/** The model is not extrapolated to recordings shorter than those it was fitted on. */
const MIN_FITTED_QUAVER_COUNT = 30;
/** Bounds the fourth tune's score, which is low in a small index and high among duplicates. */
const MIN_BASELINE_SCORE = 0;
const MAX_BASELINE_SCORE = 2;

/** Returns the first MAX_CANDIDATE_COUNT of `rankedTunes` (best first) with their evidence. */
export function listCandidateEvidence(rankedTunes: RankedTune[]): CandidateEvidence[] {
  const fourthScore = rankedTunes[MAX_CANDIDATE_COUNT]?.score ?? MIN_BASELINE_SCORE;
  const baselineScore = Math.min(Math.max(fourthScore, MIN_BASELINE_SCORE), MAX_BASELINE_SCORE);
  return rankedTunes.slice(0, MAX_CANDIDATE_COUNT).map(({ tuneId, settingId, score }) => ({
    tuneId,
    settingId,
    evidence: {
      intercept: 1,
      marginOverBaseline: score - baselineScore,
      marginBelowBest: rankedTunes[0]!.score - score,
      // The best tune's count for all, so that confidence falls with rank.
      rootQuaverCount: Math.sqrt(Math.max(rankedTunes[0]!.quaverCount, MIN_FITTED_QUAVER_COUNT)),
    },
  }));
}

/** Returns the estimated probability that a candidate with `evidence` is the tune being played. */
export function computeConfidence(evidence: Evidence, weights = CONFIDENCE_WEIGHTS): number {
  const logOdds =
    weights.intercept * evidence.intercept +
    weights.marginOverBaseline * evidence.marginOverBaseline +
    weights.marginBelowBest * evidence.marginBelowBest +
    weights.rootQuaverCount * evidence.rootQuaverCount;
  return 1 / (1 + Math.exp(-logOdds));
}
