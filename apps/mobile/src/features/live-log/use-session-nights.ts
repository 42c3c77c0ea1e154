import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { EndpointResponse } from '@tune-tracker/core/api/endpoint.ts';
import { listNightsEndpoint, type NightSummary } from '@tune-tracker/core/api/nights.ts';
import { useApiClient } from '../../api/api-context.tsx';
import { CURSOR_PAGING_OPTIONS } from '../../api/cursor-paging.ts';
import { getQueryKey } from '../../api/queries.ts';

function flattenPages({
  pages,
}: InfiniteData<EndpointResponse<typeof listNightsEndpoint>>): NightSummary[] {
  return pages.flatMap(({ nights }) => nights);
}

/** Newest first. */
export function useSessionNights(sessionId: string): UseInfiniteQueryResult<NightSummary[]> {
  const apiClient = useApiClient();
  const params = { sessionId };
  return useInfiniteQuery({
    queryKey: getQueryKey(apiClient, listNightsEndpoint, { params }),
    queryFn: ({ pageParam: query, signal }) =>
      apiClient.sendRequest(listNightsEndpoint, { params, query, signal }),
    ...CURSOR_PAGING_OPTIONS,
    select: flattenPages,
  });
}
