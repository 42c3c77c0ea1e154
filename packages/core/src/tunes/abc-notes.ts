import { expandRepeats } from '../notation/repeats.ts';
import { parseWrittenBars, type WrittenBar } from '../notation/written-bars.ts';
import { InvalidAbcError, type AbcSource } from './abc-source.ts';

/** The longest melody with its repeats expanded: 1,000 bars of a reel. */
export const MAX_MELODY_QUAVERS = 8_000;
const MAX_MIDI_PITCH = 127;

export interface TimedNote {
  midiPitch: number;
  /** Time since the start of the first bar. A rest is a gap between notes. */
  startQuavers: number;
  durationQuavers: number;
  /** Index of the written bar in which the note starts. A pickup counts as a bar. */
  barIndex: number;
}

export interface TimedBar {
  startQuavers: number;
  writtenBar: WrittenBar;
}

/** One pass through a setting, with `notes` and `bars` in playing order. */
export interface Melody {
  notes: TimedNote[];
  bars: TimedBar[];
  durationQuavers: number;
}

function appendBar(melody: Melody, writtenBar: WrittenBar): void {
  const barIndex = writtenBar.index;
  melody.bars.push({ startQuavers: melody.durationQuavers, writtenBar });
  for (const { midiPitch, durationQuavers, isTiedToPrevious } of writtenBar.notes) {
    const previousNote = melody.notes.at(-1);
    const startQuavers = melody.durationQuavers;
    if (isTiedToPrevious && previousNote?.midiPitch === midiPitch) {
      previousNote.durationQuavers += durationQuavers;
    } else if (midiPitch !== null && midiPitch >= 0 && midiPitch <= MAX_MIDI_PITCH) {
      melody.notes.push({ midiPitch, startQuavers, durationQuavers, barIndex });
    }
    melody.durationQuavers += durationQuavers;
  }
}

/**
 * Returns the first voice of `source` with repeats expanded and ties joined. Chord symbols, grace
 * notes and ornaments are dropped, and a chord is reduced to its highest note.
 * @throws InvalidAbcError when `source` has no notes, or exceeds MAX_ABC_LENGTH or MAX_MELODY_QUAVERS.
 */
export function parseAbcMelody(source: AbcSource): Melody {
  const melody: Melody = { notes: [], bars: [], durationQuavers: 0 };
  for (const writtenBar of expandRepeats(parseWrittenBars(source))) appendBar(melody, writtenBar);
  if (melody.notes.length === 0) throw new InvalidAbcError('ABC contains no notes');
  if (melody.durationQuavers > MAX_MELODY_QUAVERS) {
    throw new InvalidAbcError(
      `Melody is too long: durationQuavers=${melody.durationQuavers}, limit=${MAX_MELODY_QUAVERS}`,
    );
  }
  return melody;
}

/** Returns the notes of `parseAbcMelody(source)`, and throws what it throws. */
export function parseAbcNotes(source: AbcSource): TimedNote[] {
  return parseAbcMelody(source).notes;
}
