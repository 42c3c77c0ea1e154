import { SEMITONES_PER_OCTAVE } from '../notation/staff-pitch.ts';

export const SAMPLE_RATE_HZ = 22_050;

const CONCERT_A_HZ = 440;
const CONCERT_A_MIDI_PITCH = 69;
/** A power of two, so that a bit mask wraps the phase. */
const WAVETABLE_LENGTH = 4096;
const ATTACK_SAMPLE_COUNT = Math.round(0.004 * SAMPLE_RATE_HZ);

/** Returns one cycle of a wave; `amplitudes[0]` is the fundamental's. */
function buildWavetable(amplitudes: number[]): Float32Array {
  const wavetable = new Float32Array(WAVETABLE_LENGTH);
  amplitudes.forEach((amplitude, harmonicIndex) => {
    const radiansPerSample = (2 * Math.PI * (harmonicIndex + 1)) / WAVETABLE_LENGTH;
    for (let index = 0; index < WAVETABLE_LENGTH; index++) {
      wavetable[index]! += amplitude * Math.sin(index * radiansPerSample);
    }
  });
  return wavetable;
}

function getDecayPerSample(timeConstantSeconds: number): number {
  return Math.exp(-1 / (timeConstantSeconds * SAMPLE_RATE_HZ));
}

// Two layers model a plucked string: high harmonics that decay quickly, and low ones that sustain.
// The amplitudes of both layers sum to 1, so a tone never exceeds its `peakAmplitude`.
const BODY_AMPLITUDES = [0.42, 0.15, 0.05];
const PLUCK_AMPLITUDES = [0.06, 0.11, 0.09, 0.06, 0.035, 0.025];
const BODY_DECAY = getDecayPerSample(1.1);
const PLUCK_DECAY = getDecayPerSample(0.13);

export interface Tone {
  midiPitch: number;
  peakAmplitude: number;
  sampleCount: number;
}

/** Returns a function that renders tones. Creating it builds the wavetables that they share. */
export function createToneRenderer(): (tone: Tone) => Int16Array {
  const bodyWavetable = buildWavetable(BODY_AMPLITUDES);
  const pluckWavetable = buildWavetable(PLUCK_AMPLITUDES);

  return ({ midiPitch, peakAmplitude, sampleCount }) => {
    const octavesAboveConcertA = (midiPitch - CONCERT_A_MIDI_PITCH) / SEMITONES_PER_OCTAVE;
    const phaseStep =
      (CONCERT_A_HZ * 2 ** octavesAboveConcertA * WAVETABLE_LENGTH) / SAMPLE_RATE_HZ;
    const samples = new Int16Array(sampleCount);
    let bodyGain = peakAmplitude;
    let pluckGain = peakAmplitude;
    for (let index = 0; index < sampleCount; index++) {
      const phase = (index * phaseStep) & (WAVETABLE_LENGTH - 1);
      samples[index] = bodyWavetable[phase]! * bodyGain + pluckWavetable[phase]! * pluckGain;
      bodyGain *= BODY_DECAY;
      pluckGain *= PLUCK_DECAY;
    }
    for (let index = 0; index < Math.min(ATTACK_SAMPLE_COUNT, sampleCount); index++) {
      samples[index]! *= index / ATTACK_SAMPLE_COUNT;
    }
    return samples;
  };
}
