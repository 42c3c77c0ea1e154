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

/** Follows every pending mutation, even if the phone's clock has been set back. */
export function getNextCreatedAt(items: LiveLogItem[], now: Date): string {
  const previous = items.findLast(({ status }) => status === 'pending')?.mutation;
  const earliestMs = previous === undefined ? 0 : Date.parse(previous.createdAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** The pending and the failed items. */
export function listUnsyncedItems(items: LiveLogItem[]): LiveLogItem[] {
  return items.filter(({ status }) => status !== 'acknowledged');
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
  rewriteItems: rewriteNightIds,
};
