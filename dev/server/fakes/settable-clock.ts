import type { Clock } from '@tune-tracker/server/adapters/clock.ts';

/** Runs at the speed of the system clock, from whichever time was last set. */
export interface SettableClock extends Clock {
  setNow(now: Date | string): void;
  advanceTime(durationMs: number): void;
}

export function createSettableClock(): SettableClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = new Date(now).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
