import { describe, expect, test } from '@jest/globals';
import { createMessageFormatter } from '../../i18n/messages.ts';
import { formatSchedule } from './schedule-phrase.ts';

describe.each([
  ['weekly', [4], [], 'Every Thursday', 'Gach Déardaoin'],
  ['weekly', [0, 5, 1], [], 'Every Monday, Friday and Sunday', 'Gach Luan, Aoine agus Domhnach'],
  ['weekly', [0, 1, 2, 3, 4, 5, 6], [], 'Every day', 'Gach lá'],
  ['fortnightly', [5], [], 'Every other Friday', 'Gach dara hAoine'],
  ['monthly_first', [3], [], 'First Wednesday of the month', 'An chéad Chéadaoin den mhí'],
  [
    'monthly_first',
    [1, 2],
    [],
    'First Monday and Tuesday of the month',
    'An chéad Luan agus Máirt den mhí',
  ],
  [
    'monthly_weeks',
    [2],
    [4, 2],
    '2nd and 4th Tuesday of the month',
    'An dara agus an ceathrú Máirt den mhí',
  ],
  [
    'monthly_weeks',
    [5],
    [1, 3],
    '1st and 3rd Friday of the month',
    'An chéad agus an tríú hAoine den mhí',
  ],
  ['monthly_weeks', [5], [-1], 'Last Friday of the month', 'An Aoine dheireanach den mhí'],
  [
    'monthly_weeks',
    [2],
    [1, -1],
    'First Tuesday and last Tuesday of the month',
    'An chéad Mháirt agus an Mháirt dheireanach den mhí',
  ],
])(
  'frequency=%s, weekdays=%j, weeksOfMonth=%j',
  (frequency, weekdays, weeksOfMonth, english, irish) => {
    test.each([
      ['en', english],
      ['ga', irish],
    ])('reads in %s as "%s"', (language, expectedPhrase) => {
      const schedule = { frequency, weekdays, weeksOfMonth, startTime: '21:30', note: null };

      expect(formatSchedule(createMessageFormatter(language), schedule)).toBe(
        `${expectedPhrase}, 21:30`,
      );
    });
  },
);

test('frequency "other" reads as its note', () => {
  const schedule = { frequency: 'other', note: 'Summer only' };

  expect(formatSchedule(createMessageFormatter('en'), schedule)).toBe('Summer only');
});
