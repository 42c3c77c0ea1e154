import { z } from 'zod';
import { PITCH_CLASS_COUNT } from './pitch-class.ts';

/** 20 seconds at the fastest tempo, with room for the tracker running ahead of it. */
export const MAX_QUAVER_COUNT = 256;
export const MAX_HYPOTHESIS_COUNT = 8;
/** Scores are integers in this fraction of a standard deviation: compact, and fast without a JIT. */
export const SCORE_SCALE = 10;
export const MAX_SCORE_MAGNITUDE = 40;
const MAX_INTERVAL_SEMITONES = 127;

const scoreSchema = z.int().min(-MAX_SCORE_MAGNITUDE).max(MAX_SCORE_MAGNITUDE);
const quaverScoresSchema = z
  .array(z.array(scoreSchema).length(PITCH_CLASS_COUNT))
  .max(MAX_QUAVER_COUNT);

/** How well each pitch class fits each quaver, as `quaverScores[quaverIndex][pitchClass]`. */
export type QuaverScores = z.infer<typeof quaverScoresSchema>;

export const tuneFeaturesSchema = z.object({
  intervals: z
    .array(z.int().min(-MAX_INTERVAL_SEMITONES).max(MAX_INTERVAL_SEMITONES))
    .max(MAX_QUAVER_COUNT)
    .describe('Semitones from each quaver to the next; 0 for a held note.'),
  hypotheses: z
    .array(quaverScoresSchema)
    .max(MAX_HYPOTHESIS_COUNT)
    .optional()
    .describe('Scores by tempo hypothesis, quaver and pitch class (C is 0). Replaces intervals.'),
});

/** All that the matcher knows of a recording. Plain JSON, from which no audio can be rebuilt. */
export type TuneFeatures = z.infer<typeof tuneFeaturesSchema>;
