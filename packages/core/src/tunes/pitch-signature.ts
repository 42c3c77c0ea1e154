import { parseAbcNotes, type TimedNote } from './abc-notes.ts';
import { InvalidAbcError, type AbcSource } from './abc-source.ts';

/** Absorbs the rounding error that sums of tuplet durations accumulate. */
const TIME_TOLERANCE_QUAVERS = 1e-3;

interface PitchSignature {
  /** Semitones from each quaver to the next, with repeats expanded. A held note or rest gives 0. */
  pitchSignature: number[];
  /** MIDI number of the first note. */
  firstPitch: number;
}

/**
 * Returns one MIDI pitch per quaver: that of the first note that starts in it, else the previous
 * note's. So `A>B` and `AB` give the same pitches, as players swing either one.
 */
function sampleQuaverPitches(notes: TimedNote[]): number[] {
  const pitches: number[] = [];
  const firstQuaverIndex = Math.floor((notes[0]?.startQuavers ?? 0) + TIME_TOLERANCE_QUAVERS);
  for (const [noteIndex, note] of notes.entries()) {
    const nextNote = notes[noteIndex + 1];
    const startIndex = Math.floor(note.startQuavers + TIME_TOLERANCE_QUAVERS);
    const endIndex = nextNote
      ? Math.floor(nextNote.startQuavers + TIME_TOLERANCE_QUAVERS)
      : Math.ceil(note.startQuavers + note.durationQuavers - TIME_TOLERANCE_QUAVERS);
    const quaverCount = Math.max(startIndex + 1, endIndex) - firstQuaverIndex;
    while (pitches.length < quaverCount) pitches.push(note.midiPitch);
  }
  return pitches;
}

/**
 * Returns the form of a setting that Listen matches against.
 * @throws InvalidAbcError when `source` has no notes or is too long.
 */
export function computePitchSignature(source: AbcSource): PitchSignature {
  const [firstPitch, ...laterPitches] = sampleQuaverPitches(parseAbcNotes(source));
  if (firstPitch === undefined) throw new InvalidAbcError('ABC contains no notes');
  const pitchSignature = laterPitches.map(
    (pitch, index) => pitch - (laterPitches[index - 1] ?? firstPitch),
  );
  return { pitchSignature, firstPitch };
}
