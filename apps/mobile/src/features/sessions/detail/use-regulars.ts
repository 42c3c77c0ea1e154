import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { EndpointResponse } from '@tune-tracker/core/api/endpoint.ts';
import { listRegularsEndpoint, type Regular } from '@tune-tracker/core/api/sessions.ts';
import { useApiClient } from '../../../api/api-context.tsx';
import { CURSOR_PAGING_OPTIONS } from '../../../api/cursor-paging.ts';
import { getQueryKey } from '../../../api/queries.ts';

function flattenPages({
  pages,
}: InfiniteData<EndpointResponse<typeof listRegularsEndpoint>>): Regular[] {
  return pages.flatMap(({ regulars }) => regulars);
}

/** Longest-standing first. */
export function useRegulars(sessionId: string): UseInfiniteQueryResult<Regular[]> {
  const apiClient = useApiClient();
  const params = { sessionId };
  return useInfiniteQuery({
    queryKey: getQueryKey(apiClient, listRegularsEndpoint, { params }),
    queryFn: ({ pageParam: query, signal }) =>
      apiClient.sendRequest(listRegularsEndpoint, { params, query, signal }),
    ...CURSOR_PAGING_OPTIONS,
    select: flattenPages,
  });
}
