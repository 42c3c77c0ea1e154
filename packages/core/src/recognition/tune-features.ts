import { z } from 'zod';
import { PITCH_COUNT } from './salience.ts';

/** 20 seconds at the fastest tempo. */
export const MAX_QUAVER_COUNT = 200;
export const MAX_HYPOTHESIS_COUNT = 4;
/** Scores are integers in tenths of a standard deviation: compact, and fast without a JIT. */
export const SCORE_SCALE = 10;
/** Limits what one very clear quaver can contribute. */
export const MAX_SCORE = 22;
/** Admits the pitch signature of a whole setting. */
const MAX_INTERVAL_COUNT = 2_000;
const MAX_INTERVAL_SEMITONES = 127;

const quaverScoresSchema = z
  .array(z.array(z.int().min(0).max(MAX_SCORE)).length(PITCH_COUNT))
  .max(MAX_QUAVER_COUNT);

/** How well each pitch fits each quaver, as `quaverScores[quaverIndex][pitchIndex]`. */
export type QuaverScores = z.infer<typeof quaverScoresSchema>;

export const tuneFeaturesSchema = z.object({
  intervals: z
    .array(z.int().min(-MAX_INTERVAL_SEMITONES).max(MAX_INTERVAL_SEMITONES))
    .max(MAX_INTERVAL_COUNT)
    .describe(
      `Semitones from each quaver to the next. The first ${MAX_QUAVER_COUNT} quavers count.`,
    ),
  hypotheses: z
    .array(quaverScoresSchema)
    .max(MAX_HYPOTHESIS_COUNT)
    .optional()
    .describe('Scores by tempo (likeliest first), quaver and pitch from G3. Replaces intervals.'),
});

/** All that the matcher knows of a recording. Plain JSON, from which no speech can be rebuilt. */
export type TuneFeatures = z.infer<typeof tuneFeaturesSchema>;
