import type { AbcSource } from '../tunes/abc-source.ts';
import { isPickup } from './bar-lines.ts';
import type { WrittenBar } from './written-bars.ts';

const MIN_FULL_BAR_COUNT = 2;
const MAX_FULL_BAR_COUNT = 4;
/** Two bars of a waltz or polka hold too few notes to identify the tune. */
const MIN_NOTE_COUNT = 8;
/** Enough for the full bars, a pickup and an opening repeat sign. */
const MAX_BAR_LINE_COUNT = MAX_FULL_BAR_COUNT + 2;

/** Comments, and lines of lyrics or other text. "A:|" is a note before a repeat sign. */
const TEXT = /(?<!\\)%.*$|^(?![KLMV])[A-Za-z+]:(?![|:]).*$/gm;
/** Chord symbols, annotations, grace notes, named decorations and part labels. */
const MARKINGS = /"[^"\n]*"|\{[^}\n]*\}|![^\s!|]+!|\[P:[^\]\n]*\]/gm;
/** Slurs, and bowing and other one-letter marks before a note. Fields match first and are kept. */
const PHRASING = /(^[A-Za-z]:.*$|\[[A-Za-z]:[^\]\n]*\])|\((?!\d)|[)uvHLMOPST]/gm;
/** Matches from a bar of 80 or more characters to the end, and captures the first 32 of them. */
const UNBARRED_PASSAGE = /([^|]{32})[^|]{48}.*/s;

/**
 * Cuts `source` down to its first few bars and strips the markings around the staff, so that an
 * incipit is cheap to parse and fits a row of fixed height.
 */
export function extractIncipitSource({ abc, key, meter }: AbcSource): AbcSource {
  const plainAbc = abc.replace(TEXT, '').replace(MARKINGS, '').replace(PHRASING, '$1');
  const lastBarLine = [...plainAbc.matchAll(/\|[\s:|]*/g)][MAX_BAR_LINE_COUNT - 1];
  const openingAbc = lastBarLine ? plainAbc.slice(0, lastBarLine.index + 1) : plainAbc;
  return { abc: openingAbc.replace(UNBARRED_PASSAGE, '$1'), key, meter };
}

/** Returns the opening bars that identify a tune, without repeat signs or ending brackets. */
export function selectIncipitBars(bars: WrittenBar[]): WrittenBar[] {
  const incipitBars: WrittenBar[] = [];
  let fullBarCount = 0;
  let noteCount = 0;
  for (const bar of bars) {
    incipitBars.push({ ...bar, barLinesBefore: [], barLinesAfter: [] });
    if (isPickup(bar)) continue;
    fullBarCount += 1;
    noteCount += bar.notes.length;
    const isRecognizable = fullBarCount >= MIN_FULL_BAR_COUNT && noteCount >= MIN_NOTE_COUNT;
    if (isRecognizable || fullBarCount === MAX_FULL_BAR_COUNT) break;
  }
  return incipitBars;
}
