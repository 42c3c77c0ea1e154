import type { KeySignature, Meter, TuneLine, VoiceItem, VoiceItemBar } from 'abcjs';
import { getEndingLabel, isRepeatEnd, isRepeatStart, isSectionBoundary } from './bar-lines.ts';
import type { WrittenBar } from './written-bars.ts';

/** abcjs's character offsets for an item that has no source text. */
const NO_SOURCE_RANGE = { startChar: -1, endChar: -1 };

function createBarLine(type: VoiceItemBar['type']): VoiceItemBar {
  return { el_type: 'bar', type, decoration: [], ...NO_SOURCE_RANGE };
}

function getChangedKey(previousBar: WrittenBar, bar: WrittenBar): KeySignature | undefined {
  const [previousSigns, signs] = [previousBar, bar].map(({ signatures: { key } }) =>
    key?.accidentals?.map(({ note, acc }) => note + acc).join(),
  );
  return signs === previousSigns ? undefined : bar.signatures.key;
}

function getChangedMeter(previousBar: WrittenBar | undefined, bar: WrittenBar): Meter | undefined {
  return bar.signatures.meter === previousBar?.signatures.meter ? undefined : bar.signatures.meter;
}

/** Returns the repeat sign or ending bracket that opens a line starting at `bar`. */
function buildLineOpening(bar: WrittenBar): VoiceItem[] {
  const startEnding = getEndingLabel(bar);
  if (isRepeatStart(bar)) return [{ ...createBarLine('bar_left_repeat'), startEnding }];
  return startEnding === undefined ? [] : [{ ...createBarLine('bar_invisible'), startEnding }];
}

function getClosingType(bar: WrittenBar): VoiceItemBar['type'] {
  if (isRepeatEnd(bar)) return 'bar_right_repeat';
  const boundaryType = bar.barLinesAfter.find(isSectionBoundary)?.type;
  if (boundaryType === undefined) return 'bar_thin';
  return boundaryType === 'bar_thin_thick' ? boundaryType : 'bar_thin_thin';
}

/** Merges the bar lines after `bar` into one, without whatever opens the next bar. */
function buildClosingBarLine(bar: WrittenBar): VoiceItemBar {
  const annotations = bar.barLinesAfter.flatMap(({ chord }) => chord ?? []);
  return {
    ...createBarLine('bar_thin'),
    ...bar.barLinesAfter.find((barLine) => 'decoration' in barLine),
    type: getClosingType(bar),
    chord: annotations.length > 0 ? annotations : undefined,
    startEnding: undefined,
    endEnding: bar.barLinesAfter.some(({ endEnding }) => endEnding),
  };
}

/** Returns the bar line and any signature changes between two bars on one line. */
function buildBarSeparator(previousBar: WrittenBar, bar: WrittenBar): VoiceItem[] {
  const barLine = { ...buildClosingBarLine(previousBar), startEnding: getEndingLabel(bar) };
  if (isRepeatStart(bar)) {
    barLine.type = isRepeatEnd(previousBar) ? 'bar_dbl_repeat' : 'bar_left_repeat';
  }
  const items: VoiceItem[] = [barLine];
  const key = getChangedKey(previousBar, bar);
  const meter = getChangedMeter(previousBar, bar);
  if (key) items.push({ ...key, el_type: 'key', ...NO_SOURCE_RANGE });
  if (meter) items.push({ ...meter, el_type: 'meter', ...NO_SOURCE_RANGE });
  return items;
}

function buildVoice(bars: WrittenBar[]): VoiceItem[] {
  return bars.flatMap((bar, indexInLine) => {
    const previousBar = bars[indexInLine - 1];
    return [
      ...(previousBar ? buildBarSeparator(previousBar, bar) : buildLineOpening(bar)),
      ...bar.items,
      ...(indexInLine === bars.length - 1 ? [buildClosingBarLine(bar)] : []),
    ];
  });
}

/**
 * Returns one abcjs staff line for each array of bars. abcjs's own `wrap` option is not used,
 * because it drops ending numbers at a line break and leaves "|:" at the end of the line before.
 */
export function buildStaffLines(barsByLine: WrittenBar[][]): TuneLine[] {
  return barsByLine.flatMap((bars, lineIndex) => {
    const [firstBar] = bars;
    if (!firstBar) return [];
    const { clef, key } = firstBar.signatures;
    const meter = getChangedMeter(barsByLine[lineIndex - 1]?.at(-1), firstBar);
    return { staff: [{ clef, key, meter, voices: [buildVoice(bars)] }] };
  });
}
