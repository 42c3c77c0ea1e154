import { getEndingLabel, isRepeatEnd, isRepeatStart, isSectionEnd } from './bar-lines.ts';
import type { WrittenBar } from './written-bars.ts';

const PASS_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8];

interface Ending {
  passNumbers: number[];
  bars: WrittenBar[];
}

/** Bars that are played once or repeated as a unit, such as a tune's A part. */
interface Section {
  bars: WrittenBar[];
  endings: Ending[];
  hasRepeatStart: boolean;
  hasRepeatEnd: boolean;
}

/** Returns the passes that an ending label names: "2", "1,3" or "1-3". */
function parsePassNumbers(label = ''): number[] {
  const ranges = label.split(',').map((range) => range.split('-').map((text) => parseInt(text)));
  return PASS_NUMBERS.filter((passNumber) =>
    ranges.some(([first = 0, last = first]) => first <= passNumber && passNumber <= last),
  );
}

function isSectionContinued(section: Section, previousBar: WrittenBar, bar: WrittenBar): boolean {
  const passNumbers = parsePassNumbers(getEndingLabel(bar));
  const [firstEnding, ...laterEndings] = section.endings;
  if (passNumbers.length > 0) return firstEnding === undefined || !passNumbers.includes(1);
  if (isRepeatStart(bar) || isRepeatEnd(previousBar)) return false;
  // Without "|:", a repeat goes back only as far as the latest double bar line.
  if (firstEnding === undefined) return section.hasRepeatStart || !isSectionEnd(previousBar);
  // Typists often leave the last ending unclosed; it is then as long as the first.
  const isLastEndingFull = laterEndings.at(-1)?.bars.length === firstEnding.bars.length;
  return !isSectionEnd(previousBar) && !isLastEndingFull;
}

function groupSections(bars: WrittenBar[]): Section[] {
  const sections: Section[] = [];
  for (const bar of bars) {
    const previousBar = bars[bar.index - 1];
    let section = sections.at(-1);
    if (!section || !previousBar || !isSectionContinued(section, previousBar, bar)) {
      const hasRepeatStart = isRepeatStart(bar);
      section = { bars: [], endings: [], hasRepeatStart, hasRepeatEnd: false };
      sections.push(section);
    }
    const passNumbers = parsePassNumbers(getEndingLabel(bar));
    if (passNumbers.length > 0) section.endings.push({ passNumbers, bars: [] });
    (section.endings.at(-1) ?? section).bars.push(bar);
    section.hasRepeatEnd ||= isRepeatEnd(bar);
  }
  return sections;
}

function expandSection({ bars, endings, hasRepeatEnd }: Section): WrittenBar[] {
  const passCount = Math.max(
    hasRepeatEnd ? 2 : 1,
    ...endings.flatMap(({ passNumbers }) => passNumbers),
  );
  return PASS_NUMBERS.slice(0, passCount).flatMap((passNumber) => [
    ...bars,
    ...endings.flatMap((ending) => (ending.passNumbers.includes(passNumber) ? ending.bars : [])),
  ]);
}

/** Returns `bars` in playing order, with repeats and endings expanded. */
export function expandRepeats(bars: WrittenBar[]): WrittenBar[] {
  return groupSections(bars).flatMap(expandSection);
}
