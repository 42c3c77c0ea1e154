import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getAccountEndpoint } from '@tune-tracker/core/api/accounts.ts';
import {
  getSyncStateEndpoint,
  isSyncRunning,
  previewTunebookEndpoint,
  startSyncEndpoint,
  stopSyncEndpoint,
  type SyncState,
  type TunebookPreview,
  type TunebookSync,
} from '@tune-tracker/core/api/tunebook-sync.ts';
import { listUserTunesEndpoint } from '@tune-tracker/core/api/user-tunes.ts';
import { useApiClient } from '../../api/api-context.tsx';
import { getQueryKey, invalidateEndpoints, useApiQuery } from '../../api/queries.ts';
import { showErrorToast } from '../../components/toast.tsx';
import { invalidatePlayStatistics } from '../insights/invalidate-play-statistics.ts';

type SyncRequest = Pick<TunebookSync, 'memberId' | 'status'>;

/** Polls every `pollIntervalMs` while a sync is running. */
export function useSyncStateQuery(pollIntervalMs: number): UseQueryResult<SyncState> {
  return useApiQuery(
    getSyncStateEndpoint,
    {},
    {
      refetchInterval: ({ state: { data } }) =>
        data?.sync && isSyncRunning(data.sync) ? pollIntervalMs : false,
    },
  );
}

/** Refetches what a sync changes. The offline library follows the list. */
export function invalidateSyncedData(queryClient: QueryClient): void {
  void invalidateEndpoints(queryClient, [listUserTunesEndpoint, getAccountEndpoint]);
  void invalidatePlayStatistics(queryClient);
}

/** A mutation, because a preview is requested by a button and never refetched or cached. */
export function usePreviewMutation(): UseMutationResult<TunebookPreview, Error, number> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (memberId) =>
      apiClient.sendRequest(previewTunebookEndpoint, { query: { memberId } }),
  });
}

export function useStartSyncMutation(): UseMutationResult<SyncState, Error, SyncRequest> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ memberId, status }) =>
      apiClient.sendRequest(startSyncEndpoint, { body: { memberId, status } }),
    async onSuccess(syncState) {
      const queryKey = getQueryKey(apiClient, getSyncStateEndpoint, {});
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, syncState);
      invalidateSyncedData(queryClient);
    },
    onError: (error) => showErrorToast(error),
  });
}

export function useStopSyncMutation(): UseMutationResult<object, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.sendRequest(stopSyncEndpoint, {}),
    onSuccess: () => invalidateEndpoints(queryClient, [getSyncStateEndpoint]),
    onError: (error) => showErrorToast(error),
  });
}
