import type { VoiceItemBar } from 'abcjs';
import type { WrittenBar } from './written-bars.ts';

/** A longer bar at the start of a section is a full bar with a note missing. */
const MAX_PICKUP_BAR_FRACTION = 0.7;

/** Whether `barLine` is a double bar line or a repeat sign. */
export function isSectionBoundary(barLine: VoiceItemBar): boolean {
  return barLine.type !== 'bar_thin' && barLine.type !== 'bar_invisible';
}

export function isRepeatStart(bar: WrittenBar): boolean {
  return bar.barLinesBefore.some(
    ({ type }) => type === 'bar_left_repeat' || type === 'bar_dbl_repeat',
  );
}

export function isRepeatEnd(bar: WrittenBar): boolean {
  return bar.barLinesAfter.some(
    ({ type }) => type === 'bar_right_repeat' || type === 'bar_dbl_repeat',
  );
}

export function isSectionEnd(bar: WrittenBar): boolean {
  return bar.barLinesAfter.some(isSectionBoundary);
}

/** Returns the label of the ending that starts at `bar`, such as "1" or "1,3". */
export function getEndingLabel(bar: WrittenBar): string | undefined {
  return bar.barLinesBefore.findLast(({ startEnding }) => startEnding !== undefined)?.startEnding;
}

/** Whether `bar` holds only the notes that lead into a section's first full bar. */
export function isPickup(bar: WrittenBar): boolean {
  const isSectionStart = bar.index === 0 || bar.barLinesBefore.some(isSectionBoundary);
  const isShort = bar.durationQuavers <= bar.meterQuavers * MAX_PICKUP_BAR_FRACTION;
  return isSectionStart && isShort && getEndingLabel(bar) === undefined;
}
