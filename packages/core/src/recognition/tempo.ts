import FFT from 'fft.js';
import type { MelodyStrengths } from './melody-strengths.ts';
import { FRAMES_PER_SECOND } from './salience.ts';
import { computeMovingMean, computeZScores } from './statistics.ts';
import type { Steps } from './steps.ts';

const ONSET_LAG_FRAMES = 2;
const ONSET_MEAN_RADIUS_FRAMES = 12;
const MIN_QUAVERS_PER_SECOND = 2.1;
const MAX_QUAVERS_PER_SECOND = 9.5;
/** At least the frame count of the longest recording. */
const SPECTRUM_SIZE = 2_048;
const BIN_WIDTH_HZ = FRAMES_PER_SECOND / SPECTRUM_SIZE;
/**
 * The quavers per pulse to try for each spectral peak, strongest peak first. A pulse can be a
 * quaver, a crotchet, a semiquaver, a triplet, or a jig's beat or half beat.
 */
const QUAVERS_PER_PULSE_BY_PEAK = [[1, 2, 1 / 2, 2 / 3, 3 / 2, 3], [1, 2], [1]];
/** Quavers, crotchets and dotted crotchets. */
const QUAVER_GROUP_SIZES = [1, 2, 3];
/** Tempos closer than this fraction give the same quavers. */
const MIN_TEMPO_DIFFERENCE = 0.07;

interface TempoEstimate {
  quaversPerSecond: number;
  /** Amplitude of the onset curve at this tempo and at its beats. */
  periodicity: number;
}

/** Returns how strongly a note starts in each frame, with mean 0 and variance 1. */
export function* computeOnsetCurve(strengths: MelodyStrengths): Steps<Float32Array> {
  const energies = new Float32Array(strengths[0]!.length);
  for (const pitchStrengths of strengths) {
    for (let frameIndex = ONSET_LAG_FRAMES; frameIndex < energies.length; frameIndex++) {
      const rise = pitchStrengths[frameIndex]! - pitchStrengths[frameIndex - ONSET_LAG_FRAMES]!;
      if (rise > 0) energies[frameIndex - ONSET_LAG_FRAMES / 2]! += rise * rise;
    }
    yield;
  }
  const rises = energies.map(Math.sqrt);
  const localMeans = computeMovingMean(rises, ONSET_MEAN_RADIUS_FRAMES);
  return computeZScores(rises.map((rise, frameIndex) => rise - localMeans[frameIndex]!));
}

function isPlayableTempo(quaversPerSecond: number): boolean {
  return quaversPerSecond >= MIN_QUAVERS_PER_SECOND && quaversPerSecond <= MAX_QUAVERS_PER_SECOND;
}

function computeAmplitudes(onsetCurve: Float32Array): Float32Array {
  const paddedCurve = new Float64Array(SPECTRUM_SIZE);
  paddedCurve.set(onsetCurve);
  const spectrum = new Float64Array(2 * SPECTRUM_SIZE);
  new FFT(SPECTRUM_SIZE).realTransform(spectrum, paddedCurve);
  return new Float32Array(SPECTRUM_SIZE / 2).map(
    (_, bin) => Math.hypot(spectrum[2 * bin]!, spectrum[2 * bin + 1]!) / onsetCurve.length,
  );
}

/** Returns the playable pulse rates in hertz at which `amplitudes` peaks, strongest first. */
function findPulseRates(amplitudes: Float32Array): number[] {
  return [...amplitudes.keys()]
    .filter((bin) => isPlayableTempo(bin * BIN_WIDTH_HZ))
    .filter((bin) => amplitudes[bin]! > Math.max(amplitudes[bin - 1]!, amplitudes[bin + 1]!))
    .sort((first, second) => amplitudes[second]! - amplitudes[first]!)
    .map((bin) => bin * BIN_WIDTH_HZ);
}

/** Returns the distinct tempos that could explain `onsetCurve`; none for silence. */
export function estimateTempos(onsetCurve: Float32Array): TempoEstimate[] {
  const amplitudes = computeAmplitudes(onsetCurve);
  const relatedTempos = findPulseRates(amplitudes).flatMap(
    (pulseRate, rank) => QUAVERS_PER_PULSE_BY_PEAK[rank]?.map((ratio) => ratio * pulseRate) ?? [],
  );

  const tempos: number[] = [];
  for (const tempo of relatedTempos.filter(isPlayableTempo)) {
    const isNew = tempos.every((other) => Math.abs(tempo / other - 1) >= MIN_TEMPO_DIFFERENCE);
    if (isNew) tempos.push(tempo);
  }
  return tempos.map((quaversPerSecond) => ({
    quaversPerSecond,
    periodicity: QUAVER_GROUP_SIZES.reduce(
      (sum, size) => sum + amplitudes[Math.round(quaversPerSecond / size / BIN_WIDTH_HZ)]!,
      0,
    ),
  }));
}
