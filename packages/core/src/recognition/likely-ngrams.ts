import { PITCH_CLASS_COUNT } from './pitch-class.ts';
import { foldOctaves } from './quaver-scores.ts';
import type { Steps } from './steps.ts';
import { MAX_SCORE, type QuaverScores } from './tune-features.ts';
import type { NgramPattern } from './tune-index.ts';

const PITCH_CLASSES_PER_QUAVER = 5;

/**
 * A key is `ngram * 12 +` the first pitch class. A reading packs a key below the score that it
 * loses against a perfect one, so that the native integer sort puts the best readings first.
 */
const KEY_BITS = 22;
const KEY_MASK = 2 ** KEY_BITS - 1;

/** Returns, for each quaver, the readings of its best pitch classes, best first. */
export function listQuaverReadings(quaverScores: QuaverScores): Int32Array[] {
  return quaverScores.map((scores) =>
    new Int32Array(foldOctaves(scores))
      .map((score, pitchClass) => ((MAX_SCORE - score) << KEY_BITS) | pitchClass)
      .sort()
      .slice(0, PITCH_CLASSES_PER_QUAVER),
  );
}

function appendQuaver(reading: number, quaverReading: number): number {
  const key = reading & KEY_MASK;
  const firstClass = key % PITCH_CLASS_COUNT;
  const interval =
    ((quaverReading & KEY_MASK) + PITCH_CLASS_COUNT - firstClass) % PITCH_CLASS_COUNT;
  const loss = (reading >> KEY_BITS) + (quaverReading >> KEY_BITS);
  return (loss << KEY_BITS) | ((key - firstClass + interval) * PITCH_CLASS_COUNT + firstClass);
}

/** Writes the best `beamWidth` extensions of `beam` into `output`, and returns that part of it. */
function extendBeam(
  beam: Int32Array,
  quaverReadings: Int32Array,
  beamWidth: number,
  output: Int32Array,
): Int32Array {
  let count = 0;
  for (let quaverRank = 1; quaverRank <= quaverReadings.length; quaverRank++) {
    // At least rank * quaverRank - 1 extensions are as good as the one with these ranks.
    for (let rank = 1; rank <= beam.length && rank * quaverRank <= beamWidth; rank++) {
      output[count++] = appendQuaver(beam[rank - 1]!, quaverReadings[quaverRank - 1]!);
    }
  }
  return output.subarray(0, count).sort().subarray(0, beamWidth);
}

/**
 * Finds the `beamWidth` best-scoring n-grams of `pattern` at each quaver, and returns the best rank
 * (from 1) that each key reached at any quaver.
 */
export function* rankLikelyNgrams(
  readingsByQuaver: Int32Array[],
  pattern: NgramPattern,
  beamWidth: number,
): Steps<Map<number, number>> {
  const rankByKey = new Map<number, number>();
  const buffers = pattern.map(() => new Int32Array(beamWidth * PITCH_CLASSES_PER_QUAVER));
  for (let startIndex = 0; startIndex + pattern.at(-1)! < readingsByQuaver.length; startIndex++) {
    let beam = readingsByQuaver[startIndex]!;
    for (const [digitIndex, offset] of pattern.entries()) {
      beam = extendBeam(
        beam,
        readingsByQuaver[startIndex + offset]!,
        beamWidth,
        buffers[digitIndex]!,
      );
    }
    for (let rank = 1; rank <= beam.length; rank++) {
      const key = beam[rank - 1]! & KEY_MASK;
      if (rank <= (rankByKey.get(key) ?? rank)) rankByKey.set(key, rank);
    }
    yield;
  }
  return rankByKey;
}
