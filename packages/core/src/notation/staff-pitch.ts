// A staff position counts lines and spaces upwards from middle C.
import type { AccidentalName } from 'abcjs';
import { InvalidAbcError } from '../tunes/abc-source.ts';

export const MIDDLE_C_MIDI_PITCH = 60;
export const SEMITONES_PER_OCTAVE = 12;
export const NOTE_LETTERS = 'CDEFGAB';
/** The B in the middle of the treble staff. */
export const MIDDLE_LINE_POSITION = 6;

const NATURAL_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const STAFF_LINES_PER_SIDE = 2;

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

/** Returns the index in NOTE_LETTERS of the note at `staffPosition`. */
export function getDegree(staffPosition: number): number {
  return ((staffPosition % NOTE_LETTERS.length) + NOTE_LETTERS.length) % NOTE_LETTERS.length;
}

export function getNaturalMidiPitch(staffPosition: number): number {
  const octave = Math.floor(staffPosition / NOTE_LETTERS.length);
  const semitones = NATURAL_SEMITONES[getDegree(staffPosition)] ?? 0;
  return MIDDLE_C_MIDI_PITCH + octave * SEMITONES_PER_OCTAVE + semitones;
}

export function countLedgerLines(staffPosition: number): number {
  const linesFromMiddle = Math.floor(Math.abs(staffPosition - MIDDLE_LINE_POSITION) / 2);
  return Math.max(0, linesFromMiddle - STAFF_LINES_PER_SIDE);
}
