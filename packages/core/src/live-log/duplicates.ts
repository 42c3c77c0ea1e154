import type { Entry, Night, TuneSet } from '../api/nights.ts';
import { MINUTE_MS } from '../calendar/epoch-day.ts';
import { listEntries } from './ordering.ts';

const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;

function isDuplicateOf(entry: Entry, set: TuneSet, original: Entry): boolean {
  if (entry.tune === null || entry.tune.id !== original.tune?.id) return false;
  if (entry.position <= original.position) return false;
  const intervalMs = Math.abs(Date.parse(entry.loggedAt) - Date.parse(original.loggedAt));
  return intervalMs <= DUPLICATE_WINDOW_MS || set.entries.includes(original);
}

/**
 * The user's entries whose tune another player had already logged, in the same set or within
 * DUPLICATE_WINDOW_MS. Arrival decides which of a pair is the duplicate, so only one of the two
 * authors is ever asked to remove theirs.
 */
export function findDuplicateEntries(night: Night, userId: string): Entry[] {
  const otherEntries = listEntries(night).filter((entry) => entry.loggedBy?.id !== userId);
  return night.sets.flatMap((set) =>
    set.entries.filter(
      (entry) =>
        entry.loggedBy?.id === userId &&
        otherEntries.some((original) => isDuplicateOf(entry, set, original)),
    ),
  );
}
