import { z } from 'zod';
import type { StoredFormat } from '../storage/stored-value.ts';

export const CLOCK_OFFSET_FORMAT: StoredFormat<number> = {
  key: 'server-clock-offset',
  version: 1,
  schema: z.number(),
};

/** The phone's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
  getNow: () => Date;
  /** Call when the response arrives for a request that was sent at `sentAtMs`, by the phone's clock. */
  recordServerTime: (serverTimeMs: number, sentAtMs: number) => void;
  /** Calls `onOffsetChange` after each correction. Returns the function that unsubscribes. */
  subscribe: (onOffsetChange: (offsetMs: number) => void) => () => void;
}

export function createServerClock(initialOffsetMs: number): ServerClock {
  const listeners = new Set<(offsetMs: number) => void>();
  let offsetMs = initialOffsetMs;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    recordServerTime(serverTimeMs, sentAtMs) {
      // The server read its clock at some point of the round trip, which bounds the offset.
      const minOffsetMs = serverTimeMs - Date.now();
      const maxOffsetMs = serverTimeMs - sentAtMs;
      if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;
      offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
      for (const listener of listeners) listener(offsetMs);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
