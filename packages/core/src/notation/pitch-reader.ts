import type { AccidentalName, KeySignature } from 'abcjs';

const MIDDLE_C_MIDI_PITCH = 60;
const NOTE_LETTERS = 'CDEFGAB';
const NATURAL_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

export const SEMITONES_PER_OCTAVE = 12;

const ACCIDENTAL_SEMITONES: Record<AccidentalName, number> = {
  dblflat: -2,
  flat: -1,
  quarterflat: 0,
  natural: 0,
  quartersharp: 0,
  sharp: 1,
  dblsharp: 2,
};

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
    const octave = Math.floor(staffPosition / NOTE_LETTERS.length);
    const degree = staffPosition - octave * NOTE_LETTERS.length;
    const accidental =
      this.barAccidentalsByPosition.get(staffPosition) ??
      this.keyAccidentalsByDegree.get(degree) ??
      'natural';
    const naturalSemitones = octave * SEMITONES_PER_OCTAVE + (NATURAL_SEMITONES[degree] ?? 0);
    return MIDDLE_C_MIDI_PITCH + naturalSemitones + ACCIDENTAL_SEMITONES[accidental];
  }
}
