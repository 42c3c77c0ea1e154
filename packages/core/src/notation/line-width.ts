import type { AbcElem, VoiceItem } from 'abcjs';
import { isPickup, isRepeatEnd, isRepeatStart } from './bar-lines.ts';
import { countLedgerLines } from './staff-pitch.ts';
import { QUAVERS_PER_WHOLE_NOTE, type WrittenBar } from './written-bars.ts';

// The narrowest legible spacing, in abcjs's units, in which a note head is 10 wide.
const CLEF_WIDTH = 38;
const METER_WIDTH = 20;
const ACCIDENTAL_WIDTH = 9;
const SHORT_NOTE_WIDTH = 13;
const LONG_NOTE_WIDTH = 20;
const LEDGER_LINE_WIDTH = 3;
const LABEL_CHARACTER_WIDTH = 4;
const GRACE_NOTE_WIDTH = 10;
const BAR_LINE_WIDTH = 14;
const REPEAT_SIGN_WIDTH = 12;
const MIN_FULL_BAR_WIDTH = 80;

function sumWidths(widths: number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}

function estimateItemWidth(item: VoiceItem & Pick<AbcElem, 'chord' | 'gracenotes'>): number {
  if (item.el_type !== 'note') return 0;
  const { pitches = [], chord: labels = [], gracenotes = [] } = item;
  const isLong = item.duration * QUAVERS_PER_WHOLE_NOTE > 1;
  const hasAccidental = pitches.some(({ accidental }) => accidental !== undefined);
  const hasLedgerLine = pitches.some(({ verticalPos }) => countLedgerLines(verticalPos) > 0);
  return (
    (isLong ? LONG_NOTE_WIDTH : SHORT_NOTE_WIDTH) +
    (hasAccidental ? ACCIDENTAL_WIDTH : 0) +
    (hasLedgerLine ? LEDGER_LINE_WIDTH : 0) +
    sumWidths(labels.map(({ name }) => name.length * LABEL_CHARACTER_WIDTH)) +
    gracenotes.length * GRACE_NOTE_WIDTH
  );
}

function estimateBarWidth(bar: WrittenBar): number {
  const repeatSignWidth = isRepeatStart(bar) || isRepeatEnd(bar) ? REPEAT_SIGN_WIDTH : 0;
  const width = sumWidths(bar.items.map(estimateItemWidth)) + BAR_LINE_WIDTH + repeatSignWidth;
  return isPickup(bar) ? width : Math.max(width, MIN_FULL_BAR_WIDTH);
}

/** Returns the staff width that `bars` need on one line, in abcjs's units. */
export function estimateLineWidth(bars: WrittenBar[]): number {
  const keyWidth = (bars[0]?.signatures.key?.accidentals?.length ?? 0) * ACCIDENTAL_WIDTH;
  const meterWidth = bars[0]?.index === 0 ? METER_WIDTH : 0;
  return CLEF_WIDTH + keyWidth + meterWidth + sumWidths(bars.map(estimateBarWidth));
}
