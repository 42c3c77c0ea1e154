import { expect, test } from '@jest/globals';
import { getNextAttemptSeconds, MAX_LISTEN_SECONDS, shouldStopListening } from './stop-rule.ts';

test('skips the attempts that a slow match has overrun', () => {
  expect(getNextAttemptSeconds(9.3)).toBe(11);
});

test('has no attempt after the final one', () => {
  expect(getNextAttemptSeconds(MAX_LISTEN_SECONDS)).toBeNull();
});

test('stops early for a candidate that is nearly certain', () => {
  expect(shouldStopListening([{ confidence: 0.999 }], 4)).toBe(true);
});

test('continues past a candidate that is only good enough to display', () => {
  expect(shouldStopListening([{ confidence: 0.7 }], 4)).toBe(false);
});

test('stops at the time limit without a candidate', () => {
  expect(shouldStopListening([], MAX_LISTEN_SECONDS)).toBe(true);
});
