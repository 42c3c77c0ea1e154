/** For useInfiniteQuery on an endpoint that pages by cursor. Each pageParam is a request's query. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: {},
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }): { cursor?: string } | null =>
    nextCursor === null ? null : { cursor: nextCursor },
};
