import type { Chromagram } from './chromagram.ts';
import { getPitchClass, PITCH_CLASS_COUNT } from './pitch-class.ts';
import { computeMean, computeZScores, findMaximumIndex } from './statistics.ts';
import { MAX_QUAVER_COUNT, SCORE_SCALE, type QuaverScores } from './tune-features.ts';

/** Limits what one very clear quaver can contribute. */
const MAX_Z_SCORE = 2.2;
/** Share of a pitch class's mean that is removed, so that being in the right key earns less. */
const KEY_BIAS_WEIGHT = 0.25;
const START_OFFSET = 0;
const END_OFFSET = 0;
const EXACT_MATCH_SCORE = 20;
const EXACT_MISMATCH_SCORE = -4;

/** Scores the pitch classes of each quaver between consecutive `startFrames`. */
export function computeQuaverScores(chromagram: Chromagram, startFrames: number[]): QuaverScores {
  const quavers = startFrames.slice(1, MAX_QUAVER_COUNT + 1).map((endFrame, quaverIndex) => {
    const means = chromagram.map((strengths) =>
      computeMean(
        strengths.subarray(
          Math.max(0, startFrames[quaverIndex]! + START_OFFSET),
          endFrame + END_OFFSET,
        ),
      ),
    );
    return computeZScores(new Float32Array(means)).map((score) => Math.min(score, MAX_Z_SCORE));
  });
  const keyBiases = chromagram.map(
    (_, pitchClass) =>
      KEY_BIAS_WEIGHT * computeMean(new Float32Array(quavers.map((scores) => scores[pitchClass]!))),
  );
  return quavers.map((scores) =>
    // "| 0" turns -0 into 0, so that the features survive JSON unchanged.
    keyBiases.map((bias, pitchClass) => Math.round(SCORE_SCALE * (scores[pitchClass]! - bias)) | 0),
  );
}

/** Returns the smallest intervals that join the best pitch class of each quaver. */
export function convertScoresToIntervals(quaverScores: QuaverScores): number[] {
  const tritone = PITCH_CLASS_COUNT / 2;
  const pitchClasses = quaverScores.map(findMaximumIndex);
  return pitchClasses
    .slice(1)
    .map(
      (pitchClass, index) => getPitchClass(pitchClass - pitchClasses[index]! + tritone) - tritone,
    );
}

/** Returns the scores of a perfectly clear performance of `intervals` that starts on C. */
export function convertIntervalsToScores(intervals: number[]): QuaverScores {
  let pitch = 0;
  return [0, ...intervals].map((interval) => {
    pitch += interval;
    const scores = new Array<number>(PITCH_CLASS_COUNT).fill(EXACT_MISMATCH_SCORE);
    scores[getPitchClass(pitch)] = EXACT_MATCH_SCORE;
    return scores;
  });
}
