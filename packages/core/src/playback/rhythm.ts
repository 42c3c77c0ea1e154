import { QUAVERS_PER_WHOLE_NOTE } from '../notation/written-bars.ts';
import type { TuneType } from '../tunes/tune-types.ts';

interface TuneStyle {
  beatsPerMinute: number;
  /** Whether a bar of simple time is felt as two beats, whatever its written meter. */
  isCountedInTwo: boolean;
  /** The share of a pair of evenly written notes that the first one takes in simple time. */
  swingRatio: number;
}

/** A relaxed session's tempo for each type. */
const TUNE_STYLES: Record<TuneType, TuneStyle> = {
  reel: { beatsPerMinute: 100, isCountedInTwo: true, swingRatio: 0.54 },
  jig: { beatsPerMinute: 112, isCountedInTwo: false, swingRatio: 0.5 },
  'slip jig': { beatsPerMinute: 116, isCountedInTwo: false, swingRatio: 0.5 },
  hornpipe: { beatsPerMinute: 78, isCountedInTwo: true, swingRatio: 0.65 },
  polka: { beatsPerMinute: 132, isCountedInTwo: true, swingRatio: 0.5 },
  slide: { beatsPerMinute: 134, isCountedInTwo: false, swingRatio: 0.5 },
  waltz: { beatsPerMinute: 120, isCountedInTwo: false, swingRatio: 0.5 },
  barndance: { beatsPerMinute: 84, isCountedInTwo: true, swingRatio: 0.62 },
  strathspey: { beatsPerMinute: 132, isCountedInTwo: false, swingRatio: 0.5 },
  march: { beatsPerMinute: 108, isCountedInTwo: false, swingRatio: 0.5 },
  mazurka: { beatsPerMinute: 150, isCountedInTwo: false, swingRatio: 0.6 },
  other: { beatsPerMinute: 112, isCountedInTwo: false, swingRatio: 0.5 },
};

const COMPOUND_BEAT_QUAVERS = 3;
/** In compound time the first of three quavers is long and the second short. */
const COMPOUND_SWING_DELAYS = [0, 0.12, 0.02];
const SECONDS_PER_MINUTE = 60;

export interface Rhythm {
  secondsPerQuaver: number;
  /** The note value that is swung: a quaver, or a semiquaver in a reel written in 2/4. */
  swingUnitQuavers: number;
  /** How late each unit of a swung group starts, as a fraction of the unit. */
  swingDelays: number[];
}

export function getUsualBeatsPerMinute(type: TuneType): number {
  return TUNE_STYLES[type].beatsPerMinute;
}

/** Returns the usual tempo and swing of `type`. A `meter` that is not a fraction counts as 4/4. */
export function getRhythm(type: TuneType, meter: string): Rhythm {
  const { beatsPerMinute, isCountedInTwo, swingRatio } = TUNE_STYLES[type];
  const secondsPerBeat = SECONDS_PER_MINUTE / beatsPerMinute;
  const [, numerator = 4, denominator = 4] =
    /^([1-9]\d*)\/([1-9]\d*)$/.exec(meter)?.map(Number) ?? [];

  if (denominator === QUAVERS_PER_WHOLE_NOTE && numerator % COMPOUND_BEAT_QUAVERS === 0) {
    const secondsPerQuaver = secondsPerBeat / COMPOUND_BEAT_QUAVERS;
    return { secondsPerQuaver, swingUnitQuavers: 1, swingDelays: COMPOUND_SWING_DELAYS };
  }
  const writtenBeatQuavers = QUAVERS_PER_WHOLE_NOTE / denominator;
  const beatQuavers = isCountedInTwo ? (writtenBeatQuavers * numerator) / 2 : writtenBeatQuavers;
  return {
    secondsPerQuaver: secondsPerBeat / beatQuavers,
    swingUnitQuavers: beatQuavers / (isCountedInTwo ? 4 : 2),
    swingDelays: [0, 2 * swingRatio - 1],
  };
}
