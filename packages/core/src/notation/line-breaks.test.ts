import { expect, test } from '@jest/globals';
import { breakLinesAtPhrases } from './line-breaks.ts';
import { parseWrittenBars } from './written-bars.ts';

const BAR = 'GAB dBA';
const repeatBar = (barCount: number) => Array<string>(barCount).fill(BAR).join('|');

function countBarsPerLine(abc: string, maxLineWidth: number): number[] {
  const bars = parseWrittenBars({ abc, key: 'Gmajor', meter: '6/8' });
  return breakLinesAtPhrases(bars, maxLineWidth).map((line) => line.length);
}

test.each([
  [2000, [4, 4]],
  [700, [4, 4]],
  [400, [2, 2, 2, 2]],
  [200, [1, 1, 1, 1, 1, 1, 1, 1]],
])('breaks an eight-bar strain within width %d into lines of %j bars', (width, expectedCounts) => {
  expect(countBarsPerLine(repeatBar(8), width)).toEqual(expectedCounts);
});

test('puts eight bars of long notes on a wide line', () => {
  expect(countBarsPerLine('G3 B3|'.repeat(16), 900)).toEqual([8, 8]);
});

test('ignores the line breaks of the source', () => {
  expect(countBarsPerLine(`${repeatBar(3)}|\n${repeatBar(5)}`, 600)).toEqual([4, 4]);
});

test('starts each strain on a new line', () => {
  expect(countBarsPerLine(`${repeatBar(6)}::${repeatBar(4)}:|`, 600)).toEqual([4, 2, 4]);
});

test('adds a pickup to the line that it leads into', () => {
  expect(countBarsPerLine(`${repeatBar(8)}||D|${repeatBar(8)}`, 600)).toEqual([4, 4, 5, 4]);
});

test('keeps a second ending on the line of the first', () => {
  expect(countBarsPerLine(`${repeatBar(7)}|1${BAR}:|2${BAR}||`, 600)).toEqual([4, 5]);
});

test('splits only the phrase that is too dense', () => {
  const denseBar = 'G/A/'.repeat(6);

  expect(countBarsPerLine(`${repeatBar(14)}|${denseBar}|${denseBar}`, 500)).toEqual([
    4, 4, 4, 2, 2,
  ]);
});
