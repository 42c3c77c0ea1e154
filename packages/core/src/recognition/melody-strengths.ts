import { FRAMES_PER_SECOND, LOWEST_MIDI_PITCH, PITCH_COUNT, TUNING_COUNT } from './salience.ts';
import { computeMean } from './statistics.ts';
import type { Steps } from './steps.ts';

const DRONE_WEIGHT = 0.6;
const REVERBERATION_DELAY_FRAMES = Math.round(0.15 * FRAMES_PER_SECOND);
const REVERBERATION_WEIGHT = 0.2;
/** Below E4 there is more speech and guitar than melody, so the weight falls linearly. */
const FULL_WEIGHT_MIDI_PITCH = 64;
const LOWEST_PITCH_WEIGHT = 0.3;

/** The evidence that the melody is on a pitch, as `strengths[pitchIndex][frameIndex]`. */
export type MelodyStrengths = Float32Array[];

function getPitchWeight(pitchIndex: number): number {
  const fraction = Math.min(1, pitchIndex / (FULL_WEIGHT_MIDI_PITCH - LOWEST_MIDI_PITCH));
  return LOWEST_PITCH_WEIGHT + fraction * (1 - LOWEST_PITCH_WEIGHT);
}

/** Removes from one pitch's salience what persists: drones, backing chords and reverberation. */
function suppressSustainedSound(salience: Float32Array): Float32Array {
  const drone = DRONE_WEIGHT * computeMean(salience);
  return salience.map((value, frameIndex) => {
    const earlierValue = salience[Math.max(0, frameIndex - REVERBERATION_DELAY_FRAMES)]!;
    return Math.max(0, value - drone - REVERBERATION_WEIGHT * earlierValue);
  });
}

/** Separates the melody from the rest of `salienceFrames`, which it reads at `tuningIndex`. */
export function* computeMelodyStrengths(
  salienceFrames: Float32Array[],
  tuningIndex: number,
): Steps<MelodyStrengths> {
  const strengths: MelodyStrengths = [];
  for (let pitchIndex = 0; pitchIndex < PITCH_COUNT; pitchIndex++) {
    const weight = getPitchWeight(pitchIndex);
    const salienceIndex = pitchIndex * TUNING_COUNT + tuningIndex;
    const salience = salienceFrames.map((frame) => weight * frame[salienceIndex]!);
    strengths.push(suppressSustainedSound(new Float32Array(salience)));
    yield;
  }
  return strengths;
}
