import FFT from 'fft.js';
import type { Chromagram } from './chromagram.ts';
import { FRAMES_PER_SECOND } from './salience.ts';
import { computeMovingMean, computeZScores } from './statistics.ts';

const ONSET_LAG_FRAMES = 2;
const ONSET_MEAN_RADIUS_FRAMES = 12;
const MIN_QUAVERS_PER_SECOND = 2.8;
const MAX_QUAVERS_PER_SECOND = 9.5;
/** At least the frame count of the longest recording. */
const SPECTRUM_SIZE = 2_048;
const PEAK_COUNT = 2;
/** The strongest pulse can be a crotchet, a semiquaver or a triplet instead of a quaver. */
const RELATED_TEMPO_RATIOS = [2, 1 / 2, 3 / 2, 2 / 3];
/** Tempos closer than this fraction give the same quavers. */
const MIN_TEMPO_DIFFERENCE = 0.06;

/** Returns how strongly a note starts in each frame, with mean 0 and variance 1. */
export function computeOnsetCurve(chromagram: Chromagram): Float32Array {
  const energies = new Float32Array(chromagram[0]!.length);
  for (const strengths of chromagram) {
    for (let frameIndex = ONSET_LAG_FRAMES; frameIndex < strengths.length; frameIndex++) {
      const rise = strengths[frameIndex]! - strengths[frameIndex - ONSET_LAG_FRAMES]!;
      if (rise > 0) energies[frameIndex]! += rise * rise;
    }
  }
  const rises = energies.map(Math.sqrt);
  const localMeans = computeMovingMean(rises, ONSET_MEAN_RADIUS_FRAMES);
  return computeZScores(rises.map((rise, frameIndex) => rise - localMeans[frameIndex]!));
}

function isPlayableTempo(quaversPerSecond: number): boolean {
  return quaversPerSecond >= MIN_QUAVERS_PER_SECOND && quaversPerSecond <= MAX_QUAVERS_PER_SECOND;
}

/** Returns the playable tempos at which the spectrum of `onsetCurve` peaks, strongest first. */
function findPeakTempos(onsetCurve: Float32Array): number[] {
  const paddedCurve = new Float64Array(SPECTRUM_SIZE);
  paddedCurve.set(onsetCurve);
  const spectrum = new Float64Array(2 * SPECTRUM_SIZE);
  new FFT(SPECTRUM_SIZE).realTransform(spectrum, paddedCurve);
  const getPower = (bin: number) => spectrum[2 * bin]! ** 2 + spectrum[2 * bin + 1]! ** 2;

  const peaks: { tempo: number; power: number }[] = [];
  for (let bin = 1; bin < SPECTRUM_SIZE / 2; bin++) {
    const tempo = (bin * FRAMES_PER_SECOND) / SPECTRUM_SIZE;
    const power = getPower(bin);
    if (isPlayableTempo(tempo) && power > getPower(bin - 1) && power >= getPower(bin + 1)) {
      peaks.push({ tempo, power });
    }
  }
  return peaks.sort((first, second) => second.power - first.power).map((peak) => peak.tempo);
}

/** Returns the plausible tempos in quavers per second, the most likely first. */
export function estimateTempos(onsetCurve: Float32Array): number[] {
  const peakTempos = findPeakTempos(onsetCurve).slice(0, PEAK_COUNT);
  const [strongestTempo] = peakTempos;
  if (strongestTempo === undefined) return [];
  const relatedTempos = RELATED_TEMPO_RATIOS.map((ratio) => ratio * strongestTempo);

  const tempos: number[] = [];
  for (const tempo of [...peakTempos, ...relatedTempos.filter(isPlayableTempo)]) {
    const isNew = tempos.every((other) => Math.abs(tempo / other - 1) >= MIN_TEMPO_DIFFERENCE);
    if (isNew) tempos.push(tempo);
  }
  return tempos;
}
