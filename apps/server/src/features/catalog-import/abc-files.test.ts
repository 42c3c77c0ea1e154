import { expect, jest, test } from '@jest/globals';
import { parseAbcNotes } from '@tune-tracker/core/tunes/abc-notes.ts';
import { setUpCatalogDirectory } from '../../../../../test/support/catalog-files.ts';
import { readCatalog } from './read-catalog.ts';

const { createFile } = await setUpCatalogDirectory();

/** A field whose value is undefined is left out. */
function buildAbcTune({ K = 'D', body = 'DEFG ABcd|', ...overrides } = {}) {
  const fields = Object.entries({
    X: 1,
    T: 'Test',
    R: 'reel',
    M: '4/4',
    L: '1/8',
    ...overrides,
    K,
  });
  const lines = fields.filter(([, value]) => value !== undefined).map((field) => field.join(':'));
  return `${lines.join('\n')}\n${body}\n\n`;
}

async function readAbc(content, reportWarning = jest.fn()) {
  return readCatalog({ tuneSources: [await createFile('book.abc', content)] }, reportWarning);
}

test('reads each tune, and ignores the text between tunes', async () => {
  const content = `%abc\nMy book\n\n${buildAbcTune({ T: 'First' })}A bad cafe\n\n${buildAbcTune({ T: 'Second' })}`;

  expect(await readAbc(content)).toMatchObject([
    { name: 'First', archiveTuneId: null, settings: [{ abc: 'DEFG ABcd|' }] },
    { name: 'Second' },
  ]);
});

test('keeps a part that follows a blank line', async () => {
  const [tune] = await readAbc(buildAbcTune({ body: 'DEFG:|\n\n|:ABcd:|' }));

  expect(tune.settings[0].abc).toBe('DEFG:|\n|:ABcd:|');
});

test('reads further titles as aliases', async () => {
  const tunes = await readAbc(buildAbcTune({ T: 'Kesh, The\nT:Kincora % from Clare' }));

  expect(tunes).toMatchObject([{ name: 'The Kesh', aliases: ['Kincora'] }]);
});

test.each([String.raw`S\'i`, 'S&iacute;', String.raw`S\u00ed`])(
  'decodes the title %s',
  async (title) => {
    expect(await readAbc(buildAbcTune({ T: title }))).toMatchObject([{ name: 'Sí' }]);
  },
);

test.each([
  [{ R: 'Double Jig', M: '6/8' }, 'jig'],
  [{ R: 'slipjig', M: '9/8' }, 'slip jig'],
  [{ R: 'Barn Dance' }, 'barndance'],
  [{ R: 'slow air', M: '6/8' }, 'other'],
  [{ R: undefined, T: 'The Cork Hornpipe' }, 'hornpipe'],
  [{ R: undefined, T: 'My Brother', M: '6/8' }, 'jig'],
  [{ R: undefined, T: 'The Creel', M: '6/8' }, 'jig'],
  [{ R: undefined }, 'other'],
])('reads %j as the type %s', async (fields, type) => {
  expect(await readAbc(buildAbcTune(fields))).toMatchObject([{ type }]);
});

test.each([
  ['E dor', 'Edorian'],
  ['Bm clef=treble', 'Bminor'],
  ['HP', 'Amixolydian'],
])('reads K:%s as %s', async (field, key) => {
  expect(await readAbc(buildAbcTune({ K: field }))).toMatchObject([{ settings: [{ key }] }]);
});

test.each([
  [{ L: '1/4' }, 2],
  [{ L: undefined, M: 'C|' }, 1],
  [{ L: undefined, M: '2/4' }, 0.5],
])('gives a note under %j the length of %d quavers', async (fields, durationQuavers) => {
  const [tune] = await readAbc(buildAbcTune(fields));

  expect(parseAbcNotes(tune.settings[0])[0]).toMatchObject({ durationQuavers });
});

test("applies the file header's defaults", async () => {
  const tunes = await readAbc(`R:slide\nM:12/8\n\n${buildAbcTune({ R: undefined, M: undefined })}`);

  expect(tunes).toMatchObject([{ type: 'slide', meter: '12/8' }]);
});

test.each([
  ['The Kesh', 1],
  ['Gan Ainm', 2],
])('reads two melodies titled %j as %i tune(s)', async (title, tuneCount) => {
  const content = buildAbcTune({ T: title }) + buildAbcTune({ T: title, body: 'dcBA|' });

  expect(await readAbc(content)).toHaveLength(tuneCount);
});

test('skips a tune without a key, and reports its line', async () => {
  const reportWarning = jest.fn();

  await readAbc(`X:1\nT:Keyless\nDEFG|\n\n${buildAbcTune()}`, reportWarning);

  expect(reportWarning.mock.calls).toEqual([[expect.stringContaining('line=1, T=Keyless')]]);
});

test('refuses a file without tunes', async () => {
  await expect(readAbc('Just some notes')).rejects.toThrow('no usable tunes');
});
