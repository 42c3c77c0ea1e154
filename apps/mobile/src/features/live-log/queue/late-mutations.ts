import type { Night } from '@tune-tracker/core/api/nights.ts';
import type { LocalMutation } from '@tune-tracker/core/live-log/local-mutation.ts';
import { getClosingTime, getEditDeadline } from '@tune-tracker/core/live-log/night-rules.ts';
import { isEntryRejectedAsClosed, listUnsyncedItems, type LiveLogItem } from './live-log-queue.ts';

/** Undo restores an entry that was played before its mutation was made. */
function getPlayedTime(mutation: LocalMutation): Date {
  return new Date(
    mutation.type === 'addTune' ? (mutation.loggedAt ?? mutation.createdAt) : mutation.createdAt,
  );
}

/**
 * Returns what the player logged in `night` after it closed, if a new night would accept it. It
 * omits changes to the entries that `night` already has.
 */
export function listLateItems(items: LiveLogItem[], night: Night, now: Date): LiveLogItem[] {
  const lateItems = listUnsyncedItems(items).filter(
    ({ mutation }) =>
      !('sessionId' in mutation) &&
      mutation.nightId === night.id &&
      getPlayedTime(mutation) >= getClosingTime(night) &&
      now <= getEditDeadline({ openedAt: mutation.createdAt, closedAt: null }),
  );
  if (!lateItems.some(isEntryRejectedAsClosed)) return [];
  const lateEntryIds = new Set(
    lateItems.flatMap(({ mutation }) => (mutation.type === 'addTune' ? mutation.entryId : [])),
  );
  return lateItems.filter(
    ({ mutation }) => !('entryId' in mutation) || lateEntryIds.has(mutation.entryId),
  );
}

interface NewNight {
  sessionId: string;
  nightId: string;
  generateId: () => string;
}

/** Returns a startNight at the time of the first late entry, then copies of `lateItems` for that night. */
export function buildNewNightMutations(
  lateItems: LiveLogItem[],
  { sessionId, nightId, generateId }: NewNight,
): LocalMutation[] {
  const newSetIds = new Map<string, string>();

  /** The closed night can already have a set with `setId`, so each set gets a new id. */
  function getNewSetId(setId: string): string {
    const newSetId = newSetIds.get(setId) ?? generateId();
    newSetIds.set(setId, newSetId);
    return newSetId;
  }

  const mutations = lateItems.flatMap(({ mutation }): LocalMutation | [] => {
    // addTune creates its set.
    if (mutation.type === 'addSet' || mutation.type === 'removeSet') return [];
    const copy = { ...mutation, clientId: generateId(), nightId };
    return copy.type === 'addTune' ? { ...copy, setId: getNewSetId(copy.setId) } : copy;
  });
  const createdAt = mutations[0]?.createdAt;
  if (createdAt === undefined) return [];
  return [
    { type: 'startNight', clientId: generateId(), createdAt, sessionId, nightId },
    ...mutations,
  ];
}
