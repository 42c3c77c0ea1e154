import { expect, test } from '@jest/globals';
import * as fastCheck from 'fast-check';
import { MAX_MELODY_QUAVERS } from './abc-notes.ts';
import { InvalidAbcError } from './abc-source.ts';
import { computePitchSignature } from './pitch-signature.ts';

const computeReelSignature = (abc: string) =>
  computePitchSignature({ abc, key: 'Dmajor', meter: '4/4' });

test('returns the first MIDI pitch and the semitones between quavers', () => {
  expect(computeReelSignature('DFAd')).toEqual({ firstPitch: 62, pitchSignature: [4, 3, 5] });
});

test.each([
  ['holds a long note for each of its quavers', 'D3F2', 'DDDFF'],
  ['holds the previous pitch through a rest', 'Dz2F', 'DDDF'],
  ['skips a leading rest', 'z2DF', 'DF'],
  ['straightens a dotted rhythm', 'D>FA>d', 'DFAd'],
  ['keeps the outer notes of a triplet', '(3DEF (3GAB d', 'DFGBd'],
  ['keeps the first of two semiquavers', 'D/E/F/G/A', 'DFA'],
  ['expands a repeat', '|:DFAd:|', 'DFAd DFAd'],
  ['drops grace notes, ornaments and chord symbols', '"D"{g}D~F2A', 'DFFA'],
])('%s', (_title, abc, equivalentAbc) => {
  expect(computeReelSignature(abc)).toEqual(computeReelSignature(equivalentAbc));
});

test('names the cause when the ABC has no notes', () => {
  expect(() => computeReelSignature('z4|z4')).toThrow('ABC contains no notes');
});

test('returns a bounded integer signature or InvalidAbcError for malformed ABC', async () => {
  const tokens = 'A f c\' B, ^ z Z 0 2 99999999 / > << (3 (9:1 |: :| :: |1 :|2 [ ] { } - " ! \n';
  const abcArbitrary = fastCheck.string({
    unit: fastCheck.constantFrom(...tokens.split(' ')),
    maxLength: 60,
    size: 'max',
  });
  const isHandled = (abc: string) => {
    try {
      const { pitchSignature, firstPitch } = computeReelSignature(abc);
      const isInRange = (value: number) => Number.isInteger(value) && Math.abs(value) <= 127;
      return (
        pitchSignature.length <= MAX_MELODY_QUAVERS &&
        [firstPitch, ...pitchSignature].every(isInRange)
      );
    } catch (error) {
      return error instanceof InvalidAbcError;
    }
  };

  const run = fastCheck.assert(fastCheck.property(abcArbitrary, isHandled), {
    seed: 1,
    numRuns: 500,
  });

  await expect(run).resolves.toBeUndefined();
});
