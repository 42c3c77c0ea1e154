import { describe, expect, test } from '@jest/globals';
import * as fastCheck from 'fast-check';
import { parseAbcNotes } from './abc-notes.ts';
import {
  InvalidAbcError,
  MAX_ABC_LENGTH,
  MAX_ABC_LINE_LENGTH,
  MAX_ABC_OVERLAY_COUNT,
} from './abc-source.ts';

const parseNotes = (abc: string, key = 'Cmajor') => parseAbcNotes({ abc, key, meter: '4/4' });
const listPitches = (abc: string, key?: string) =>
  parseNotes(abc, key).map(({ midiPitch }) => midiPitch);
const listDurations = (abc: string) =>
  parseNotes(abc).map(({ durationQuavers }) => durationQuavers);

describe('pitch', () => {
  test.each([
    ['reads octave marks', "C,Ccc'", 'Cmajor', [48, 60, 72, 84]],
    ['applies the signature of a mode', 'EFGc', 'Edorian', [64, 66, 67, 73]],
    ['applies a flat key signature', 'Be', 'Bbmajor', [70, 75]],
    ['keeps an accidental until the bar line', '^FF|F', 'Cmajor', [66, 66, 65]],
    ['follows a key change on its own line', 'F|\nK:Dminor\nFB', 'Dmajor', [66, 65, 70]],
    ['follows an inline key change', 'F[K:G]F', 'Cmajor', [65, 66]],
    ['reduces a chord to its highest note', '[CGE]', 'Cmajor', [67]],
  ])('%s', (_title, abc, key, expectedPitches) => {
    expect(listPitches(abc, key)).toEqual(expectedPitches);
  });
});

describe('timing', () => {
  test.each([
    ['reads note lengths in quavers', 'A A2 A/ A3/2', [1, 2, 0.5, 1.5]],
    ['reads a dotted pair', 'A>B', [1.5, 0.5]],
    ['fits a triplet into two quavers', '(3ABc d', [2 / 3, 2 / 3, 2 / 3, 1]],
    ['follows a change of unit length', 'L:1/16\nAB2', [0.5, 1]],
    ['joins a sharpened note tied over a bar line', '^F2-|F', [3]],
    ['treats a tie between different pitches as a slur', 'A-B', [1, 1]],
  ])('%s', (_title, abc, expectedDurations) => {
    expect(listDurations(abc)).toEqual(expectedDurations);
  });

  test('leaves a gap for a rest', () => {
    expect(parseNotes('A z2 B').map(({ startQuavers }) => startQuavers)).toEqual([0, 3]);
  });
});

describe('repeats', () => {
  test.each([
    ['repeats each part', '|:C|D:||:E|F:|', 'CDCDEFEF'],
    ['repeats both sides of a double repeat sign', 'C|D::E|F:|', 'CDCDEFEF'],
    ['plays a pickup before the repeat sign once', 'G|:C|D:|', 'GCDCD'],
    ['plays first and second endings', '|:C|1D:|2E||F', 'CDCEF'],
    ['reads an ending that starts a line', '|:C|1D:|\n[2E||', 'CDCE'],
    ['plays an ending on each pass that it lists', '|:C|1,3D:|2E:|4F||', 'CDCECDCF'],
    ['repeats from the last double bar line without "|:"', 'C|D||E|F:|', 'CDEFEF'],
    ['repeats across a double bar line after "|:"', '|:C||D:|', 'CDCD'],
    ['starts a new part after an unclosed second ending', 'C|1D:|2E|F|1G:|2A|', 'CDCEFGFA'],
    ['plays at most eight passes', '|:C|1-999999999D:|', 'CD'.repeat(8)],
  ])('%s', (_title, abc, expectedNotes) => {
    expect(listPitches(abc)).toEqual(listPitches(expectedNotes));
  });

  test('gives a repeated note the index of its written bar', () => {
    expect(parseNotes('G|:C|1D:|2E||').map(({ barIndex }) => barIndex)).toEqual([0, 1, 2, 1, 3]);
  });
});

describe('text around the melody', () => {
  test.each([
    ['drops chord symbols', '"Am"A"G"B'],
    ['drops grace notes', '{gf}A{c}B'],
    ['drops ornaments', '~A!trill!B'],
    ['drops comments and lyrics', 'A % bad\nw: face\nB'],
    ['continues after a blank line', 'A|\r\n\r\nB'],
  ])('%s', (_title, abc) => {
    expect(listPitches(abc)).toEqual([69, 71]);
  });

  test('reads a line that starts with "A:|" as music', () => {
    expect(listPitches('G|\nA:|')).toEqual([67, 69, 67, 69]);
  });
});

describe('invalid ABC', () => {
  test.each([
    ['empty text', '', 'ABC contains no notes'],
    ['rests alone', 'z4|z4', 'ABC contains no notes'],
    ['an oversized body', 'A'.repeat(MAX_ABC_LENGTH + 1), 'length=10001, limit=10000'],
    ['an oversized line', 'A'.repeat(MAX_ABC_LINE_LENGTH + 1), 'lineLength=1001, limit=1000'],
    ['too many overlays', 'A&'.repeat(MAX_ABC_OVERLAY_COUNT + 1), 'overlayCount=41, limit=40'],
    ['an oversized note', 'A999', 'durationQuavers=999'],
    ['an oversized melody', 'A|Z9999', 'Melody is too long'],
  ])('names the cause for %s', (_title, abc, expectedMessage) => {
    expect(() => parseNotes(abc)).toThrow(expectedMessage);
  });

  const malformedAbc = fastCheck.string({
    maxLength: 30,
    size: 'max',
    unit: fastCheck.constantFrom(
      ...'ABcdzyZ^_=,/0239()[]{}<>-~!"&\\%:| \n\0\x12\ud800'.split(''),
      ...'|: :| [1 (3 (3:0:0 999999999999 K: [K: [M:0/0] [L:1/0] V:2 [I:'.split(' '),
    ),
  });
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

  function getParseError(abc: string): unknown {
    try {
      parseNotes(abc);
      return null;
    } catch (error) {
      return error;
    }
  }

  test('throws nothing but InvalidAbcError', async () => {
    const errors = (await fastCheck.sample(malformedAbc, PROPERTY_OPTIONS)).map(getParseError);

    expect(errors.filter((error) => error && !(error instanceof InvalidAbcError))).toEqual([]);
  });

  test('does not affect the setting that is parsed next', async () => {
    const property = fastCheck.property(malformedAbc, (abc) => {
      getParseError(abc);

      expect(listDurations('ABc')).toEqual([1, 1, 1]);
    });
    await fastCheck.assert(property, PROPERTY_OPTIONS);
  });
});
