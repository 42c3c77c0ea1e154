import { expect, test } from '@jest/globals';
import abcjs from 'abcjs';
import { formatAbcFile, type AbcFileEntry } from './abc-file.ts';

const tune: AbcFileEntry['tune'] = { archiveTuneId: 990001, name: 'The Kesh', type: 'jig' };
const setting: AbcFileEntry['setting'] = {
  archiveSettingId: 9900011,
  key: 'Gmajor',
  meter: '6/8',
  abc: 'G3 GAB|A3 ABd|',
  submittedBy: 'Sample Piper',
};

test('writes the headers, the credit and the body', () => {
  expect(formatAbcFile([{ tune, setting }]).split('\n')).toEqual([
    'X:1',
    'T:The Kesh',
    'Z:Sample Piper',
    'S:https://thesession.org/tunes/990001#setting9900011',
    'N:Tune data from The Session (thesession.org), available under the Open Database License',
    'R:jig',
    'M:6/8',
    'L:1/8',
    'K:Gmajor',
    'G3 GAB|A3 ABd|',
    '',
  ]);
});

test('does not credit the archive for a tune from elsewhere', () => {
  expect(formatAbcFile([{ tune: { ...tune, archiveTuneId: null }, setting }])).not.toContain(
    'thesession.org',
  );
});

test('numbers the tunes of a tunebook', () => {
  const { tunes } = new abcjs.TuneBook(
    formatAbcFile([
      { tune, setting },
      { tune, setting },
    ]),
  );

  expect(tunes.map(({ id }) => id)).toEqual(['1', '2']);
});

test('keeps a name with a line break and a percent sign within its field', () => {
  const file = formatAbcFile([{ tune: { ...tune, name: '100%\nK:C' }, setting }]);

  expect(file).toContain('\nT:100\\% K:C\n');
});

test('removes the lines of a body that would end the tune', () => {
  const file = formatAbcFile([{ tune, setting: { ...setting, abc: 'G3|\r\n \r\nX:9\r\nA3|' } }]);

  expect(file).toContain('K:Gmajor\nG3|\nA3|\n');
});
