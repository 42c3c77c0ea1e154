import { expect, test } from '@jest/globals';
import { parseWrittenBars } from '@tune-tracker/core/notation/written-bars.ts';
import { InvalidAbcError } from '@tune-tracker/core/tunes/abc-source.ts';
import { DEMO_TUNES } from '../../../../../../dev/server/demo/tunes/demo-tunes.ts';
import { nativeNotationDom } from '../../../adapters/notation-dom/native-notation-dom.ts';
import { engraveIncipit, engraveSetting } from './engraver.ts';

const JIG_PHRASE = 'GAG GAB|ABA ABd|edd gdd|edB dBA';
const UNBARRED_LINE = `${JIG_PHRASE.replaceAll('|', ' ')}\n`;

function engraveJig(abc: string, transpositionSemitones = 0) {
  const source = { abc, key: 'Gmajor', meter: '6/8' };
  return engraveSetting(nativeNotationDom, source, { staffWidth: 470, transpositionSemitones });
}

function listLabels(abc: string, transpositionSemitones?: number): string[] {
  return engraveJig(abc, transpositionSemitones).lines.flatMap(({ labels }) =>
    labels.map(({ text }) => text),
  );
}

test('locates every written bar of every demo setting', () => {
  for (const { meter, settings } of DEMO_TUNES) {
    for (const setting of settings) {
      const source = { ...setting, meter };

      const { lines } = engraveSetting(nativeNotationDom, source, {
        staffWidth: 370,
        transpositionSemitones: 0,
      });

      const locatedBars = lines.flatMap(({ bars }) => bars).filter(({ width }) => width > 0);
      expect(locatedBars.map(({ barIndex }) => barIndex)).toEqual(
        parseWrittenBars(source).map(({ index }) => index),
      );
    }
  }
});

test('draws four bars of a jig on each line at phone width', () => {
  const { lines } = engraveJig(`|:${JIG_PHRASE}|${JIG_PHRASE}:|`);

  expect(lines.map(({ bars }) => bars.length)).toEqual([4, 4]);
});

test('merges a line into one path each for the staff, glyphs, stems and beams', () => {
  expect(engraveJig(JIG_PHRASE).lines[0]!.paths).toHaveLength(4);
});

test('numbers both endings when the second starts a line', () => {
  expect(listLabels('|:GAG GAB|ABA ABd|1edd gdd|edB dBA:|2edd gdB|AGF G3||')).toEqual(['1', '2']);
});

test('transposes chord symbols', () => {
  expect(listLabels('"G"G3 "Em"E3|', 2)).toEqual(['A', 'F♯m']);
});

test('keeps markup in an annotation as text', () => {
  expect(listLabels('"^</text><image href=x>"G3 GAB|')).toEqual(['</text><image href=x>']);
});

test('draws a staff for each voice', () => {
  const oneVoiceHeight = engraveJig('G3 GAB|').lines[0]!.height;

  const { lines } = engraveJig('V:1\nG3 GAB|\nV:2\nG3 GAB|');

  expect(lines[0]!.height).toBeGreaterThan(1.5 * oneVoiceHeight);
});

test.each(['', '???', 'G999'])('throws InvalidAbcError for %j', (abc) => {
  expect(() => engraveJig(abc)).toThrow(InvalidAbcError);
});

test('keeps the typed lines of a setting without bar lines', () => {
  expect(engraveJig(UNBARRED_LINE.repeat(4)).lines).toHaveLength(4);
});

test.each([
  ['notes', UNBARRED_LINE.repeat(100)],
  ['bar lines', 'G|\n'.repeat(1_100)],
  ['grace notes', '{gfedcBAG}G\n'.repeat(300)],
  ['slurs', '((((GA))))\n'.repeat(400)],
  ['rests that voice overlays add', 'G&'.repeat(40) + 'G3|'.repeat(100)],
])('refuses a setting with too many %s', (_description, abc) => {
  expect(() => engraveJig(abc)).toThrow(/symbolCount=\d+, limit=2000/);
});

test('refuses a line that is too high to draw', () => {
  expect(() => engraveJig(`c${"'".repeat(100)}`)).toThrow(/lineHeight=\d+, limit=1000/);
});

test('leaves no global document behind', () => {
  engraveJig(JIG_PHRASE);

  expect('document' in globalThis).toBe(false);
});

test('draws an incipit as two bars without chord symbols', () => {
  const source = { abc: `|:"G"${JIG_PHRASE}:|`, key: 'Gmajor', meter: '6/8' };

  const { lines } = engraveIncipit(nativeNotationDom, source);

  expect(lines).toMatchObject([{ bars: [{ barIndex: 0 }, { barIndex: 1 }], labels: [] }]);
});

test('draws the same incipit for a setting without bar lines, however long it is', () => {
  const [shortWidth, longWidth] = [4, 100].map((lineCount) => {
    const source = { abc: UNBARRED_LINE.repeat(lineCount), key: 'Gmajor', meter: '6/8' };
    return engraveIncipit(nativeNotationDom, source).width;
  });

  expect(longWidth).toBe(shortWidth);
});
