import { expect, test } from '@jest/globals';
import { listQuaverGrids } from './quaver-tracker.ts';
import { computeZScores } from './statistics.ts';
import { runSteps } from './steps.ts';

test.each([
  ['straight', [8]],
  ['swung', [14, 8]],
  ['slow', [19]],
])('finds the grid of %s quavers', (_rhythm, durationsFrames) => {
  const startFrames = [2];
  for (let index = 0; index < 40; index++) {
    startFrames.push(startFrames[index] + durationsFrames[index % durationsFrames.length]);
  }
  const onsets = new Float32Array(startFrames.at(-1) + 3);
  for (const frame of startFrames) onsets.set([0.3, 0.7, 1, 0.7, 0.3], frame - 2);

  const grids = runSteps(listQuaverGrids(computeZScores(onsets)));

  expect(grids).toContainEqual(startFrames);
});
