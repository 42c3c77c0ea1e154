import { expect, test } from '@jest/globals';
import { getNightDate } from './night-date.ts';

const THURSDAYS = {
  frequency: 'weekly',
  weekdays: [4],
  startTime: '22:00',
  timezone: 'Europe/Dublin',
};

test('a night opened at 00:10 has the date of the occurrence that began at 22:00', () => {
  expect(getNightDate(THURSDAYS, new Date('2027-01-08T00:10Z'))).toBe('2027-01-07');
});

test('a night during an occurrence that starts after midnight has the date of that occurrence', () => {
  expect(getNightDate({ ...THURSDAYS, startTime: '00:30' }, new Date('2027-01-07T01:00Z'))).toBe(
    '2027-01-07',
  );
});

test.each([
  ['05:59', '2027-03-27'],
  ['06:00', '2027-03-28'],
])('outside an occurrence, a day ends at 06:00 local: %s belongs to %s', (time, expectedDate) => {
  expect(getNightDate(THURSDAYS, new Date(`2027-03-28T${time}+01:00`))).toBe(expectedDate);
});

test('a night of frequency "other" has the local date', () => {
  const schedule = { ...THURSDAYS, frequency: 'other', timezone: 'Pacific/Auckland' };

  expect(getNightDate(schedule, new Date('2027-01-07T22:00Z'))).toBe('2027-01-08');
});
