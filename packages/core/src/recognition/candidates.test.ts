import { expect, test } from '@jest/globals';
import { breakTiesByHistory, selectDisplayedCandidates } from './candidates.ts';

const buildCandidate = (tuneId: string, confidence: number) => ({
  tuneId,
  settingId: tuneId,
  confidence,
});
const HISTORY = new Map([['played', 12]]);

test('displays a candidate from a confidence of exactly 0.5', () => {
  const candidates = [buildCandidate('first', 0.5), buildCandidate('second', 0.499)];

  expect(selectDisplayedCandidates(candidates)).toEqual([candidates[0]]);
});

test('puts the tune that the session plays first in a near-tie', () => {
  const candidates = [buildCandidate('unplayed', 0.9), buildCandidate('played', 0.85)];

  expect(breakTiesByHistory(candidates, HISTORY)).toEqual([candidates[1], candidates[0]]);
});

test.each([
  [0.95, 0.6],
  [0.9999, 0.95],
])('keeps a clear winner first at %d against %d', (best, second) => {
  const candidates = [buildCandidate('unplayed', best), buildCandidate('played', second)];

  expect(breakTiesByHistory(candidates, HISTORY)).toEqual(candidates);
});

test('never turns No match into a match', () => {
  expect(breakTiesByHistory([buildCandidate('played', 0.49)], HISTORY)).toEqual([]);
});
