import type { PublicUser } from '@tune-tracker/core/api/accounts.ts';
import type { Night } from '@tune-tracker/core/api/nights.ts';
import { applyMutation } from '@tune-tracker/core/live-log/apply-mutation.ts';
import { getEveningDate } from '@tune-tracker/core/live-log/night-rules.ts';
import {
  listUnsyncedItems,
  resolveNightId,
  type FailedItem,
  type LiveLogItem,
} from './live-log-queue.ts';

/** The server's versions start at 1. */
const PROVISIONAL_VERSION = 0;

export interface NightView {
  night: Night;
  /** The oldest pending or failed item of each entry that has one, by entry id. */
  unsyncedItemByEntryId: ReadonlyMap<string, LiveLogItem>;
  /** Set when the server refused to start the night, which then exists only on this phone. */
  rejectedStart?: FailedItem;
}

function getItemNightId(item: LiveLogItem): string | undefined {
  if (item.status === 'acknowledged') return item.result.night?.id;
  return 'nightId' in item.mutation ? item.mutation.nightId : undefined;
}

function findRejectedStart(nightItems: LiveLogItem[]): FailedItem | undefined {
  return nightItems
    .filter((item) => item.status === 'failed')
    .find(({ mutation }) => mutation.type === 'startNight');
}

/** Predicts the first snapshot of a night that this phone started, with the phone's UTC offset. */
function createProvisionalNight(
  nightId: string,
  items: LiveLogItem[],
  user: PublicUser,
): Night | undefined {
  const start = items
    .map(({ mutation }) => mutation)
    .find((mutation) => mutation.type === 'startNight');
  if (start === undefined) return undefined;
  const openedAt = new Date(start.createdAt);
  const utcOffsetMinutes = -openedAt.getTimezoneOffset();
  return {
    id: nightId,
    sessionId: start.sessionId,
    date: getEveningDate(openedAt, utcOffsetMinutes),
    utcOffsetMinutes,
    openedBy: user,
    openedAt: start.createdAt,
    closedAt: findRejectedStart(items) === undefined ? null : start.createdAt,
    version: PROVISIONAL_VERSION,
    sets: [],
  };
}

export function isProvisionalNight({ version }: Night): boolean {
  return version === PROVISIONAL_VERSION;
}

export function isShownBySnapshot(item: LiveLogItem, snapshot: Night): boolean {
  if (item.status !== 'acknowledged' || item.result.night?.id !== snapshot.id) return false;
  return item.result.night.version <= snapshot.version;
}

/** A rejected entry stays on screen with its reason. Any other rejected mutation is undone. */
function isApplied(item: LiveLogItem, snapshot: Night): boolean {
  if (item.status === 'failed') return item.mutation.type === 'addTune';
  return !isShownBySnapshot(item, snapshot);
}

function indexUnsyncedItems(items: LiveLogItem[]): Map<string, LiveLogItem> {
  const itemByEntryId = new Map<string, LiveLogItem>();
  for (const item of listUnsyncedItems(items)) {
    const { mutation } = item;
    if ('entryId' in mutation && !itemByEntryId.has(mutation.entryId)) {
      itemByEntryId.set(mutation.entryId, item);
    }
  }
  return itemByEntryId;
}

interface NightViewSource {
  nightId: string;
  snapshot: Night | undefined;
  items: LiveLogItem[];
  /** The owner of `items`. */
  user: PublicUser | null;
}

/** The night as its player sees it: the queued mutations applied over the last snapshot. */
export function buildNightView({
  nightId,
  snapshot,
  items,
  user,
}: NightViewSource): NightView | undefined {
  if (user === null) return snapshot && { night: snapshot, unsyncedItemByEntryId: new Map() };
  const canonicalId = resolveNightId(items, nightId);
  const nightItems = items.filter((item) => getItemNightId(item) === canonicalId);
  const baseNight = snapshot ?? createProvisionalNight(canonicalId, nightItems, user);
  if (baseNight === undefined) return undefined;

  const night = nightItems
    .filter((item) => isApplied(item, baseNight))
    .reduce((current, { mutation }) => applyMutation(current, mutation, user), baseNight);
  return {
    night,
    unsyncedItemByEntryId: indexUnsyncedItems(nightItems),
    rejectedStart: findRejectedStart(nightItems),
  };
}
