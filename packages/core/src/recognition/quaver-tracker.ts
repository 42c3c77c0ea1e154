import { FRAMES_PER_SECOND } from './salience.ts';
import { findMaximumIndex } from './statistics.ts';

/** Cost of a quaver per squared logarithm of its duration over the expected one. */
const TEMPO_DEVIATION_COST = 30;
const MAX_DURATION_RATIO = 1.8;

/**
 * Returns the frame at which each quaver starts: the sequence that best combines strong onsets with
 * a steady `quaversPerSecond`, found by dynamic programming.
 */
export function trackQuavers(onsetCurve: Float32Array, quaversPerSecond: number): number[] {
  const periodFrames = FRAMES_PER_SECOND / quaversPerSecond;
  const minDuration = Math.ceil(periodFrames / MAX_DURATION_RATIO);
  const maxDuration = Math.floor(periodFrames * MAX_DURATION_RATIO);
  const costByDuration = Array.from(
    { length: maxDuration + 1 },
    (_, duration) => TEMPO_DEVIATION_COST * Math.log(duration / periodFrames) ** 2,
  );

  const pathScores = new Float32Array(onsetCurve.length);
  const previousFrames = new Int32Array(onsetCurve.length).fill(-1);
  for (let frameIndex = 0; frameIndex < onsetCurve.length; frameIndex++) {
    let bestScore = frameIndex < periodFrames ? 0 : -Infinity;
    for (
      let duration = minDuration;
      duration <= maxDuration && duration <= frameIndex;
      duration++
    ) {
      const score = pathScores[frameIndex - duration]! - costByDuration[duration]!;
      if (score > bestScore) {
        bestScore = score;
        previousFrames[frameIndex] = frameIndex - duration;
      }
    }
    pathScores[frameIndex] = bestScore + onsetCurve[frameIndex]!;
  }

  const lastPeriodStart = Math.max(0, onsetCurve.length - Math.ceil(periodFrames));
  const startFrames: number[] = [];
  let frameIndex = lastPeriodStart + findMaximumIndex(pathScores.subarray(lastPeriodStart));
  while (frameIndex >= 0) {
    startFrames.push(frameIndex);
    frameIndex = previousFrames[frameIndex] ?? -1;
  }
  return startFrames.reverse();
}
