import type { UseQueryResult } from '@tanstack/react-query';
import { getLearnNextEndpoint, type LearnNext } from '@tune-tracker/core/api/insights.ts';
import { useStatisticsQuery } from './use-statistics-query.ts';

/** Without `sessionId`, it covers all of the user's sessions. */
export function useLearnNext(sessionId?: string): UseQueryResult<LearnNext> {
  return useStatisticsQuery(getLearnNextEndpoint, { query: { sessionId } });
}
