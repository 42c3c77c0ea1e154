export const MAX_LISTEN_SECONDS = 20;
/** Durations of audio at which a match is attempted. */
export const ATTEMPT_SECONDS = [4, 6, 8, 11, 14, 17, MAX_LISTEN_SECONDS];
/** Far above the display threshold, because every attempt is another chance of a false match. */
export const EARLY_STOP_CONFIDENCE = 0.9;

/**
 * Returns the duration of audio at which the next attempt is due, or null after the final one.
 * @param attemptedSeconds Duration of the audio in the previous attempt; 0 before the first.
 */
export function getNextAttemptSeconds(attemptedSeconds: number): number | null {
  return ATTEMPT_SECONDS.find((seconds) => seconds > attemptedSeconds) ?? null;
}

/** Returns whether `candidates`, matched on `attemptedSeconds` of audio, are the final answer. */
export function shouldStopListening(
  candidates: readonly { confidence: number }[],
  attemptedSeconds: number,
): boolean {
  return (
    attemptedSeconds >= MAX_LISTEN_SECONDS ||
    candidates.some(({ confidence }) => confidence >= EARLY_STOP_CONFIDENCE)
  );
}
