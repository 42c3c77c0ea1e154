import { expect, test } from '@jest/globals';
import { array, assert, integer, property } from 'fast-check';
import { decodePitchSignature, encodePitchSignature } from './signature-encoding.ts';

test('decodes any sequence of MIDI intervals to itself', async () => {
  await assert(
    property(array(integer({ min: -127, max: 127 })), (intervals) => {
      expect([...decodePitchSignature(encodePitchSignature(intervals))]).toEqual(intervals);
    }),
    { seed: 1 },
  );
});
