import { noop, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { getRepertoireEndpoint } from '@tune-tracker/core/api/insights.ts';
import type { OwnSession } from '@tune-tracker/core/api/sessions.ts';
import { DAYS_PER_WEEK, HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { useEffect } from 'react';
import { useApiClient, useIsOnline, useServerClock } from '../../api/api-context.tsx';
import { buildQueryOptions } from '../../api/queries.ts';
import { useIsAppActive } from '../../hooks/use-is-app-active.ts';
import { getSessionTiming } from '../sessions/session-timing.ts';
import { useActiveSessions } from './use-active-sessions.ts';

/** A repertoire takes up to 70 KB, so these take under a third of the persisted cache. */
const MAX_PREFETCHED_SESSION_COUNT = 6;
const STALE_TIME_MS = 6 * HOUR_MS;

/** A session without a schedule ranks after the weekly ones. */
function selectSoonestSessions(sessions: OwnSession[], now: Date): OwnSession[] {
  const getDaysAway = (session: OwnSession) =>
    getSessionTiming(session, now)?.daysAway ?? DAYS_PER_WEEK;
  return [...sessions]
    .sort((first, second) => getDaysAway(first) - getDaysAway(second))
    .slice(0, MAX_PREFETCHED_SESSION_COUNT);
}

/** Caches the repertoire of the user's next sessions, so that the picker has it without signal. */
export function RepertoirePrefetcher(): null {
  const queryClient = useQueryClient();
  const apiClient = useApiClient();
  const serverClock = useServerClock();
  const isRestoring = useIsRestoring();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const sessions = useActiveSessions();

  useEffect(() => {
    if (sessions === undefined || isRestoring || !isOnline || !isAppActive) return;
    for (const { id } of selectSoonestSessions(sessions, serverClock.getNow())) {
      const options = buildQueryOptions(apiClient, getRepertoireEndpoint, {
        params: { sessionId: id },
      });
      // After a failure, the next reconnection or return to the foreground tries again.
      queryClient.query({ ...options, staleTime: STALE_TIME_MS }).catch(noop);
    }
  }, [queryClient, apiClient, serverClock, sessions, isRestoring, isOnline, isAppActive]);
  return null;
}
