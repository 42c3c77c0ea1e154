import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  getSessionEndpoint,
  listOwnSessionsEndpoint,
  searchSessionsEndpoint,
  type OwnSession,
  type Session,
} from '@tune-tracker/core/api/sessions.ts';
import { ESSENTIAL_QUERY_OPTIONS, useApiQuery } from '../../api/queries.ts';

export const SESSION_LIST_ENDPOINTS = [listOwnSessionsEndpoint, searchSessionsEndpoint];

function findListedSession(queryClient: QueryClient, sessionId: string): Session | undefined {
  return SESSION_LIST_ENDPOINTS.flatMap(({ path }) =>
    queryClient.getQueriesData<{ sessions: Session[] }>({ queryKey: [path] }),
  )
    .flatMap(([, response]) => response?.sessions ?? [])
    .find((session) => session.id === sessionId);
}

/** Starts from a cached list's copy, so that any listed session opens at once, and offline. */
export function useSessionQuery(sessionId: string): UseQueryResult<Session> {
  const queryClient = useQueryClient();
  return useApiQuery(
    getSessionEndpoint,
    { params: { sessionId } },
    { initialData: () => findListedSession(queryClient, sessionId), initialDataUpdatedAt: 0 },
  );
}

/** The sessions that the user created or is a regular of. Disabled for a guest. */
export function useOwnSessionsQuery(): UseQueryResult<{ sessions: OwnSession[] }> {
  return useApiQuery(listOwnSessionsEndpoint, {}, ESSENTIAL_QUERY_OPTIONS);
}
