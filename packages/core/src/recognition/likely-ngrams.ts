import { getPitchClass, PITCH_CLASS_COUNT } from './pitch-class.ts';
import type { Steps } from './steps.ts';
import type { QuaverScores } from './tune-features.ts';
import { NGRAM_INTERVAL_COUNT } from './tune-index.ts';

const NGRAMS_PER_QUAVER = 48;
const PITCH_CLASSES_PER_QUAVER = 4;

/** One reading of consecutive quavers. */
export interface LikelyNgram {
  ngram: number;
  lastPitchClass: number;
  score: number;
}

function keepBest(readings: LikelyNgram[], count: number): LikelyNgram[] {
  return readings.sort((first, second) => second.score - first.score).slice(0, count);
}

/** Returns, for each start quaver, the best-scoring n-grams in descending order, by beam search. */
export function* listLikelyNgrams(quaverScores: QuaverScores): Steps<LikelyNgram[][]> {
  const choices = quaverScores.map((scores) =>
    keepBest(
      scores.map((score, lastPitchClass) => ({ ngram: 0, lastPitchClass, score })),
      PITCH_CLASSES_PER_QUAVER,
    ),
  );
  const ngramsByQuaver: LikelyNgram[][] = [];
  for (let startIndex = 0; startIndex + NGRAM_INTERVAL_COUNT < choices.length; startIndex++) {
    let beam = choices[startIndex]!;
    for (const nextChoices of choices.slice(
      startIndex + 1,
      startIndex + 1 + NGRAM_INTERVAL_COUNT,
    )) {
      const extended: LikelyNgram[] = [];
      for (const [rank, reading] of beam.entries()) {
        for (const { lastPitchClass, score } of nextChoices.slice(
          0,
          NGRAMS_PER_QUAVER / (rank + 1),
        )) {
          const interval = getPitchClass(lastPitchClass - reading.lastPitchClass);
          extended.push({
            ngram: reading.ngram * PITCH_CLASS_COUNT + interval,
            lastPitchClass,
            score: reading.score + score,
          });
        }
      }
      beam = keepBest(extended, NGRAMS_PER_QUAVER);
    }
    ngramsByQuaver.push(beam);
    yield;
  }
  return ngramsByQuaver;
}
