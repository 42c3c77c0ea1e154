import type { KeySignature } from 'abcjs';
import {
  getAlteration,
  getDegree,
  getNaturalMidiPitch,
  NOTE_LETTERS,
  SEMITONES_PER_OCTAVE,
} from './staff-pitch.ts';

const MAX_SHARP_COUNT = 6;

export interface Interval {
  semitones: number;
  /** Lines and spaces. */
  staffSteps: number;
}

/** Spells `semitones` so that it moves `key` to a signature of five flats to six sharps. */
export function selectInterval(key: KeySignature | undefined, semitones: number): Interval {
  const sharpCount = (key?.accidentals ?? []).reduce((sum, { acc }) => sum + getAlteration(acc), 0);
  // A semitone adds a sharp to each of the seven letters, and a staff step removes twelve.
  const excessSharpCount = sharpCount + semitones * NOTE_LETTERS.length - MAX_SHARP_COUNT;
  return { semitones, staffSteps: Math.ceil(excessSharpCount / SEMITONES_PER_OCTAVE) };
}

/** Returns the alteration of the note `interval` away from the given one. */
export function transposeAlteration(
  staffPosition: number,
  alteration: number,
  { semitones, staffSteps }: Interval,
): number {
  const midiPitch = getNaturalMidiPitch(staffPosition) + alteration + semitones;
  return midiPitch - getNaturalMidiPitch(staffPosition + staffSteps);
}

/** `noteName` is a capital letter, optionally followed by "#" or "b". */
export function transposeNoteName(noteName: string, interval: Interval): string {
  const degree = NOTE_LETTERS.indexOf(noteName.charAt(0));
  const writtenAlteration = Number(noteName.endsWith('#')) - Number(noteName.endsWith('b'));
  const alteration = transposeAlteration(degree, writtenAlteration, interval);
  const letter = NOTE_LETTERS.charAt(getDegree(degree + interval.staffSteps));
  return letter + (alteration > 0 ? '#' : 'b').repeat(Math.abs(alteration));
}
