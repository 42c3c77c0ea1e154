import type { FeatureExtractor } from '@tune-tracker/core/recognition/feature-extractor.ts';
import type { LiveFeedback } from '@tune-tracker/core/recognition/live-feedback.ts';
import { MAX_LISTEN_SECONDS } from '@tune-tracker/core/recognition/stop-rule.ts';

/** Longer than the first 2 seconds, during which `isTooQuiet` is always false. */
const MIN_MATCHABLE_SECONDS = 3;
const QUIET_TIMEOUT_SECONDS = 5;

export interface RecordingProgress extends LiveFeedback {
  elapsedSeconds: number;
  /** `elapsedSeconds` when `isTooQuiet` was last false. */
  lastAudibleSeconds: number;
}

export const INITIAL_PROGRESS: RecordingProgress = {
  elapsedSeconds: 0,
  lastAudibleSeconds: 0,
  inputLevel: 0,
  isTooQuiet: false,
  notes: [],
};

export function advanceProgress(
  { lastAudibleSeconds }: RecordingProgress,
  extractor: FeatureExtractor,
): RecordingProgress {
  const feedback = extractor.getFeedback();
  const elapsedSeconds = extractor.getElapsedSeconds();
  return {
    ...feedback,
    elapsedSeconds,
    lastAudibleSeconds: feedback.isTooQuiet ? lastAudibleSeconds : elapsedSeconds,
  };
}

export function hasMatchableAudio({ lastAudibleSeconds }: RecordingProgress): boolean {
  return lastAudibleSeconds >= MIN_MATCHABLE_SECONDS;
}

/** True at the time limit, and once the music has stopped or never began. */
export function isRecordingComplete({
  elapsedSeconds,
  lastAudibleSeconds,
}: RecordingProgress): boolean {
  return (
    elapsedSeconds >= MAX_LISTEN_SECONDS ||
    elapsedSeconds - lastAudibleSeconds >= QUIET_TIMEOUT_SECONDS
  );
}
