import { expect, test } from '@jest/globals';
import { parseAbcMelody } from '../tunes/abc-notes.ts';
import type { TuneType } from '../tunes/tune-types.ts';
import { scheduleNotes } from './note-schedule.ts';
import { getRhythm } from './rhythm.ts';

/** Schedules at one second per quaver, so that times read as quavers. */
function scheduleAbc(abc: string, type: TuneType, meter: string) {
  const melody = parseAbcMelody({ abc, key: 'Dmajor', meter });
  return scheduleNotes(melody, { ...getRhythm(type, meter), secondsPerQuaver: 1 });
}

test.each<[string, string, TuneType, string, number[]]>([
  ['swings the even quavers of a hornpipe', 'ABcd e4', 'hornpipe', '4/4', [1.3, 0.7, 1.3, 0.7, 4]],
  ['does not swing a dotted pair again', 'A>B c6', 'hornpipe', '4/4', [1.5, 0.5, 6]],
  ['keeps a triplet even', '(3ABc d6', 'hornpipe', '4/4', [2 / 3, 2 / 3, 2 / 3, 6]],
  ['keeps semiquavers even', 'AB/c/ d6', 'hornpipe', '4/4', [1, 0.5, 0.5, 6]],
  ['plays a one-quaver pickup as an offbeat', 'A|d8', 'hornpipe', '4/4', [0.7, 8]],
  ['lengthens the first of three quavers in a jig', 'ABc d3', 'jig', '6/8', [1.12, 0.9, 0.98, 3]],
  ['swings the semiquavers of a reel in 2/4', 'A/B/ c3', 'reel', '2/4', [0.54, 0.46, 3]],
  ['plays a polka straight', 'AB cd', 'polka', '2/4', [1, 1, 1, 1]],
])('%s', (_title, abc, type, meter, expectedLengths) => {
  const lengths = scheduleAbc(abc, type, meter).map((note) => note.endSeconds - note.startSeconds);

  expect(lengths).toEqual(expectedLengths.map((length) => expect.closeTo(length)));
});

test('accents the notes on the beat', () => {
  const accents = scheduleAbc('ABc def', 'jig', '6/8').map(({ isAccented }) => isAccented);

  expect(accents).toEqual([true, false, false, true, false, false]);
});
