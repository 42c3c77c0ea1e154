import { expect, test } from '@jest/globals';
import { getDisplayName, getSortName, normalizeSearchText } from './tune-name.ts';

test.each([
  ['Sí Bheag, Sí Mhór', 'si bheag si mhor'],
  ['Si\u0301 Bheag', 'si bheag'],
  ['Cooley’s', 'cooleys'],
  ['Cooley´s', 'cooleys'],
  ['  St. Anne-Marie  ', 'st anne marie'],
  ['Sønderho Łódź', 'sonderho lodz'],
  ['Rose & Crown', 'rose and crown'],
  ['Коробейники', 'коробеиники'],
  ['?!', ''],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test.each([
  ['Kesh, The', 'The Kesh'],
  ['Kesh , The ', 'The Kesh'],
  ['Phis Fhliuch, An', 'An Phis Fhliuch'],
  ['Fig For A Kiss, A', 'A Fig For A Kiss'],
  ['Sí Bheag, Sí Mhór', 'Sí Bheag, Sí Mhór'],
])('displays %j as %j', (name, expectedName) => {
  expect(getDisplayName(name)).toBe(expectedName);
});

test.each([
  ['The Kesh', 'kesh'],
  ['Kesh, The', 'kesh'],
  ["Theresa's", 'theresas'],
  ['The', 'the'],
])('sorts %j as %j', (name, expectedSortName) => {
  expect(getSortName(name)).toBe(expectedSortName);
});
