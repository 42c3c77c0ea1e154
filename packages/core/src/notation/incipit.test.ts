import { expect, test } from '@jest/globals';
import { extractIncipitSource, selectIncipitBars } from './incipit.ts';
import { parseWrittenBars } from './written-bars.ts';

const extractAbc = (abc: string) => extractIncipitSource({ abc, key: 'Dmajor', meter: '4/4' }).abc;

function countIncipitBars(abc: string, meter: string): number {
  return selectIncipitBars(parseWrittenBars({ abc, key: 'Dmajor', meter })).length;
}

test('cuts a setting after its sixth bar line', () => {
  expect(extractAbc('|:A|B|c|d|e|f|g:|')).toBe('|:A|B|c|d|e|');
});

test('strips markings but keeps rolls and triplets', () => {
  expect(extractAbc('"D"{g}vA!trill!(Bc) ~d2 ((3efg)')).toBe('ABc ~d2 (3efg');
});

test.each(['%', 'N:'])('skips a long "%s" line before the music', (prefix) => {
  expect(extractAbc(`${prefix}${'words '.repeat(20)}\nABcd|`)).toBe('\nABcd|');
});

test('keeps a field that changes the unit length', () => {
  expect(extractAbc('L:1/16\nABcd')).toBe('L:1/16\nABcd');
});

test('selects a pickup and two full bars of a jig', () => {
  expect(countIncipitBars('D|GAG GAB|ABA ABd|edd gdd', '6/8')).toBe(3);
});

test('selects further bars of a tune in long notes', () => {
  expect(countIncipitBars('G4D2|G4B2|c4B2|A4G2|F4E2', '3/4')).toBe(4);
});
