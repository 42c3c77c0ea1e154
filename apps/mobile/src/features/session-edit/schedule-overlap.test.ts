import { expect, test } from '@jest/globals';
import { canShareDate } from './schedule-overlap.ts';

const WEEKLY = { frequency: 'weekly', weekdays: [2] };
const buildMonthly = (...weeksOfMonth) => ({ ...WEEKLY, frequency: 'monthly_weeks', weeksOfMonth });
const buildFortnightly = (anchorDate) => ({ ...WEEKLY, frequency: 'fortnightly', anchorDate });

test.each([
  ['every Tuesday and the 2nd Tuesday', WEEKLY, buildMonthly(2)],
  ['the 4th Tuesday and the last', buildMonthly(4), buildMonthly(-1)],
  [
    'fortnights anchored 14 days apart',
    buildFortnightly('2027-01-12'),
    buildFortnightly('2027-01-26'),
  ],
])('%s can share a date', (_title, first, second) => {
  expect(canShareDate(first, second)).toBe(true);
});

test.each([
  ['different weekdays', WEEKLY, { ...WEEKLY, weekdays: [3] }],
  ['the 1st and 3rd Tuesdays and the 2nd and 4th', buildMonthly(1, 3), buildMonthly(2, 4)],
  ['alternating fortnights', buildFortnightly('2027-01-12'), buildFortnightly('2027-01-19')],
])('%s cannot share a date', (_title, first, second) => {
  expect(canShareDate(first, second)).toBe(false);
});
