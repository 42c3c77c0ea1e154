import { expect, test } from '@jest/globals';
import { listAnchorDates } from './anchor-dates.ts';

test("offers today and the date a week later for today's weekday", () => {
  expect(listAnchorDates([5], '2027-01-08')).toEqual(['2027-01-08', '2027-01-15']);
});

test('offers one date from each series of weeks for several weekdays', () => {
  expect(listAnchorDates([2, 6, 0], '2027-01-08')).toEqual(['2027-01-09', '2027-01-12']);
});
