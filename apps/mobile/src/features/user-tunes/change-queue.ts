import type { QueryClient } from '@tanstack/react-query';
import {
  changeRejectionSchema,
  changeUserTunesEndpoint,
  listUserTunesEndpoint,
  MAX_CHANGES_PER_REQUEST,
  type ChangeOutcome,
  type ChangeRejection,
  type UserTune,
} from '@tune-tracker/core/api/user-tunes.ts';
import { z } from 'zod';
import type { ApiClient } from '../../api/api-client.ts';
import { getQueryKey } from '../../api/queries.ts';
import type { QueueDefinition } from '../../mutation-queue/queue-definition.ts';
import type { MutationQueue } from '../../mutation-queue/use-mutation-queue.ts';
import { mergeChangeOutcome, queuedChangeSchema, type QueuedChange } from './queued-changes.ts';

export type ChangeQueue = MutationQueue<QueuedChange, ChangeRejection[]>;

async function updateCachedList(
  queryClient: QueryClient,
  apiClient: ApiClient,
  outcome: ChangeOutcome,
): Promise<void> {
  const queryKey = getQueryKey(apiClient, listUserTunesEndpoint, {});
  const state = queryClient.getQueryState<{ tunes: UserTune[] }>(queryKey);
  // Signing out while the request was in flight removed the query.
  if (state === undefined) return;
  if (state.data && state.fetchStatus === 'idle') {
    const tunes = mergeChangeOutcome(state.data.tunes, outcome);
    queryClient.setQueryData(queryKey, { tunes }, { updatedAt: state.dataUpdatedAt });
    return;
  }
  // A fetch that is in flight may have read the list before these changes.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.refetchQueries({ queryKey }, { throwOnError: true });
}

/** A batch is acknowledged only when the cached list shows it, so its tunes never flicker. */
export function createChangeQueueDefinition(
  queryClient: QueryClient,
): QueueDefinition<QueuedChange, ChangeRejection[]> {
  return {
    name: 'tune-list-queue',
    mutationSchema: queuedChangeSchema,
    resultSchema: z.array(changeRejectionSchema),
    batchSize: MAX_CHANGES_PER_REQUEST,
    async sendMutations(apiClient, changes) {
      // Parsing drops the fields that only the phone needs.
      const body = changeUserTunesEndpoint.body.parse({ changes });
      const outcome = await apiClient.sendRequest(changeUserTunesEndpoint, { body });
      await updateCachedList(queryClient, apiClient, outcome);
      return outcome.rejections;
    },
  };
}
