import { expect, test } from '@jest/globals';
import { listQuaverReadings, rankLikelyNgrams } from './likely-ngrams.ts';
import { convertIntervalsToScores } from './quaver-scores.ts';
import { LOWEST_MIDI_PITCH } from './salience.ts';
import { runSteps } from './steps.ts';

test('ranks the clearest reading first, and that with a second-best pitch next', () => {
  const scaleScores = convertIntervalsToScores([2, 2, 1, 2, 2, 2]);
  const middleEFlat = 63;
  scaleScores[1][middleEFlat - LOWEST_MIDI_PITCH] = 15;

  const rankByKey = runSteps(rankLikelyNgrams(listQuaverReadings(scaleScores), [1, 3, 4, 5, 6], 2));

  const rankedDigits = [...rankByKey].map(([key, rank]) => [key.toString(12), rank]);
  expect(rankedDigits).toEqual([
    ['2579b0', 1],
    ['3579b0', 2],
  ]);
});
