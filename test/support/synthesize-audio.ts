import { FeatureExtractor } from '@tune-tracker/core/recognition/feature-extractor.ts';
import { runSteps } from '@tune-tracker/core/recognition/steps.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import { parseAbcMelody } from '@tune-tracker/core/tunes/abc-notes.ts';
import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';

export const DEFAULT_SAMPLE_RATE_HZ = 16_000;

const HARMONIC_AMPLITUDES = [0.12, 0.07, 0.05, 0.03];
const FADE_SECONDS = 0.015;

interface AudioOptions {
  durationSeconds?: number;
  sampleRateHz?: number;
  /** Peak amplitude of white noise. At 0.18 it is as loud as the melody. */
  noiseAmplitude?: number;
  seed?: number;
}

interface PerformanceOptions extends AudioOptions {
  quaversPerSecond?: number;
  startQuaver?: number;
  /** A fraction plays out of tune. */
  transposeSemitones?: number;
  /** Duration of the first quaver of each pair over that of the second. */
  swingRatio?: number;
}

/** Returns reproducible white noise. */
export function synthesizeNoise(options: AudioOptions = {}): Float32Array {
  const {
    durationSeconds = 10,
    sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
    noiseAmplitude = 0.1,
  } = options;
  let state = options.seed ?? 1;
  return new Float32Array(Math.round(durationSeconds * sampleRateHz)).map(() => {
    state = (state * 48_271) % 2_147_483_647;
    return noiseAmplitude * (state / 2 ** 30 - 1);
  });
}

function applySwing(quavers: number, swingRatio: number): number {
  const distanceFromBeat = 1 - Math.abs((quavers % 2) - 1);
  return quavers + (distanceFromBeat * (swingRatio - 1)) / (swingRatio + 1);
}

function addNote(samples: Float32Array, cyclesPerSample: number, fadeSampleCount: number): void {
  // Jest resolves each access to a global through its sandbox, which is slow in a hot loop.
  const { min, sin, PI } = Math;
  for (const [harmonicIndex, amplitude] of HARMONIC_AMPLITUDES.entries()) {
    const radiansPerSample = 2 * PI * cyclesPerSample * (harmonicIndex + 1);
    if (radiansPerSample >= PI) break;
    for (let index = 0; index < samples.length; index++) {
      const envelope = min(1, index / fadeSampleCount, (samples.length - index) / fadeSampleCount);
      samples[index]! += amplitude * envelope * sin(radiansPerSample * index);
    }
  }
}

/** Returns mono samples of `source` played round and round on one instrument. */
export function synthesizeTuneAudio(
  source: AbcSource,
  options: PerformanceOptions = {},
): Float32Array {
  const { sampleRateHz = DEFAULT_SAMPLE_RATE_HZ, quaversPerSecond = 6, startQuaver = 0 } = options;
  const { transposeSemitones = 0, swingRatio = 1 } = options;
  const samples = synthesizeNoise({ noiseAmplitude: 0.01, ...options });
  const melody = parseAbcMelody(source);
  const getSampleIndex = (quavers: number) =>
    Math.max(
      0,
      Math.round(
        ((applySwing(quavers, swingRatio) - startQuaver) / quaversPerSecond) * sampleRateHz,
      ),
    );

  for (let offset = 0; getSampleIndex(offset) < samples.length; offset += melody.durationQuavers) {
    for (const { midiPitch, startQuavers, durationQuavers } of melody.notes) {
      const frequencyHz = 440 * 2 ** ((midiPitch + transposeSemitones - 69) / 12);
      const noteSamples = samples.subarray(
        getSampleIndex(offset + startQuavers),
        getSampleIndex(offset + startQuavers + durationQuavers),
      );
      addNote(noteSamples, frequencyHz / sampleRateHz, FADE_SECONDS * sampleRateHz);
    }
  }
  return samples;
}

/** Passes `samples` through the real extractor. */
export function extractFeatures(
  samples: Float32Array,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
): TuneFeatures {
  const extractor = new FeatureExtractor(sampleRateHz);
  extractor.addSamples(samples);
  return runSteps(extractor.extractFeatures());
}
