import { convertIntervalsToScores, convertScoresToIntervals } from './quaver-scores.ts';
import type { QuaverScores, TuneFeatures } from './tune-features.ts';

/** A less likely tempo hypothesis gets a smaller search and a higher cost. */
const EFFORT_BY_HYPOTHESIS = [
  { beamWidth: 40, shortlistSize: 130, cost: 0 },
  { beamWidth: 20, shortlistSize: 40, cost: 0.9 },
  { beamWidth: 12, shortlistSize: 25, cost: 1.1 },
  { beamWidth: 12, shortlistSize: 25, cost: 1.5 },
];
/** Cheapest are instruments a tone or a semitone off, then keys a fifth apart. */
const TRANSPOSITION_COSTS = [0, 45, 50, 65, 70, 55, 75, 55, 70, 65, 45, 50];
const UNKNOWN_KEY_COSTS = TRANSPOSITION_COSTS.map(() => 0);
/** A doubled tempo repeats every note, so the share of repeated quavers costs this much. */
const REPETITION_COST = 2.5;

/** One reading of a recording, and how to look for it in the index. */
export interface Search {
  quaverScores: QuaverScores;
  /** N-grams to look up per quaver and pattern. */
  beamWidth: number;
  shortlistSize: number;
  /** Subtracted from the final score of every tune that this search finds. */
  cost: number;
  /** Subtracted from an alignment, by semitones from the written key up to the played key. */
  transpositionCosts: number[];
  /** Aligns changes of pitch only, however long each note lasts. */
  isRhythmIgnored: boolean;
}

function buildSearch(quaverScores: QuaverScores, hypothesisIndex: number): Search {
  const effort = EFFORT_BY_HYPOTHESIS[hypothesisIndex]!;
  const repetitions = convertScoresToIntervals(quaverScores).filter((interval) => interval === 0);
  const cost = effort.cost + (REPETITION_COST * repetitions.length) / quaverScores.length;
  return {
    ...effort,
    quaverScores,
    cost,
    transpositionCosts: TRANSPOSITION_COSTS,
    isRhythmIgnored: false,
  };
}

/** Returns the searches for `features`, the most promising first. */
export function listSearches({ intervals, hypotheses }: TuneFeatures): Search[] {
  if (hypotheses) return hypotheses.map(buildSearch);
  const search = {
    ...buildSearch(convertIntervalsToScores(intervals), 0),
    transpositionCosts: UNKNOWN_KEY_COSTS,
  };
  // A client that tracks no tempo sends one interval per note instead of one per quaver.
  return [search, { ...search, isRhythmIgnored: true }];
}
