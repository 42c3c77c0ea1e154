import {
  MIDDLE_C_MIDI_PITCH,
  SEMITONES_PER_OCTAVE,
} from '@tune-tracker/core/notation/pitch-reader.ts';

const STEPS_PER_OCTAVE = 7;
/** The middle line of the treble staff is the B above middle C. */
const MIDDLE_LINE_STEP = 6;

/** The lowest pitch class on each letter from D to B: C♯, F♯ and G♯ are sharps; E♭ and B♭ are flats. */
const FIRST_PITCH_CLASS_BY_LETTER = [2, 3, 5, 7, 9, 10];

/** Returns the lines and spaces from the treble staff's middle line up to `midiPitch`. */
export function getStaffPosition(midiPitch: number): number {
  const octave = Math.floor((midiPitch - MIDDLE_C_MIDI_PITCH) / SEMITONES_PER_OCTAVE);
  const pitchClass = midiPitch % SEMITONES_PER_OCTAVE;
  const letterIndex = FIRST_PITCH_CLASS_BY_LETTER.filter((first) => first <= pitchClass).length;
  return octave * STEPS_PER_OCTAVE + letterIndex - MIDDLE_LINE_STEP;
}
