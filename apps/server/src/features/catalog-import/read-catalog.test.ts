import { gzipSync } from 'node:zlib';
import { describe, expect, jest, test } from '@jest/globals';
import {
  buildDumpCsv,
  DUMP_HEADER,
  setUpCatalogDirectory,
} from '../../../../../test/support/catalog-files.ts';
import { readCatalog } from './read-catalog.ts';

const CSV = buildDumpCsv([{ tune_id: 7, setting_id: 70, name: 'Nóra, The' }]);

const { url, createFile } = await setUpCatalogDirectory();

async function readDump(
  content,
  { name = 'tunes.csv', reportWarning = jest.fn(), ...sources } = {},
) {
  return readCatalog({ tuneSources: [await createFile(name, content)], ...sources }, reportWarning);
}

test('reads a row as a tune with a setting', async () => {
  expect(await readDump(CSV)).toMatchObject([
    {
      archiveTuneId: 7,
      name: 'The Nóra',
      type: 'reel',
      settings: [
        { archiveSettingId: 70, abc: '|:DFAF dFAF|\nGBdB gBdB:|', submittedBy: 'Test Member' },
      ],
    },
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${CSV}`],
  ['CRLF line ends', CSV.replace(/(?<!\r)\n/g, '\r\n')],
  ['semicolons', CSV.replace(/,(?! )/g, ';')],
  ['a title above the header', `My "tunes", 2027\n\n${CSV}`],
  ['an upper-case header', CSV.replace(DUMP_HEADER, DUMP_HEADER.toUpperCase())],
  ['empty rows', `${CSV}\n,,,,,,,,\n`],
  ['a NUL character', CSV.replace(', The', ', The\0')],
])('reads the same tunes from a file with %s', async (_description, content) => {
  expect(await readDump(content)).toEqual(await readDump(CSV));
});

test('downloads and decompresses a URL', async () => {
  await createFile('remote.csv.gz', gzipSync(CSV));

  const tunes = await readCatalog({ tuneSources: [`${url}/remote.csv.gz?version=2`] }, jest.fn());

  expect(tunes).toEqual(await readDump(CSV));
});

test('groups settings by tune, and drops a repeated setting', async () => {
  const rows = [10, 11, 10].map((settingId) => ({ tune_id: 1, setting_id: settingId }));

  expect(await readDump(buildDumpCsv(rows))).toMatchObject([
    { settings: [{ archiveSettingId: 10 }, { archiveSettingId: 11 }] },
  ]);
});

test('skips and reports a setting with an unknown key', async () => {
  const reportWarning = jest.fn();

  const tunes = await readDump(buildDumpCsv([{ setting_id: 5, mode: 'Hmajor' }, {}]), {
    reportWarning,
  });

  expect(tunes).toHaveLength(1);
  expect(reportWarning).toHaveBeenCalledWith(expect.stringMatching(/setting_id=5.*Hmajor/));
});

test('reports an unknown type, and reads it as other', async () => {
  const reportWarning = jest.fn();

  const tunes = await readDump(buildDumpCsv([{ type: 'tango' }]), { reportWarning });

  expect(tunes).toMatchObject([{ type: 'other' }]);
  expect(reportWarning).toHaveBeenCalledWith(expect.stringContaining('type="tango"'));
});

test("adds aliases, except the tune's own name and those of unknown tunes", async () => {
  const aliases = 'tune_id,alias\n7,"Other, The"\n7,"Nóra, The"\n8,Orphan\n';

  const tunes = await readDump(CSV, { aliasSource: await createFile('aliases.csv', aliases) });

  expect(tunes).toMatchObject([{ aliases: ['The Other'] }]);
});

test('adds popularity', async () => {
  const popularitySource = await createFile('popularity.csv', 'name,tune_id,tunebooks\nx,7,42\n');

  expect(await readDump(CSV, { popularitySource })).toMatchObject([{ popularity: 42 }]);
});

describe('an unusable source', () => {
  test.each([
    ['Git LFS pointer', 'version https://git-lfs.github.com/spec/v1\noid sha256:00\nsize 1\n'],
    ['missingColumns=mode', CSV.replace('mode', 'key')],
    ['no CSV header', '<!doctype html><title>Not found</title>'],
    ['File is empty', ''],
    ['no rows', DUMP_HEADER],
    ['truncated', CSV.slice(0, CSV.indexOf('GBdB'))],
    ['truncated', CSV.slice(0, CSV.indexOf(',"Dmajor'))],
    ['tune_id="seven"', CSV.replace('"7"', 'seven')],
    ['utf-8', Buffer.from(CSV, 'latin1')],
  ])('is refused with a cause that says %j', async (expectedText, content) => {
    await expect(readDump(content)).rejects.toMatchObject({
      message: expect.stringContaining('tunes.csv'),
      cause: { message: expect.stringContaining(expectedText) },
    });
  });

  test('is refused when its compressed data is cut short', async () => {
    const content = gzipSync(CSV).subarray(0, -20);

    await expect(readDump(content, { name: 'tunes.csv.gz' })).rejects.toMatchObject({
      cause: { message: 'unexpected end of file' },
    });
  });

  test('is refused when every setting is skipped', async () => {
    await expect(readDump(buildDumpCsv([{ mode: 'Hmajor' }]))).rejects.toThrow('no usable tunes');
  });

  test('is refused when it is an alias file without rows, which would erase every alias', async () => {
    const aliasSource = await createFile('aliases.csv', 'tune_id,alias\n');

    await expect(readDump(CSV, { aliasSource })).rejects.toThrow('aliases.csv');
  });

  test.each([
    ['status=404', `${url}/missing.csv`],
    ['ENOENT', 'missing.csv.gz'],
  ])('is refused with %s when it does not exist', async (expectedText, source) => {
    await expect(readCatalog({ tuneSources: [source] }, jest.fn())).rejects.toMatchObject({
      cause: { message: expect.stringContaining(expectedText) },
    });
  });
});
