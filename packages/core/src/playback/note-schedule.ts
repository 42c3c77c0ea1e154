import { isPickup } from '../notation/bar-lines.ts';
import type { Melody, TimedBar, TimedNote } from '../tunes/abc-notes.ts';
import type { Rhythm } from './rhythm.ts';

/** Absorbs the rounding error that triplets leave in note times. */
const TOLERANCE_QUAVERS = 1e-6;

export interface ScheduledNote {
  midiPitch: number;
  startSeconds: number;
  endSeconds: number;
  isAccented: boolean;
}

/** Returns when `bar` would have started as a full bar, which for a pickup is before its notes. */
function getDownbeatQuavers({ startQuavers, writtenBar }: TimedBar): number {
  const missingQuavers = writtenBar.meterQuavers - writtenBar.durationQuavers;
  return isPickup(writtenBar) ? startQuavers - missingQuavers : startQuavers;
}

/** Returns each note's index within its swung group, or null if it starts between two units. */
function listSwingIndexes({ notes, bars }: Melody, rhythm: Rhythm): (number | null)[] {
  let playedBarIndex = 0;
  return notes.map(({ startQuavers }) => {
    while ((bars[playedBarIndex + 1]?.startQuavers ?? Infinity) <= startQuavers) playedBarIndex++;
    const offsetQuavers = startQuavers - getDownbeatQuavers(bars[playedBarIndex]!);
    const unitIndex = Math.round(offsetQuavers / rhythm.swingUnitQuavers);
    const errorQuavers = Math.abs(offsetQuavers - unitIndex * rhythm.swingUnitQuavers);
    return errorQuavers < TOLERANCE_QUAVERS ? unitIndex % rhythm.swingDelays.length : null;
  });
}

function getEndQuavers(note: TimedNote): number {
  return note.startQuavers + note.durationQuavers;
}

/**
 * Times `melody` in seconds. Only evenly written notes are swung: dotted pairs, triplets and
 * semiquaver runs already spell out their rhythm.
 */
export function scheduleNotes(melody: Melody, rhythm: Rhythm): ScheduledNote[] {
  const { notes } = melody;
  const { secondsPerQuaver, swingUnitQuavers, swingDelays } = rhythm;
  const swingIndexes = listSwingIndexes(melody, rhythm);
  const delaysQuavers = swingIndexes.map((swingIndex, noteIndex) => {
    const isBesideShortNote = [notes[noteIndex - 1], notes[noteIndex]].some(
      (note) => note !== undefined && note.durationQuavers < swingUnitQuavers,
    );
    return swingIndex === null || isBesideShortNote
      ? 0
      : swingDelays[swingIndex]! * swingUnitQuavers;
  });

  return notes.map((note, noteIndex) => {
    const restQuavers = (notes[noteIndex + 1]?.startQuavers ?? Infinity) - getEndQuavers(note);
    const endDelayQuavers = restQuavers < TOLERANCE_QUAVERS ? delaysQuavers[noteIndex + 1]! : 0;
    return {
      midiPitch: note.midiPitch,
      startSeconds: (note.startQuavers + delaysQuavers[noteIndex]!) * secondsPerQuaver,
      endSeconds: (getEndQuavers(note) + endDelayQuavers) * secondsPerQuaver,
      isAccented: swingIndexes[noteIndex] === 0,
    };
  });
}
