import { expect, test } from '@jest/globals';
import { alignMelody, buildScoreProfile } from './alignment.ts';
import { convertIntervalsToScores } from './quaver-scores.ts';

const UNPLAYED_PITCH = 70;
const PLAYED = [60, 62, 64, 65, 67, 69, 71, 72, 67, 64, 69, 65, 62, 71, 67, 60];
const profile = buildScoreProfile(
  convertIntervalsToScores(PLAYED.slice(1).map((pitch, index) => pitch - PLAYED[index])),
);
const scoreMelody = (pitches: number[], transposition = 0) =>
  alignMelody(profile, new Uint8Array([UNPLAYED_PITCH, ...pitches]), transposition);
const exactScore = scoreMelody(PLAYED);

test('finds the excerpt anywhere in a melody', () => {
  expect(scoreMelody([70, 61, 63, ...PLAYED, 66, 68])).toBe(exactScore);
});

test('transposes the melody to the played key', () => {
  expect(
    scoreMelody(
      PLAYED.map((pitch) => pitch + 2),
      10,
    ),
  ).toBe(exactScore);
});

test('moves a melody written above the analysed range down by octaves', () => {
  expect(scoreMelody(PLAYED.map((pitch) => pitch + 36))).toBe(exactScore);
});

test.each([
  ['an extra', PLAYED.toSpliced(8, 0, UNPLAYED_PITCH)],
  ['a missing', PLAYED.toSpliced(8, 1)],
])('keeps most of the score across %s quaver', (_difference, pitches) => {
  expect(scoreMelody(pitches)).toBeGreaterThan(0.75 * exactScore);
  expect(scoreMelody(pitches)).toBeLessThan(exactScore);
});
