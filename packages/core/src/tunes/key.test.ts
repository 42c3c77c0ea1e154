import { expect, test } from '@jest/globals';
import { parseKey } from './key.ts';

test.each([
  ['Edorian', 'Edorian'],
  ['G', 'Gmajor'],
  ['Bm', 'Bminor'],
  ['Bb', 'Bbmajor'],
  ['F♯ min', 'F#minor'],
  ['a MIX', 'Amixolydian'],
  ['E Aeolian', 'Eminor'],
])('reads %j as %j', (text, expectedKey) => {
  expect(parseKey(text)).toBe(expectedKey);
});

test.each(['', 'Hmajor', 'Dblues', 'clef=bass'])('rejects %j', (text) => {
  expect(parseKey(text)).toBeNull();
});
