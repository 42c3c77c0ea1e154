import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useApiClient, useServerClock } from '../../api/api-context.tsx';
import { TRANSIENT_QUERY_OPTIONS } from '../../api/queries.ts';
import { useOwnSessionsQuery } from '../sessions/session-queries.ts';
import { useUserTunes } from '../user-tunes/user-tunes-provider.tsx';
import type { TuneLibrary } from './tune-library.ts';

const QUERY_NAME = 'tune-library-refresh';
/** Returning to the foreground checks for changes at most this often. */
const STALE_TIME_MS = 15 * 60_000;
/** A run of list changes causes one refresh. */
const CHANGE_DELAY_MS = 1000;

export interface LibraryRefresh {
  isRefreshing: boolean;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

/**
 * Refreshes `library` at start, when the account, the list or the user's sessions change, and, as
 * with any query, in the foreground when stale and on reconnecting after a failure.
 */
export function useLibraryRefresh(library: TuneLibrary): LibraryRefresh {
  const { monitoring } = useAdapters();
  const apiClient = useApiClient();
  const serverClock = useServerClock();
  const { confirmedTunes } = useUserTunes();
  const { data: ownSessions } = useOwnSessionsQuery();

  const { isFetching, error, refetch } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [QUERY_NAME, {}, apiClient.userId],
    queryFn: async ({ signal }) => {
      await monitoring.traceOperation(QUERY_NAME, () =>
        library.refreshTunes({ apiClient, now: serverClock.getNow(), signal }),
      );
      return null;
    },
    staleTime: STALE_TIME_MS,
    // A result kept from before signing in would skip the refresh that signing out needs.
    gcTime: 0,
  });

  const hasUnrefreshedChange = useRef(false);
  useEffect(() => {
    hasUnrefreshedChange.current = confirmedTunes !== undefined;
  }, [confirmedTunes, ownSessions]);

  // A refresh in flight may have read its manifest before the change, so another follows it.
  useEffect(() => {
    if (isFetching || !hasUnrefreshedChange.current) return;
    const timer = setTimeout(() => {
      hasUnrefreshedChange.current = false;
      void refetch();
    }, CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [confirmedTunes, ownSessions, isFetching, refetch]);

  return useMemo(
    () => ({ isRefreshing: isFetching, error, refresh: refetch }),
    [isFetching, error, refetch],
  );
}
