import { getPitchClass, PITCH_CLASS_COUNT } from './pitch-class.ts';
import type { Steps } from './steps.ts';

/** An n-gram is this many intervals modulo 12, read as the digits of a base-12 number. */
export const NGRAM_INTERVAL_COUNT = 5;
export const NGRAM_COUNT = PITCH_CLASS_COUNT ** NGRAM_INTERVAL_COUNT;
/** The opening is appended to each melody, because players go straight round again. */
const WRAP_AROUND_QUAVERS = 16;
const NGRAMS_PER_STEP = 20_000;

export interface IndexedSetting {
  settingId: string;
  tuneId: string;
  pitchSignature: ArrayLike<number>;
  firstPitch: number;
}

export interface IndexedMelody {
  settingId: string;
  tuneId: string;
  /** One pitch class per quaver. */
  pitchClasses: Uint8Array;
}

/** An immutable inverted index from interval n-grams to the melodies that contain them. */
export interface TuneIndex {
  melodies: IndexedMelody[];
  /** The postings of n-gram `n` lie from `postingOffsets[n]` up to `postingOffsets[n + 1]`. */
  postingOffsets: Int32Array;
  /** `melodyIndex * 12 +` the pitch class on which the n-gram ends. */
  postings: Int32Array;
}

function listPitchClasses({ pitchSignature, firstPitch }: IndexedSetting): Uint8Array {
  const quaverCount = pitchSignature.length + 1;
  const pitchClasses = new Uint8Array(quaverCount + Math.min(quaverCount, WRAP_AROUND_QUAVERS));
  pitchClasses[0] = getPitchClass(firstPitch);
  for (let index = 1; index < quaverCount; index++) {
    pitchClasses[index] = getPitchClass(pitchClasses[index - 1]! + pitchSignature[index - 1]!);
  }
  return pitchClasses.copyWithin(quaverCount, 0);
}

/** Calls `visitPosting` for the first occurrence of each n-gram in each melody. */
function* visitPostings(
  melodies: IndexedMelody[],
  visitPosting: (ngram: number, posting: number) => void,
): Steps<void> {
  const lastPostings = new Int32Array(NGRAM_COUNT).fill(-1);
  for (const [melodyIndex, { pitchClasses }] of melodies.entries()) {
    let ngram = 0;
    for (let index = 1; index < pitchClasses.length; index++) {
      ngram =
        (ngram * PITCH_CLASS_COUNT +
          getPitchClass(pitchClasses[index]! - pitchClasses[index - 1]!)) %
        NGRAM_COUNT;
      const posting = melodyIndex * PITCH_CLASS_COUNT + pitchClasses[index]!;
      if (index >= NGRAM_INTERVAL_COUNT && lastPostings[ngram] !== posting) {
        lastPostings[ngram] = posting;
        visitPosting(ngram, posting);
      }
    }
    yield;
  }
}

/** Builds the index by counting sort. `settings` is read once, one setting per step. */
export function* buildIndex(settings: Iterable<IndexedSetting>): Steps<TuneIndex> {
  const melodies: IndexedMelody[] = [];
  for (const setting of settings) {
    const { settingId, tuneId } = setting;
    melodies.push({ settingId, tuneId, pitchClasses: listPitchClasses(setting) });
    yield;
  }

  const postingOffsets = new Int32Array(NGRAM_COUNT + 1);
  yield* visitPostings(melodies, (ngram) => postingOffsets[ngram + 1]!++);
  for (let ngram = 0; ngram < NGRAM_COUNT; ngram++) {
    postingOffsets[ngram + 1]! += postingOffsets[ngram]!;
    if (ngram % NGRAMS_PER_STEP === 0) yield;
  }

  const postings = new Int32Array(postingOffsets[NGRAM_COUNT]!);
  const writeOffsets = postingOffsets.slice();
  yield* visitPostings(melodies, (ngram, posting) => {
    postings[writeOffsets[ngram]!++] = posting;
  });
  return { melodies, postingOffsets, postings };
}
