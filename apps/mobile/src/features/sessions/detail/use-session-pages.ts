import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { cursorQuerySchema } from '@tune-tracker/core/api/cursor.ts';
import type { Endpoint } from '@tune-tracker/core/api/endpoint.ts';
import type { sessionParamsSchema } from '@tune-tracker/core/api/sessions.ts';
import type { z } from 'zod';
import { useApiClient } from '../../../api/api-context.tsx';
import { getQueryKey } from '../../../api/queries.ts';

interface PagedEndpoint<Page> extends Omit<Endpoint, 'body'> {
  params: typeof sessionParamsSchema;
  query: typeof cursorQuerySchema;
  response: z.ZodType<Page>;
}

const FIRST_PAGE_QUERY: z.input<typeof cursorQuerySchema> = {};

/**
 * The loaded rows of one of a session's cursor-paged lists. It fetches only while its screen is
 * focused, because each logged tune invalidates the nights while the screen is under Live log.
 */
export function useSessionPages<Page extends { nextCursor: string | null }, Row>(
  endpoint: PagedEndpoint<Page>,
  sessionId: string,
  getRows: (page: Page) => Row[],
): UseInfiniteQueryResult<Row[]> {
  const apiClient = useApiClient();
  const params = { sessionId };
  return useInfiniteQuery({
    queryKey: getQueryKey(apiClient, endpoint, { params }),
    queryFn: ({ pageParam: query, signal }): Promise<Page> =>
      apiClient.sendRequest(endpoint, { params, query, signal }),
    initialPageParam: FIRST_PAGE_QUERY,
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: ({ pages }) => pages.flatMap(getRows),
    enabled: useIsFocused(),
  });
}
