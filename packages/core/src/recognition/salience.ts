import FFT from 'fft.js';
import { computeMovingMean } from './statistics.ts';

export const ANALYSIS_RATE_HZ = 12_000;
export const WINDOW_SAMPLES = 1_024;
export const HOP_SAMPLES = 256;
export const FRAMES_PER_SECOND = ANALYSIS_RATE_HZ / HOP_SAMPLES;

/** G3, the fiddle's lowest string. */
export const LOWEST_MIDI_PITCH = 55;
/** Up to D sharp 6. A higher note is found an octave down, where it is the second harmonic. */
export const PITCH_COUNT = 33;
/** Tuning offsets per semitone, starting half a semitone flat. */
export const TUNING_COUNT = 4;

const HARMONIC_COUNT = 5;
const HARMONIC_DECAY = 0.8;
const ENVELOPE_WIDTH_HZ = 400;
const ENVELOPE_WEIGHT = 0.8;
/** Keeps digital silence from dividing by zero. */
const MIN_ENVELOPE = 1e-9;

const BIN_COUNT = WINDOW_SAMPLES / 2;
const BIN_WIDTH_HZ = ANALYSIS_RATE_HZ / WINDOW_SAMPLES;

function getFundamentalBin(salienceIndex: number): number {
  const midiPitch = LOWEST_MIDI_PITCH - 0.5 + salienceIndex / TUNING_COUNT;
  return (440 * 2 ** ((midiPitch - 69) / 12)) / BIN_WIDTH_HZ;
}

/** Keeps what rises above the local spectral envelope, which is mostly crowd noise. */
function whitenSpectrum(magnitudes: Float32Array): Float32Array {
  const envelope = computeMovingMean(magnitudes, Math.round(ENVELOPE_WIDTH_HZ / BIN_WIDTH_HZ / 2));
  const whitened = new Float32Array(BIN_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const excess = magnitudes[bin]! - ENVELOPE_WEIGHT * envelope[bin]!;
    if (excess > 0 && envelope[bin]! > MIN_ENVELOPE) {
      // excess^0.75 / envelope^0.5: compressed, so that agreeing harmonics outweigh one loud peak.
      whitened[bin] = Math.sqrt((excess * Math.sqrt(excess)) / envelope[bin]!);
    }
  }
  return whitened;
}

/** Measures how strongly each pitch sounds in one window of audio. */
export class SalienceAnalyzer {
  private readonly fft = new FFT(WINDOW_SAMPLES);
  private readonly windowedSamples = new Float64Array(WINDOW_SAMPLES);
  private readonly spectrum = new Float64Array(2 * WINDOW_SAMPLES);
  private readonly hannWindow = Float32Array.from(
    { length: WINDOW_SAMPLES },
    (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / WINDOW_SAMPLES),
  );
  private readonly fundamentalBins = Float32Array.from(
    { length: PITCH_COUNT * TUNING_COUNT },
    (_, salienceIndex) => getFundamentalBin(salienceIndex),
  );

  /** Returns the weighted sum of harmonics at each `pitchIndex * TUNING_COUNT + tuningIndex`. */
  computeSalience(samples: Float32Array): Float32Array {
    const whitened = whitenSpectrum(this.computeMagnitudes(samples));
    return this.fundamentalBins.map((fundamentalBin) => {
      let sum = 0;
      let weight = 1;
      for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
        const bin = Math.floor(harmonic * fundamentalBin);
        if (bin + 1 >= BIN_COUNT) break;
        const fraction = harmonic * fundamentalBin - bin;
        sum += weight * ((1 - fraction) * whitened[bin]! + fraction * whitened[bin + 1]!);
        weight *= HARMONIC_DECAY;
      }
      return sum;
    });
  }

  private computeMagnitudes(samples: Float32Array): Float32Array {
    const { windowedSamples, hannWindow, spectrum } = this;
    for (let index = 0; index < WINDOW_SAMPLES; index++) {
      windowedSamples[index] = samples[index]! * hannWindow[index]!;
    }
    this.fft.realTransform(spectrum, windowedSamples);
    const magnitudes = new Float32Array(BIN_COUNT);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = spectrum[2 * bin]!;
      const imaginary = spectrum[2 * bin + 1]!;
      magnitudes[bin] = Math.sqrt(real * real + imaginary * imaginary);
    }
    return magnitudes;
  }
}
