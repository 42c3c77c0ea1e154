import type { UseQueryResult } from '@tanstack/react-query';
import { getLearnNextEndpoint, type LearnNext } from '@tune-tracker/core/api/insights.ts';
import { useApiQuery } from '../../api/queries.ts';

/** Without `sessionId`, it covers all of the user's sessions. */
export function useLearnNext(sessionId?: string): UseQueryResult<LearnNext> {
  return useApiQuery(getLearnNextEndpoint, { query: { sessionId } });
}
