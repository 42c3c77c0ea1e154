import { expect, test } from '@jest/globals';
import abcjs from 'abcjs';
import { buildAbcDocument, InvalidAbcError } from '../tunes/abc-source.ts';
import { buildStaffLines } from './staff-lines.ts';
import { transposeLines } from './transpose-lines.ts';
import { TRANSPOSITION_SEMITONES } from './transposition.ts';
import { readWrittenBars } from './written-bars.ts';

function parseTransposedLines(key, abc, semitones) {
  const [tune] = abcjs.parseOnly(buildAbcDocument({ abc, key, meter: '2/4' }));
  return transposeLines(tune.lines, semitones);
}

function parseTransposedStaff(key, abc, semitones) {
  return parseTransposedLines(key, abc, semitones)[0].staff[0];
}

function listPitches(lines) {
  return readWrittenBars(lines).flatMap(({ notes }) => notes.map(({ midiPitch }) => midiPitch));
}

test.each([
  ['accidentals that last a bar', 'Gmajor', '=FF^cc|Fc_BB|'],
  ['a key change that cancels a flat', 'Bbmajor', 'BcdE|[K:F]c=BcB|BAGE|'],
  ['a natural in a key signature', 'Dmajor', 'dcBA|[K:Dmix=c]dcB^c|GFEC|'],
  ['an extra sharp in a key signature', 'Dmajor', 'DFGA|[K:D ^g]GA=GF|EDcB|'],
  ['a phrygian key', 'Ephrygian', 'EFGA|Bcd^d|'],
])('displays the transposed melody of a tune with %s', (_description, key, abc) => {
  const writtenPitches = listPitches(parseTransposedLines(key, abc, 0));

  for (const semitones of TRANSPOSITION_SEMITONES) {
    const bars = readWrittenBars(parseTransposedLines(key, abc, semitones));

    expect(listPitches(buildStaffLines(bars.map((bar) => [bar])))).toEqual(
      writtenPitches.map((pitch) => pitch + semitones),
    );
  }
});

test.each([
  ['Gmajor', -1, 'F#major'],
  ['Dmajor', -1, 'Dbmajor'],
  ['Gmajor clef=bass', 2, 'Amajor clef=bass'],
  ['Dmajor clef=alto', 1, 'Ebmajor clef=alto'],
])('draws the signature of %s moved by %d as that of %s', (key, semitones, expectedKey) => {
  expect(parseTransposedStaff(key, 'z4|', semitones).key.accidentals).toEqual(
    parseTransposedStaff(expectedKey, 'z4|', 0).key.accidentals,
  );
});

test('transposes grace notes', () => {
  const [note] = parseTransposedStaff('Gmajor', '{=F}G4|', 4).voices[0];

  expect(note.gracenotes).toMatchObject([{ pitch: 5, accidental: 'natural' }]);
});

test('transposes the root and bass note of a chord symbol', () => {
  const [note] = parseTransposedStaff('Gmajor', '"Bm7/F#"G4|', -1).voices[0];

  expect(note.chord).toMatchObject([{ name: 'A♯m7/E♯' }]);
});

test('leaves an annotation as written', () => {
  const [note] = parseTransposedStaff('Gmajor', '"^Fine"G4|', 2).voices[0];

  expect(note.chord).toMatchObject([{ name: 'Fine' }]);
});

test('throws InvalidAbcError for a note that would need a triple sharp', () => {
  expect(() => parseTransposedLines('Cmajor', '^^C4|', 6)).toThrow(InvalidAbcError);
});
