import { getPitchClass, PITCH_CLASS_COUNT } from './pitch-class.ts';
import { FRAMES_PER_SECOND, LOWEST_MIDI_PITCH, PITCH_COUNT, TUNING_COUNT } from './salience.ts';
import { computeMovingMean } from './statistics.ts';
import type { Steps } from './steps.ts';

const DRONE_WINDOW_SECONDS = 2;
const DRONE_WEIGHT = 0.7;
const REVERBERATION_DELAY_FRAMES = 4;
const REVERBERATION_WEIGHT = 0.3;

/** The melody's strength as `chromagram[pitchClass][frameIndex]`. */
export type Chromagram = Float32Array[];

/** Removes from one pitch's salience what persists: drones, backing chords and reverberation. */
function suppressSustainedSound(salience: Float32Array): Float32Array {
  const drone = computeMovingMean(
    salience,
    Math.round((DRONE_WINDOW_SECONDS * FRAMES_PER_SECOND) / 2),
  );
  return salience.map((value, frameIndex) => {
    const reverberation = salience[Math.max(0, frameIndex - REVERBERATION_DELAY_FRAMES)]!;
    return Math.max(
      0,
      value - DRONE_WEIGHT * drone[frameIndex]! - REVERBERATION_WEIGHT * reverberation,
    );
  });
}

/** Folds the octaves of `salienceFrames`, read at `tuningIndex`, into pitch classes. */
export function* computeChromagram(
  salienceFrames: Float32Array[],
  tuningIndex: number,
): Steps<Chromagram> {
  const frameCount = salienceFrames.length;
  const chromagram = Array.from({ length: PITCH_CLASS_COUNT }, () => new Float32Array(frameCount));
  for (let pitchIndex = 0; pitchIndex < PITCH_COUNT; pitchIndex++) {
    const salienceIndex = pitchIndex * TUNING_COUNT + tuningIndex;
    const melody = suppressSustainedSound(
      new Float32Array(salienceFrames.map((frame) => frame[salienceIndex]!)),
    );
    const strengths = chromagram[getPitchClass(LOWEST_MIDI_PITCH + pitchIndex)]!;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      strengths[frameIndex] = Math.max(strengths[frameIndex]!, melody[frameIndex]!);
    }
    yield;
  }
  return chromagram;
}
