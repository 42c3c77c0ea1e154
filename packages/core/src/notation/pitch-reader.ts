import type { AccidentalName, KeySignature } from 'abcjs';

export const MIDDLE_C_MIDI_PITCH = 60;
export const SEMITONES_PER_OCTAVE = 12;
export const NOTE_LETTERS = 'CDEFGAB';

const NATURAL_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const ACCIDENTAL_SEMITONES: Record<AccidentalName, number> = {
  dblflat: -2,
  flat: -1,
  quarterflat: 0,
  natural: 0,
  quartersharp: 0,
  sharp: 1,
  dblsharp: 2,
};

/** Returns the index in NOTE_LETTERS of the note at `staffPosition`. */
export function getDegree(staffPosition: number): number {
  return ((staffPosition % NOTE_LETTERS.length) + NOTE_LETTERS.length) % NOTE_LETTERS.length;
}

export function getNaturalMidiPitch(staffPosition: number): number {
  const octave = Math.floor(staffPosition / NOTE_LETTERS.length);
  const semitones = NATURAL_SEMITONES[getDegree(staffPosition)] ?? 0;
  return MIDDLE_C_MIDI_PITCH + octave * SEMITONES_PER_OCTAVE + semitones;
}

/** Converts staff positions to MIDI pitches under the key signature and the bar's accidentals. */
export class PitchReader {
  private keyAccidentalsByDegree = new Map<number, AccidentalName>();
  private readonly barAccidentalsByPosition = new Map<number, AccidentalName>();

  setKey(key: KeySignature | undefined): void {
    this.keyAccidentalsByDegree = new Map(
      key?.accidentals?.map(({ note, acc }) => [NOTE_LETTERS.indexOf(note.toUpperCase()), acc]),
    );
  }

  clearBarAccidentals(): void {
    this.barAccidentalsByPosition.clear();
  }

  /** `staffPosition` counts lines and spaces upwards from middle C. */
  readMidiPitch(staffPosition: number, writtenAccidental: AccidentalName | undefined): number {
    if (writtenAccidental !== undefined) {
      this.barAccidentalsByPosition.set(staffPosition, writtenAccidental);
    }
    const accidental =
      this.barAccidentalsByPosition.get(staffPosition) ??
      this.keyAccidentalsByDegree.get(getDegree(staffPosition)) ??
      'natural';
    return getNaturalMidiPitch(staffPosition) + ACCIDENTAL_SEMITONES[accidental];
  }
}
