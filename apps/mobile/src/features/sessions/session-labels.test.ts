import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createLocalization } from '../../i18n/localization.ts';
import { formatDistance, formatShortTiming } from './session-labels.ts';
import { getSessionTiming } from './session-timing.ts';

const localization = createLocalization('en');

beforeEach(() => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
});
afterEach(() => {
  jest.restoreAllMocks();
});

function formatThursdays(now, utcOffsetMinutes = 0) {
  const occurrences = ['2027-01-07', '2027-01-14', '2027-02-04'].map((date) => ({
    date,
    startsAt: new Date(Date.parse(`${date}T21:30Z`) - utcOffsetMinutes * 60_000).toISOString(),
    utcOffsetMinutes,
  }));
  return formatShortTiming(localization, getSessionTiming({ occurrences }, new Date(now)));
}

test('shows "On now" after midnight for a session that began the evening before', () => {
  expect(formatThursdays('2027-01-08T00:30Z')).toBe('On now');
});

test('shows the weekday of a date 6 days away', () => {
  expect(formatThursdays('2027-01-08T02:00Z')).toBe('Thu 21:30');
});

test('shows the date 7 days away, from a list that is three weeks old', () => {
  expect(formatThursdays('2027-01-28T23:00Z')).toBe('Thu 4 Feb, 21:30');
});

test.each([
  [-300, 'Thu 21:30 GMT−5'],
  [330, 'Thu 21:30 GMT+5:30'],
])("shows the venue's time and zone for utcOffsetMinutes=%d", (utcOffsetMinutes, expectedLabel) => {
  expect(formatThursdays('2027-01-06T12:00Z', utcOffsetMinutes)).toBe(expectedLabel);
});

test.each([
  [0.42, '0.4\u00A0km'],
  [12.4, '12\u00A0km'],
])('formats distanceKm=%d as "%s"', (distanceKm, expectedLabel) => {
  expect(formatDistance(localization.formatMessage, distanceKm)).toBe(expectedLabel);
});
