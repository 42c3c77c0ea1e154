import { listLikelyNgrams } from './likely-ngrams.ts';
import { PITCH_CLASS_COUNT } from './pitch-class.ts';
import type { Steps } from './steps.ts';
import type { QuaverScores } from './tune-features.ts';
import type { IndexedMelody, TuneIndex } from './tune-index.ts';

const SHORTLIST_SIZE = 200;
const RANK_EXPONENT = 0.35;
const TRANSPOSED_VOTE_WEIGHT = 0.8;
const MAX_POSTING_COUNT = 4_500;

export interface ShortlistEntry {
  melody: IndexedMelody;
  /** Semitones from the written key up to the played key, 0 to 11. */
  transposition: number;
  votes: number;
}

/** Returns the melodies and keys that share the most informative n-grams with the recording. */
export function* buildShortlist(
  index: TuneIndex,
  quaverScores: QuaverScores,
): Steps<ShortlistEntry[]> {
  const { melodies, postings, postingOffsets } = index;
  const bestRanks = new Map<number, number>();
  for (const ngrams of yield* listLikelyNgrams(quaverScores)) {
    for (const [rank, { ngram, lastPitchClass }] of ngrams.entries()) {
      const key = ngram * PITCH_CLASS_COUNT + lastPitchClass;
      bestRanks.set(key, Math.min(rank, bestRanks.get(key) ?? rank));
    }
  }
  const tallies = new Float32Array(melodies.length * PITCH_CLASS_COUNT);
  for (const [key, rank] of bestRanks) {
    const ngram = Math.floor(key / PITCH_CLASS_COUNT);
    const startOffset = postingOffsets[ngram]!;
    const endOffset = postingOffsets[ngram + 1]!;
    if (endOffset - startOffset > MAX_POSTING_COUNT) continue;
    const weight =
      Math.log(1 + melodies.length / (endOffset - startOffset)) / (1 + rank) ** RANK_EXPONENT;
    for (let offset = startOffset; offset < endOffset; offset++) {
      const posting = postings[offset]!;
      const pitchClass = posting % PITCH_CLASS_COUNT;
      tallies[
        posting - pitchClass + ((key + PITCH_CLASS_COUNT - pitchClass) % PITCH_CLASS_COUNT)
      ]! += weight;
    }
    yield;
  }
  const entries = melodies.map((melody, melodyIndex) => {
    const entry = { melody, transposition: 0, votes: tallies[melodyIndex * PITCH_CLASS_COUNT]! };
    for (let transposition = 1; transposition < PITCH_CLASS_COUNT; transposition++) {
      const votes =
        TRANSPOSED_VOTE_WEIGHT * tallies[melodyIndex * PITCH_CLASS_COUNT + transposition]!;
      if (votes > entry.votes) {
        entry.votes = votes;
        entry.transposition = transposition;
      }
    }
    return entry;
  });
  const minVotes =
    new Float64Array(entries.map(({ votes }) => votes)).sort().at(-SHORTLIST_SIZE) ?? 0;
  return entries.filter(({ votes }) => votes > minVotes);
}
