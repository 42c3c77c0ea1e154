const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff. The jitter keeps the phones on one network from retrying together. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
