import type { AccidentalName, KeySignature } from 'abcjs';
import { InvalidAbcError } from '../tunes/abc-source.ts';
import {
  getDegree,
  getNaturalMidiPitch,
  NOTE_LETTERS,
  SEMITONES_PER_OCTAVE,
} from './pitch-reader.ts';

/** An alteration is the number of semitones by which an accidental raises a natural note. */
const ALTERATION_BY_ACCIDENTAL = new Map<AccidentalName, number>([
  ['dblflat', -2],
  ['flat', -1],
  ['quarterflat', -0.5],
  ['natural', 0],
  ['quartersharp', 0.5],
  ['sharp', 1],
  ['dblsharp', 2],
]);
const MAX_SHARP_COUNT = 6;

export interface Interval {
  semitones: number;
  /** Lines and spaces. */
  staffSteps: number;
}

export function getAlteration(accidental: AccidentalName = 'natural'): number {
  return ALTERATION_BY_ACCIDENTAL.get(accidental) ?? 0;
}

/** @throws InvalidAbcError when no sign exists for `alteration`, as for a triple sharp. */
export function getAccidental(alteration: number): AccidentalName {
  for (const [accidental, value] of ALTERATION_BY_ACCIDENTAL) {
    if (value === alteration) return accidental;
  }
  throw new InvalidAbcError(`Transposed note has no accidental sign: alteration=${alteration}`);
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
