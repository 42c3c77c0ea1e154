import {
  mutationResultSchema,
  postMutationEndpoint,
  type MutationResult,
} from '@tune-tracker/core/api/live-log-mutations.ts';
import {
  localMutationSchema,
  type LocalMutation,
} from '@tune-tracker/core/live-log/local-mutation.ts';
import type { QueueDefinition, QueueItem } from '../../../mutation-queue/queue-definition.ts';

export type LiveLogItem = QueueItem<LocalMutation, MutationResult>;
export type FailedItem = Extract<LiveLogItem, { status: 'failed' }>;

/** Maps the id that each acknowledged startNight proposed to the id that the server answered. */
function getCanonicalNightIds(items: LiveLogItem[]): Map<string, string> {
  const canonicalIds = new Map<string, string>();
  for (const item of items) {
    if (
      item.status === 'acknowledged' &&
      item.mutation.type === 'startNight' &&
      item.result.night
    ) {
      canonicalIds.set(item.mutation.nightId, item.result.night.id);
    }
  }
  return canonicalIds;
}

/** Returns the canonical id for a provisional `nightId`, and any other id unchanged. */
export function resolveNightId(items: LiveLogItem[], nightId: string): string {
  return getCanonicalNightIds(items).get(nightId) ?? nightId;
}

function rewriteNightIds(items: LiveLogItem[]): LiveLogItem[] {
  const canonicalIds = getCanonicalNightIds(items);
  return items.map((item) => {
    const { mutation } = item;
    if ('sessionId' in mutation) return item;
    const nightId = canonicalIds.get(mutation.nightId) ?? mutation.nightId;
    return nightId === mutation.nightId ? item : { ...item, mutation: { ...mutation, nightId } };
  });
}

function getEntryId({ mutation }: LiveLogItem): string | undefined {
  return 'entryId' in mutation ? mutation.entryId : undefined;
}

function isRemovalOfMissingEntry(item: LiveLogItem): boolean {
  if (item.status !== 'failed' || item.mutation.type !== 'removeTune') return false;
  return item.errorCode === 'ENTRY_NOT_FOUND' || item.errorCode === 'NIGHT_NOT_FOUND';
}

/** Returns `item` and the earlier items that it cancels, when nothing of them is left to sync. */
function listCancelledItems(item: LiveLogItem, earlierItems: LiveLogItem[]): LiveLogItem[] {
  if (item.status !== 'failed') return [];
  const entryItems = earlierItems.filter(
    (earlierItem) => getEntryId(earlierItem) === getEntryId(item),
  );
  if (isRemovalOfMissingEntry(item)) {
    return [...entryItems.filter(({ status }) => status === 'failed'), item];
  }
  const previousItem = entryItems.at(-1);
  const isUndoOfRejectedRemoval =
    item.mutation.type === 'addTune' &&
    previousItem?.status === 'failed' &&
    previousItem.mutation.type === 'removeTune';
  return isUndoOfRejectedRemoval ? [previousItem, item] : [];
}

function dropCancelledItems(items: LiveLogItem[]): LiveLogItem[] {
  let keptItems: LiveLogItem[] = [];
  for (const item of items) {
    const cancelledItems = listCancelledItems(item, keptItems);
    if (cancelledItems.length === 0) keptItems.push(item);
    else keptItems = keptItems.filter((keptItem) => !cancelledItems.includes(keptItem));
  }
  return keptItems;
}

/** The pending and the failed items. */
export function listUnsyncedItems(items: LiveLogItem[]): LiveLogItem[] {
  return items.filter(({ status }) => status !== 'acknowledged');
}

/** The provisional ids of the session's nights whose startNight is pending. */
export function listQueuedNightIds(items: LiveLogItem[], sessionId: string): string[] {
  return items.flatMap(({ mutation, status }) =>
    status === 'pending' && mutation.type === 'startNight' && mutation.sessionId === sessionId
      ? mutation.nightId
      : [],
  );
}

function isParentOrDependent(item: LiveLogItem, { mutation: parent }: LiveLogItem): boolean {
  const { mutation } = item;
  if (mutation.clientId === parent.clientId) return true;
  if (parent.type === 'startNight') {
    return 'nightId' in mutation && mutation.nightId === parent.nightId;
  }
  return (
    parent.type === 'addTune' &&
    getEntryId(item) === parent.entryId &&
    mutation.createdAt > parent.createdAt
  );
}

/** Returns `parents` with the unsynced items that need the night or the entry that a parent creates. */
export function listWithDependents(items: LiveLogItem[], parents: LiveLogItem[]): LiveLogItem[] {
  return listUnsyncedItems(items).filter((item) =>
    parents.some((parent) => isParentOrDependent(item, parent)),
  );
}

export function isEntryRejectedAsClosed(item: LiveLogItem): boolean {
  return (
    item.status === 'failed' &&
    item.errorCode === 'NIGHT_CLOSED' &&
    item.mutation.type === 'addTune'
  );
}

export function listClientIds(items: LiveLogItem[]): string[] {
  return items.map(({ mutation }) => mutation.clientId);
}

export const LIVE_LOG_QUEUE: QueueDefinition<LocalMutation, MutationResult> = {
  name: 'live-log-queue',
  mutationSchema: localMutationSchema,
  resultSchema: mutationResultSchema,
  batchSize: 1,
  sendMutations(apiClient, [mutation]) {
    const { tune, ...body } = mutation;
    return apiClient.sendRequest(postMutationEndpoint, { body });
  },
  rewriteItems: (items) => dropCancelledItems(rewriteNightIds(items)),
};
