import { describe, expect, test } from '@jest/globals';
import { getNextOccurrence } from '../index.ts';
import { listUpcomingOccurrences } from './occurrences.ts';

const THURSDAYS = {
  frequency: 'weekly',
  weekdays: [4],
  startTime: '21:30',
  timezone: 'Europe/Dublin',
};

function findOccurrence(overrides, now) {
  return getNextOccurrence({ ...THURSDAYS, ...overrides }, new Date(now));
}

function listDates(overrides, now) {
  const { occurrences } = listUpcomingOccurrences({ ...THURSDAYS, ...overrides }, new Date(now));
  return occurrences.map(({ date }) => date);
}

describe('a weekly session', () => {
  test('is today when viewed before its start', () => {
    expect(findOccurrence({}, '2027-01-07T20:00Z')).toEqual({
      date: '2027-01-07',
      startsAt: new Date('2027-01-07T21:30Z'),
      isInProgress: false,
    });
  });

  test('is in progress from the instant that it starts', () => {
    expect(findOccurrence({}, '2027-01-07T21:30Z').isInProgress).toBe(true);
  });

  test("is in progress with yesterday's date when viewed on Friday at 00:30", () => {
    expect(findOccurrence({}, '2027-01-08T00:30Z')).toMatchObject({
      date: '2027-01-07',
      isInProgress: true,
    });
  });

  test('moves to the next week 4 hours after its start', () => {
    expect(findOccurrence({}, '2027-01-08T01:30Z')).toMatchObject({
      date: '2027-01-14',
      isInProgress: false,
    });
  });

  test('skips a cancelled date', () => {
    expect(findOccurrence({ cancelledDates: ['2027-01-07'] }, '2027-01-07T20:00Z').date).toBe(
      '2027-01-14',
    );
  });

  test("keeps the session's date for a viewer whose own date is a day ahead", () => {
    expect(findOccurrence({ timezone: 'America/Los_Angeles' }, '2027-01-08T15:00+13:00')).toEqual({
      date: '2027-01-07',
      startsAt: new Date('2027-01-07T21:30-08:00'),
      isInProgress: false,
    });
  });
});

describe('when the clocks change', () => {
  const saturdays = { weekdays: [6], startTime: '22:00' };
  const earlySundays = { weekdays: [0], startTime: '01:30' };

  test.each([
    ['02:59', '2027-03-27'],
    ['03:00', '2027-04-03'],
  ])(
    '22:00 on 2027-03-27 lasts 4 elapsed hours: at %s local, the date is %s',
    (time, expectedDate) => {
      expect(findOccurrence(saturdays, `2027-03-28T${time}+01:00`).date).toBe(expectedDate);
    },
  );

  test('a start inside the skipped hour moves forward by that hour', () => {
    const { occurrences } = listUpcomingOccurrences(
      { ...THURSDAYS, ...earlySundays },
      new Date('2027-03-27'),
    );

    expect(occurrences[0]).toEqual({
      date: '2027-03-28',
      startsAt: new Date('2027-03-28T02:30+01:00').toISOString(),
      utcOffsetMinutes: 60,
    });
  });

  test('a start inside the repeated hour is its first instance', () => {
    expect(findOccurrence(earlySundays, '2027-10-30').startsAt).toEqual(
      new Date('2027-10-31T01:30+01:00'),
    );
  });
});

describe('recurrence rules', () => {
  test.each([
    [
      'monthly_first with two weekdays',
      { frequency: 'monthly_first', weekdays: [1, 5] },
      ['2027-02-01', '2027-02-05', '2027-03-01'],
    ],
    [
      '2nd and 4th Tuesday',
      { frequency: 'monthly_weeks', weekdays: [2], weeksOfMonth: [2, 4] },
      ['2027-01-12', '2027-01-26', '2027-02-09'],
    ],
    [
      'last Friday',
      { frequency: 'monthly_weeks', weekdays: [5], weeksOfMonth: [-1] },
      ['2027-01-29', '2027-02-26', '2027-03-26'],
    ],
    [
      '5th Friday',
      { frequency: 'monthly_weeks', weekdays: [5], weeksOfMonth: [5] },
      ['2027-01-29', '2027-04-30', '2027-07-30'],
    ],
    [
      'every second Thursday, anchored in a 53-week year',
      { frequency: 'fortnightly', anchorDate: '2026-12-24' },
      ['2027-01-21', '2027-02-04', '2027-02-18'],
    ],
  ])('%s gives the expected dates from 2027-01-08', (_title, schedule, expectedDates) => {
    expect(listDates(schedule, '2027-01-08T12:00Z').slice(0, 3)).toEqual(expectedDates);
  });

  test('frequency "other" has no next occurrence', () => {
    expect(findOccurrence({ frequency: 'other' }, '2027-01-07')).toBeNull();
  });

  test('a schedule without weekdays has no next occurrence', () => {
    expect(findOccurrence({ weekdays: [] }, '2027-01-07')).toBeNull();
  });

  test('an unknown time zone throws an error that names it', () => {
    expect(() => findOccurrence({ timezone: 'Europe/Doolin' }, '2027-01-07')).toThrow(
      'timezone=Europe/Doolin',
    );
  });
});

describe('listUpcomingOccurrences', () => {
  test('covers eight weeks of a daily session', () => {
    expect(listDates({ weekdays: [0, 1, 2, 3, 4, 5, 6] }, '2027-01-08T12:00Z')).toHaveLength(56);
  });

  test('reports only the cancelled dates that are still to come', () => {
    const schedule = { ...THURSDAYS, cancelledDates: ['2026-12-31', '2027-01-14'] };

    expect(listUpcomingOccurrences(schedule, new Date('2027-01-08')).cancelledDates).toEqual([
      '2027-01-14',
    ]);
  });
});
