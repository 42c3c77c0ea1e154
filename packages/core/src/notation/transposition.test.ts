import { expect, test } from '@jest/globals';
import { formatTonic, transposeKey } from './transposition.ts';

test.each([
  ['Gmajor', 2, 'Amajor'],
  ['Dmajor', 1, 'Ebmajor'],
  ['Edorian', 2, 'F#dorian'],
  ['Ephrygian', 4, 'G#phrygian'],
  ['Bbmajor', -3, 'Gmajor'],
])('moves %s by %d semitones to %s', (key, semitones, expectedKey) => {
  expect(transposeKey(key, semitones)).toBe(expectedKey);
});

test('formats a tonic with its accidental sign', () => {
  expect(['Bbmajor', 'F#minor', 'Bminor'].map(formatTonic)).toEqual(['B♭', 'F♯', 'B']);
});
