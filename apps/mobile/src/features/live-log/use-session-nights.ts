import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listNightsEndpoint, type NightSummary } from '@tune-tracker/core/api/nights.ts';
import { useApiClient } from '../../api/api-context.tsx';
import { getQueryKey } from '../../api/queries.ts';

function flattenPages({ pages }: InfiniteData<{ nights: NightSummary[] }>): NightSummary[] {
  return pages.flatMap(({ nights }) => nights);
}

/** Newest first. */
export function useSessionNights(sessionId: string): UseInfiniteQueryResult<NightSummary[]> {
  const apiClient = useApiClient();
  const params = { sessionId };
  return useInfiniteQuery({
    queryKey: getQueryKey(apiClient, listNightsEndpoint, { params }),
    queryFn: ({ pageParam, signal }: { pageParam: string | null; signal: AbortSignal }) =>
      apiClient.sendRequest(listNightsEndpoint, {
        params,
        query: { cursor: pageParam ?? undefined },
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}
