import type { MelodyStrengths } from './melody-strengths.ts';
import { getPitchClass, PITCH_CLASS_COUNT } from './pitch-class.ts';
import { LOWEST_MIDI_PITCH, PITCH_COUNT } from './salience.ts';
import { computeMean, computeZScores, findMaximumIndex } from './statistics.ts';
import type { Steps } from './steps.ts';
import { MAX_QUAVER_COUNT, MAX_SCORE, SCORE_SCALE, type QuaverScores } from './tune-features.ts';

const FIFTH_SEMITONES = 7;
/** Share of a note's strength that its third harmonic adds to the pitch class a fifth above. */
const FIFTH_LEAKAGE = 0.25;
/** Share of a score that depends on the octave. Small, as whistles and banjos play in another. */
const OCTAVE_WEIGHT = 0.4;

const PITCH_CLASS_BY_INDEX = Array.from({ length: PITCH_COUNT }, (_, pitchIndex) =>
  getPitchClass(LOWEST_MIDI_PITCH + pitchIndex),
);

/** Returns the highest of the octaves of each pitch class, from C. */
export function foldOctaves(valuesByPitch: number[]): number[] {
  const maximums = new Array<number>(PITCH_CLASS_COUNT).fill(0);
  valuesByPitch.forEach((value, pitchIndex) => {
    const pitchClass = PITCH_CLASS_BY_INDEX[pitchIndex]!;
    if (value > maximums[pitchClass]!) maximums[pitchClass] = value;
  });
  return maximums;
}

function computePitchClassZScores(pitchStrengths: number[]): Float32Array {
  const energies = new Float32Array(PITCH_CLASS_COUNT);
  pitchStrengths.forEach((strength, pitchIndex) => {
    energies[PITCH_CLASS_BY_INDEX[pitchIndex]!]! += strength * strength;
  });
  const classStrengths = energies.map(Math.sqrt);
  return computeZScores(
    classStrengths.map((strength, pitchClass) => {
      const rootStrength = classStrengths[getPitchClass(pitchClass - FIFTH_SEMITONES)]!;
      return Math.max(0, strength - FIFTH_LEAKAGE * rootStrength);
    }),
  );
}

/** The strongest octave gets its pitch class's whole score, and a weaker octave gets less. */
function scoreQuaver(pitchStrengths: number[]): number[] {
  const zScores = computePitchClassZScores(pitchStrengths);
  const strongestOctaves = foldOctaves(pitchStrengths);
  return PITCH_CLASS_BY_INDEX.map((pitchClass, pitchIndex) => {
    if (zScores[pitchClass]! <= 0) return 0;
    const classScore = Math.min(MAX_SCORE, SCORE_SCALE * zScores[pitchClass]!);
    const octaveDeficit = 1 - pitchStrengths[pitchIndex]! / strongestOctaves[pitchClass]!;
    return Math.round(classScore * (1 - OCTAVE_WEIGHT * octaveDeficit));
  });
}

/** Scores every pitch in each quaver between consecutive `startFrames`. */
export function* computeQuaverScores(
  strengths: MelodyStrengths,
  startFrames: number[],
): Steps<QuaverScores> {
  const quaverScores: QuaverScores = [];
  for (const [quaverIndex, endFrame] of startFrames.slice(1, MAX_QUAVER_COUNT + 1).entries()) {
    const startFrame = startFrames[quaverIndex];
    quaverScores.push(
      scoreQuaver(strengths.map((values) => computeMean(values, startFrame, endFrame))),
    );
    yield;
  }
  return quaverScores;
}

/** Returns the intervals between the best pitch of each quaver and that of the next. */
export function convertScoresToIntervals(quaverScores: QuaverScores): number[] {
  const pitches = quaverScores.map(findMaximumIndex);
  return pitches.slice(1).map((pitch, index) => pitch - pitches[index]!);
}

/** Returns the scores of a perfectly clear performance of `intervals` from C, in every octave. */
export function convertIntervalsToScores(intervals: number[]): QuaverScores {
  let playedClass = 0;
  return [0, ...intervals].slice(0, MAX_QUAVER_COUNT).map((interval) => {
    playedClass = getPitchClass(playedClass + interval);
    return PITCH_CLASS_BY_INDEX.map((pitchClass) => (pitchClass === playedClass ? MAX_SCORE : 0));
  });
}
