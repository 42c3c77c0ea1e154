import type { AccidentalName, KeySignature } from 'abcjs';
import { getAlteration, getDegree, getNaturalMidiPitch, NOTE_LETTERS } from './staff-pitch.ts';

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

  readMidiPitch(staffPosition: number, writtenAccidental: AccidentalName | undefined): number {
    if (writtenAccidental !== undefined) {
      this.barAccidentalsByPosition.set(staffPosition, writtenAccidental);
    }
    const accidental =
      this.barAccidentalsByPosition.get(staffPosition) ??
      this.keyAccidentalsByDegree.get(getDegree(staffPosition)) ??
      'natural';
    // A quarter tone has no MIDI pitch, so it is read as the natural note.
    return getNaturalMidiPitch(staffPosition) + Math.trunc(getAlteration(accidental));
  }
}
