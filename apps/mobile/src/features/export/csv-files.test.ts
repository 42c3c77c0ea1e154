import { expect, test } from '@jest/globals';
import Papa from 'papaparse';
import { createLocalization } from '../../i18n/localization.ts';
import { formatEntriesCsv } from './csv-files.ts';

const ENTRY = {
  date: '2027-01-07',
  loggedAt: '2027-01-07T21:34:00.000Z',
  sessionName: 'Thursday at the Anchor',
  venueName: 'The Anchor',
  setNumber: 1,
  tuneName: null,
  tuneType: null,
  archiveTuneId: null,
};

function readExportedTuneName(tuneName) {
  const csv = formatEntriesCsv([{ ...ENTRY, tuneName }], createLocalization('en'));
  return Papa.parse(csv, { header: true }).data[0].Tune;
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'the name %j is not exported as a formula',
  (name) => {
    expect(readExportedTuneName(name)).toBe(`'${name}`);
  },
);

test('a name with commas, quotes and accents survives the export', () => {
  expect(readExportedTuneName('Sí Bheag, "Sí Mhór"')).toBe('Sí Bheag, "Sí Mhór"');
});

test('an unnamed entry is exported as Unknown tune', () => {
  expect(readExportedTuneName(null)).toBe('Unknown tune');
});

test('the file starts with a byte order mark', () => {
  expect(formatEntriesCsv([ENTRY], createLocalization('ga'))).toMatch(/^\uFEFFDáta,/);
});
