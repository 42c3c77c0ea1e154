import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listRegularsEndpoint, type Regular } from '@tune-tracker/core/api/sessions.ts';
import { useApiClient } from '../../../api/api-context.tsx';
import { getQueryKey } from '../../../api/queries.ts';

function flattenPages({ pages }: InfiniteData<{ regulars: Regular[] }>): Regular[] {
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
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: flattenPages,
  });
}
