import { expect, test } from '@jest/globals';
import { runStepsInSlices } from './steps.ts';

function* yieldUntil(isFinished: () => boolean) {
  while (!isFinished()) yield;
  return 'finished';
}

test('lets a timer run between slices, and returns the result', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  await expect(runStepsInSlices(yieldUntil(() => hasTimerRun))).resolves.toBe('finished');
});

test('rejects once its signal is aborted', async () => {
  const controller = new AbortController();
  const run = runStepsInSlices(
    yieldUntil(() => false),
    controller.signal,
  );

  controller.abort();

  await expect(run).rejects.toThrow('cancelled');
});
