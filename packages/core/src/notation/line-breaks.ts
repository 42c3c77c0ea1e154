import { getEndingLabel, isPickup, isSectionEnd } from './bar-lines.ts';
import { estimateLineWidth } from './line-width.ts';
import type { WrittenBar } from './written-bars.ts';

/** Only a tune in long notes, such as a waltz, reads well at eight bars a line. */
const MAX_SPARSE_NOTES_PER_BAR = 4.5;
const SHORT_PHRASE_BAR_COUNT = 2;
/** One heavily ornamented phrase is split by itself and does not shorten every other line. */
const MIN_FITTING_PHRASE_FRACTION = 0.75;

/** A full bar, behind its pickup if it has one. A line never breaks inside a group. */
type BarGroup = WrittenBar[];

/** Splits `bars` at double bar lines and repeat signs, keeping endings with their strain. */
function groupStrains(bars: WrittenBar[]): BarGroup[][] {
  const strains: BarGroup[][] = [];
  for (const bar of bars) {
    const previousBar = bars[bar.index - 1];
    if (previousBar && isPickup(previousBar)) {
      strains.at(-1)?.at(-1)?.push(bar);
    } else if (!previousBar || (isSectionEnd(previousBar) && getEndingLabel(bar) === undefined)) {
      strains.push([[bar]]);
    } else {
      strains.at(-1)?.push([bar]);
    }
  }
  return strains;
}

/** A single remaining bar, usually a second ending, joins the last phrase. */
function splitIntoPhrases(strain: BarGroup[], phraseBarCount: number): BarGroup[][] {
  const phraseCount = Math.max(1, Math.ceil((strain.length - 1) / phraseBarCount));
  return Array.from({ length: phraseCount }, (_unused, phraseIndex) => {
    const startIndex = phraseIndex * phraseBarCount;
    const isLastPhrase = phraseIndex === phraseCount - 1;
    return strain.slice(startIndex, isLastPhrase ? strain.length : startIndex + phraseBarCount);
  });
}

function isWithinWidth(phrase: BarGroup[], maxLineWidth: number): boolean {
  return estimateLineWidth(phrase.flat()) <= maxLineWidth;
}

function isSparse(bars: WrittenBar[]): boolean {
  return bars.flatMap(({ notes }) => notes).length <= bars.length * MAX_SPARSE_NOTES_PER_BAR;
}

function choosePhraseBarCount(strains: BarGroup[][], maxLineWidth: number): number {
  const longPhraseBarCounts = isSparse(strains.flat(2)) ? [8, 4] : [4];
  const phraseBarCount = longPhraseBarCounts.find((barCount) => {
    const phrases = strains.flatMap((strain) => splitIntoPhrases(strain, barCount));
    const fittingPhrases = phrases.filter((phrase) => isWithinWidth(phrase, maxLineWidth));
    return fittingPhrases.length >= phrases.length * MIN_FITTING_PHRASE_FRACTION;
  });
  return phraseBarCount ?? SHORT_PHRASE_BAR_COUNT;
}

function halveUntilWithinWidth(phrase: BarGroup[], maxLineWidth: number): WrittenBar[][] {
  if (phrase.length === 1 || isWithinWidth(phrase, maxLineWidth)) return [phrase.flat()];
  const middleIndex = Math.floor(phrase.length / 2);
  return [
    ...halveUntilWithinWidth(phrase.slice(0, middleIndex), maxLineWidth),
    ...halveUntilWithinWidth(phrase.slice(middleIndex), maxLineWidth),
  ];
}

/**
 * Breaks a tune's `bars` into lines of 8, 4, 2 or 1 bars that fit `maxLineWidth` (in abcjs's
 * units). Every strain starts a line, with its pickup.
 */
export function breakLinesAtPhrases(bars: WrittenBar[], maxLineWidth: number): WrittenBar[][] {
  const strains = groupStrains(bars);
  const phraseBarCount = choosePhraseBarCount(strains, maxLineWidth);
  return strains
    .flatMap((strain) => splitIntoPhrases(strain, phraseBarCount))
    .flatMap((phrase) => halveUntilWithinWidth(phrase, maxLineWidth));
}
