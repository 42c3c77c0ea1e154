import { FRAMES_PER_SECOND } from './salience.ts';
import { findMaximumIndex } from './statistics.ts';
import type { Steps } from './steps.ts';
import { estimateTempos } from './tempo.ts';
import { MAX_HYPOTHESIS_COUNT } from './tune-features.ts';

/** A rhythm is a cycle of quaver durations, relative to their mean. */
const STRAIGHT_RHYTHM = [1];
const SWUNG_RHYTHM = [1.27, 0.73];
/** The swung rhythm has more freedom, so it must fit better by this much per quaver. */
const SWING_COST = 0.05;
/** Cost of a quaver per squared logarithm of its duration over the expected one. */
const TEMPO_DEVIATION_COST = 40;
const MAX_DURATION_RATIO = 1.6;
/** Weight of a tempo's periodicity against its grid's `scorePerSecond`. */
const PERIODICITY_WEIGHT = 7;

interface QuaverGrid {
  /** The frame at which each quaver starts. */
  startFrames: number[];
  /** Onset strength at `startFrames`, less the cost of uneven durations. */
  scorePerSecond: number;
}

function buildDurationModel(expectedFrames: number) {
  const minFrames = Math.ceil(expectedFrames / MAX_DURATION_RATIO);
  const maxFrames = Math.floor(expectedFrames * MAX_DURATION_RATIO);
  const costByFrames = Array.from(
    { length: maxFrames + 1 },
    (_, frames) => TEMPO_DEVIATION_COST * Math.log(frames / expectedFrames) ** 2,
  );
  return { expectedFrames, minFrames, maxFrames, costByFrames };
}

/**
 * Finds the grid that best combines strong onsets with a steady `rhythm`, by dynamic programming.
 * State `frameIndex * rhythm.length + phase` means that a quaver of that phase ends at that frame.
 */
function trackQuavers(
  onsetCurve: Float32Array,
  quaversPerSecond: number,
  rhythm: number[],
): QuaverGrid {
  const phaseCount = rhythm.length;
  const models = rhythm.map((duration) =>
    buildDurationModel((duration * FRAMES_PER_SECOND) / quaversPerSecond),
  );
  const pathScores = new Float32Array(onsetCurve.length * phaseCount);
  const previousStates = new Int32Array(pathScores.length).fill(-1);
  for (let state = 0; state < pathScores.length; state++) {
    const phase = state % phaseCount;
    const frameIndex = (state - phase) / phaseCount;
    const previousPhase = (phase + phaseCount - 1) % phaseCount;
    const { expectedFrames, minFrames, maxFrames, costByFrames } = models[phase]!;
    let bestScore = frameIndex < expectedFrames ? 0 : -Infinity;
    for (let frames = minFrames; frames <= maxFrames && frames <= frameIndex; frames++) {
      const previousState = (frameIndex - frames) * phaseCount + previousPhase;
      const score = pathScores[previousState]! - costByFrames[frames]!;
      if (score > bestScore) {
        bestScore = score;
        previousStates[state] = previousState;
      }
    }
    pathScores[state] = bestScore + onsetCurve[frameIndex]!;
  }

  const firstEndState = Math.max(0, pathScores.length - models[0]!.maxFrames * phaseCount);
  const endState = firstEndState + findMaximumIndex(pathScores.subarray(firstEndState));
  const startFrames: number[] = [];
  for (let state = endState; state >= 0; state = previousStates[state]!) {
    startFrames.unshift(Math.floor(state / phaseCount));
  }
  return {
    startFrames,
    scorePerSecond: (pathScores[endState]! * FRAMES_PER_SECOND) / onsetCurve.length,
  };
}

/** Returns the quavers' start frames at each of the likeliest tempos, the most likely first. */
export function* listQuaverGrids(onsetCurve: Float32Array): Steps<number[][]> {
  const grids: { startFrames: number[]; score: number }[] = [];
  for (const { quaversPerSecond, periodicity } of estimateTempos(onsetCurve)) {
    yield;
    const straight = trackQuavers(onsetCurve, quaversPerSecond, STRAIGHT_RHYTHM);
    const swung = trackQuavers(onsetCurve, quaversPerSecond, SWUNG_RHYTHM);
    const isSwung = swung.scorePerSecond - straight.scorePerSecond > SWING_COST * quaversPerSecond;
    const { startFrames, scorePerSecond } = isSwung ? swung : straight;
    grids.push({ startFrames, score: scorePerSecond + PERIODICITY_WEIGHT * periodicity });
  }
  return grids
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(({ startFrames }) => startFrames);
}
