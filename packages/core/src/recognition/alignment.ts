import { PITCH_CLASS_COUNT } from './pitch-class.ts';
import type { QuaverScores } from './tune-features.ts';

/** Cost of a quaver that the tracker added or dropped. */
const SLIP_COST = 25;
/** Cost of continuing anywhere in the melody, as when players repeat a part differently. */
const JUMP_COST = 100;

/** Returns the total score of the best path of the recording's quavers through `pitchClasses`. */
export function alignMelody(
  quaverScores: QuaverScores,
  pitchClasses: Uint8Array,
  transposition: number,
): number {
  const { length } = pitchClasses;
  const pathScores = new Int32Array(length);
  const transposedScores = new Int32Array(PITCH_CLASS_COUNT);
  let bestScore = 0;
  for (const scores of quaverScores) {
    for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass++) {
      transposedScores[pitchClass] = scores[(pitchClass + transposition) % PITCH_CLASS_COUNT]!;
    }
    const jumpScore = bestScore - JUMP_COST;
    let twoBack = jumpScore;
    let oneBack = jumpScore;
    bestScore = jumpScore;
    for (let position = 0; position < length; position++) {
      const current = pathScores[position]!;
      const score =
        Math.max(oneBack, jumpScore, Math.max(current, twoBack) - SLIP_COST) +
        transposedScores[pitchClasses[position]!]!;
      pathScores[position] = score;
      if (score > bestScore) bestScore = score;
      twoBack = oneBack;
      oneBack = current;
    }
  }
  return bestScore;
}
