import {
  MIDDLE_C_MIDI_PITCH,
  MIDDLE_LINE_POSITION,
  NOTE_LETTERS,
  SEMITONES_PER_OCTAVE,
} from '@tune-tracker/core/notation/staff-pitch.ts';

/** The lowest pitch class on each letter from D to B: C♯, F♯ and G♯ are sharps; E♭ and B♭ are flats. */
const FIRST_PITCH_CLASS_BY_LETTER = [2, 3, 5, 7, 9, 10];

/** Returns the lines and spaces from the treble staff's middle line up to `midiPitch`. */
export function getStaffPosition(midiPitch: number): number {
  const octave = Math.floor((midiPitch - MIDDLE_C_MIDI_PITCH) / SEMITONES_PER_OCTAVE);
  const pitchClass = midiPitch % SEMITONES_PER_OCTAVE;
  const letterIndex = FIRST_PITCH_CLASS_BY_LETTER.filter((first) => first <= pitchClass).length;
  return octave * NOTE_LETTERS.length + letterIndex - MIDDLE_LINE_POSITION;
}
