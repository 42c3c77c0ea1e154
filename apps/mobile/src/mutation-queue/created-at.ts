import { MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import type { QueuedMutation } from './queue-definition.ts';

/**
 * A sent mutation that is further ahead than this came from a wrong clock, and the server capped
 * its time. Following it would keep every later mutation in the future too.
 */
const MAX_CLOCK_CORRECTION_MS = MINUTE_MS;

interface PreviousMutations {
  lastPending: QueuedMutation | undefined;
  /** May have left the queue. */
  lastEnqueued: QueuedMutation | undefined;
}

function getFollowingTimeMs(mutation: QueuedMutation | undefined): number {
  return mutation === undefined ? -Infinity : Date.parse(mutation.createdAt) + 1;
}

/** Returns `clockTime`, or a later time that keeps createdAt strictly increasing. */
export function getNextCreatedAt(
  clockTime: string,
  { lastPending, lastEnqueued }: PreviousMutations,
): string {
  const timeMs = Math.max(Date.parse(clockTime), getFollowingTimeMs(lastPending));
  const correctionMs = Math.max(0, getFollowingTimeMs(lastEnqueued) - timeMs);
  const createdAtMs = correctionMs > MAX_CLOCK_CORRECTION_MS ? timeMs : timeMs + correctionMs;
  return new Date(createdAtMs).toISOString();
}
