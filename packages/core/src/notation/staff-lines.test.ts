import { expect, test } from '@jest/globals';
import { buildStaffLines } from './staff-lines.ts';
import { parseWrittenBars } from './written-bars.ts';

/** Returns the two staves that result from a line break before the bar at `breakIndex`. */
function buildStaves(abc: string, breakIndex: number) {
  const bars = parseWrittenBars({ abc, key: 'Dmajor', meter: '4/4' });
  return buildStaffLines([bars.slice(0, breakIndex), bars.slice(breakIndex)]).map((line) => {
    const staff = line.staff![0]!;
    const items = staff.voices![0]!;
    return { ...staff, items, barLines: items.filter((item) => item.el_type === 'bar') };
  });
}

test('splits a double repeat sign across a line break', () => {
  const [first, second] = buildStaves('A8::B8:|', 1);

  expect([first!.barLines[0]!.type, second!.barLines[0]!.type]).toEqual([
    'bar_right_repeat',
    'bar_left_repeat',
  ]);
});

test('moves an ending number to the line on which the ending starts', () => {
  const labelsByLine = buildStaves('A8|1B8:|2c8||', 2).map(({ barLines }) =>
    barLines.flatMap(({ startEnding }) => startEnding ?? []),
  );

  expect(labelsByLine).toEqual([['1'], ['2']]);
});

test('merges the bar lines around a line break of the source', () => {
  const [first] = buildStaves('A8|\n|B8|c8', 2);

  expect(first!.items.map((item) => item.el_type)).toEqual(['note', 'bar', 'note', 'bar']);
});

test('states an unchanged meter on the first line only', () => {
  expect(buildStaves('A8|B8', 1).map(({ meter }) => meter !== undefined)).toEqual([true, false]);
});

test('starts a line in the key that is in force', () => {
  expect(buildStaves('A8|[K:G]B8|c8', 2).map(({ key }) => key?.root)).toEqual(['D', 'G']);
});

test('draws a key change in the middle of a line', () => {
  const [first] = buildStaves('A8|\nK:G\nB8|c8', 2);

  expect(first!.items).toContainEqual(expect.objectContaining({ el_type: 'key', root: 'G' }));
});

test('keeps a direction that is written over a bar line', () => {
  const [first] = buildStaves('A8"^D.C."||B8', 1);

  expect(first!.barLines[0]!.chord).toEqual([{ name: 'D.C.', position: 'above' }]);
});
