import { afterEach, expect, jest, test } from '@jest/globals';
import { listStrings } from '../../../../dev/strings/list-strings.ts';
import { ENGLISH_TABLE } from './english-table.ts';
import { IRISH_TABLE } from './irish-table.ts';
import { createLocalization } from './localization.ts';

const english = createLocalization('en');
const irish = createLocalization('ga');

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 'uair amháin'],
  [2, 'faoi dhó'],
  [3, '3 huaire'],
  [7, '7 n-uaire'],
  [20, '20 uair'],
])('a count of %i takes its own Irish plural form', (count, expected) => {
  expect(irish.formatMessage('common.playCount', { count })).toBe(expected);
});

test('a key that the Irish table lacks falls back to English', () => {
  jest.replaceProperty(IRISH_TABLE.common, 'retry', undefined);

  expect(irish.formatMessage('common.retry')).toBe('Retry');
});

test('each Irish string has the placeholders of its English string', () => {
  const listPlaceholders = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort().join();
  const englishStrings = new Map(listStrings(ENGLISH_TABLE));

  const mismatches = listStrings(IRISH_TABLE).filter(
    ([key, text]) =>
      listPlaceholders(text) !==
      listPlaceholders(englishStrings.get(key.replace(/_(two|few|many)$/, '_other'))),
  );

  expect(mismatches).toEqual([]);
});

test("a user's text is interpolated literally", () => {
  const email = '$t(common.back) {{email}} $& <b>';

  expect(english.formatMessage('signIn.codeSent', { email })).toBe(`We sent a code to ${email}.`);
});

test('a long Irish date names the weekday and month', () => {
  expect(irish.formatDate('2027-01-07')).toBe('Déardaoin 7 Eanáir 2027');
});

test.each([
  ['2027-01-08', 'today'],
  ['2027-01-07', 'yesterday'],
  ['2027-01-01', 'last week'],
  ['2026-12-24', '2 weeks ago'],
  ['2026-10-01', '3 months ago'],
  ['2024-12-31', '2 years ago'],
])('on 2027-01-08, %s is "%s"', (date, expected) => {
  expect(english.formatTimeSince(date, '2027-01-08')).toBe(expected);
});

test.each([
  ['Edorian', 'E dorian'],
  ['Bbmajor', 'B♭ major'],
  ['F#minor', 'F♯ minor'],
  ['Amixolydian', 'A mixolydian'],
])('the key %s reads "%s"', (key, expected) => {
  expect(english.formatKey(key)).toBe(expected);
});
