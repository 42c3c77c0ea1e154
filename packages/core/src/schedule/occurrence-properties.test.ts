import { expect, test } from '@jest/globals';
import * as fastCheck from 'fast-check';
import { DateTime } from 'luxon';
import { getNextOccurrence } from '../index.ts';

const RUN_OPTIONS = { seed: 20270108, numRuns: 1500 };
const MINUTE_MS = 60_000;

const TIME_ZONES = [
  'Europe/Dublin',
  'America/St_Johns',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Each is a clock change in one of TIME_ZONES. */
const CLOCK_CHANGE_DATES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
];

/** Counts the dates of `day`'s month that have its weekday, walking from it by `stepDays`. */
function countSameWeekdays(day, stepDays) {
  let count = 0;
  for (let other = day; other.month === day.month; other = other.plus({ days: stepDays })) count++;
  return count;
}

function isMeetingDay(schedule, day) {
  if (!schedule.weekdays.includes(day.weekday % 7)) return false;
  if (schedule.cancelledDates.includes(day.toISODate())) return false;
  const anchorMonday = DateTime.fromISO(schedule.anchorDate, { zone: 'utc' }).startOf('week');
  return {
    weekly: true,
    fortnightly: day.startOf('week').diff(anchorMonday, 'weeks').weeks % 2 === 0,
    monthly_first: countSameWeekdays(day, -7) === 1,
    monthly_weeks:
      schedule.weeksOfMonth.includes(countSameWeekdays(day, -7)) ||
      schedule.weeksOfMonth.includes(-countSameWeekdays(day, 7)),
  }[schedule.frequency];
}

/** The reference: tries each local date from yesterday on, and leaves the zone rules to Luxon. */
function findNextDayByDay(schedule, now) {
  const zone = schedule.timezone;
  const today = DateTime.fromISO(DateTime.fromJSDate(now, { zone }).toISODate(), { zone: 'utc' });
  for (let day = today.minus({ days: 1 }); ; day = day.plus({ days: 1 })) {
    if (!isMeetingDay(schedule, day)) continue;
    const wallClockTime = DateTime.fromISO(`${day.toISODate()}T${schedule.startTime}`, { zone });
    const start = DateTime.min(...wallClockTime.getPossibleOffsets());
    if (start.plus({ hours: 4 }) <= now) continue;
    return { date: day.toISODate(), startsAt: start.toJSDate(), isInProgress: start <= now };
  }
}

function formatDateAfter(now, dayCount) {
  return DateTime.fromJSDate(now, { zone: 'utc' }).plus({ days: dayCount }).toISODate();
}

function generateStartTime(maxMinute) {
  return fastCheck
    .nat(maxMinute)
    .map((minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16));
}

function generateInstantNear(date, maxDayCount) {
  const maxMinuteCount = maxDayCount * 24 * 60;
  return fastCheck
    .integer({ min: -maxMinuteCount, max: maxMinuteCount })
    .map((minuteCount) => new Date(Date.parse(date) + minuteCount * MINUTE_MS));
}

function generateCase(now, overrides = {}) {
  const generateDate = (min, max) =>
    fastCheck.integer({ min, max }).map((dayCount) => formatDateAfter(now, dayCount));
  const schedule = fastCheck.record({
    frequency: fastCheck.constantFrom('weekly', 'fortnightly', 'monthly_first', 'monthly_weeks'),
    weekdays: fastCheck.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    weeksOfMonth: fastCheck.subarray([1, 2, 3, 4, 5, -1], { minLength: 1 }),
    startTime: generateStartTime(24 * 60 - 1),
    timezone: fastCheck.constantFrom(...TIME_ZONES),
    anchorDate: generateDate(-800, 30),
    cancelledDates: fastCheck.array(generateDate(-2, 20), { maxLength: 4 }),
    ...overrides,
  });
  return fastCheck.record({ schedule, now: fastCheck.constant(now) });
}

test('getNextOccurrence agrees with the day-by-day reference for any schedule and instant', async () => {
  const cases = generateInstantNear('2028-01-01', 3 * 366).chain((now) => generateCase(now));

  await fastCheck.assert(
    fastCheck.property(cases, ({ schedule, now }) => {
      expect(getNextOccurrence(schedule, now)).toEqual(findNextDayByDay(schedule, now));
    }),
    RUN_OPTIONS,
  );
});

test('getNextOccurrence agrees with the reference for starts in the hours of a clock change', async () => {
  const earlySundays = {
    frequency: fastCheck.constant('weekly'),
    weekdays: fastCheck.constant([0]),
    startTime: generateStartTime(200),
  };
  const cases = fastCheck
    .constantFrom(...CLOCK_CHANGE_DATES)
    .chain((date) => generateInstantNear(date, 1))
    .chain((now) => generateCase(now, earlySundays));

  await fastCheck.assert(
    fastCheck.property(cases, ({ schedule, now }) => {
      expect(getNextOccurrence(schedule, now)).toEqual(findNextDayByDay(schedule, now));
    }),
    RUN_OPTIONS,
  );
});
