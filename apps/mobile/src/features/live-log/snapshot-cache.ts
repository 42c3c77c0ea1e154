import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getNightEndpoint,
  getOpenNightEndpoint,
  listNightsEndpoint,
  type Night,
} from '@tune-tracker/core/api/nights.ts';
import { selectNewerSnapshot } from '@tune-tracker/core/live-log/ordering.ts';
import { useCallback } from 'react';
import type { ApiClient } from '../../api/api-client.ts';
import { useApiClient } from '../../api/api-context.tsx';
import { getQueryKey, invalidateEndpoints } from '../../api/queries.ts';
import { invalidatePlayStatistics } from '../insights/invalidate-play-statistics.ts';

export function getSnapshotQueryKey(apiClient: ApiClient, nightId: string): QueryKey {
  return getQueryKey(apiClient, getNightEndpoint, { params: { nightId } });
}

/** The newest snapshot that the phone has received, without the queued mutations. */
export function useSnapshotQuery(
  nightId: string,
  options: Omit<UseQueryOptions<Night>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<Night> {
  const queryClient = useQueryClient();
  const apiClient = useApiClient();
  const queryKey = getSnapshotQueryKey(apiClient, nightId);
  return useQuery({
    ...options,
    queryKey,
    async queryFn({ signal }) {
      const snapshot = await apiClient.sendRequest(getNightEndpoint, {
        params: { nightId },
        signal,
      });
      return selectNewerSnapshot(queryClient.getQueryData(queryKey), snapshot);
    },
  });
}

/** Follows the cached snapshot of `nightId`, and never requests one. */
export function useCachedSnapshot(nightId: string | null): Night | undefined {
  return useSnapshotQuery(nightId ?? '', { enabled: false }).data;
}

/** Returns a function that caches a snapshot, unless a newer one is cached. */
export function useStoreSnapshot(): (snapshot: Night) => void {
  const queryClient = useQueryClient();
  const apiClient = useApiClient();
  return useCallback(
    (snapshot) => {
      const queryKey = getSnapshotQueryKey(apiClient, snapshot.id);
      queryClient.setQueryData<Night>(queryKey, (current) =>
        selectNewerSnapshot(current, snapshot),
      );
    },
    [queryClient, apiClient],
  );
}

/** Call when a night has changed on the server. */
export function invalidateNightSummaries(queryClient: QueryClient): void {
  void invalidateEndpoints(queryClient, [listNightsEndpoint, getOpenNightEndpoint]);
  void invalidatePlayStatistics(queryClient);
}
