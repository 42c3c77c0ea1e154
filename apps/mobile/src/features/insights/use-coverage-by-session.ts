import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import {
  listCoverageEndpoint,
  MAX_COVERAGE_SESSION_COUNT,
  type SessionCoverage,
} from '@tune-tracker/core/api/insights.ts';
import { useApiClient } from '../../api/api-context.tsx';
import { buildQueryOptions } from '../../api/queries.ts';

/** Sorted, so that the same sessions in another order have the same cached responses. */
function splitIntoBatches(sessionIds: readonly string[]): string[][] {
  const remainingIds = [...new Set(sessionIds)].sort();
  const batches: string[][] = [];
  while (remainingIds.length > 0) batches.push(remainingIds.splice(0, MAX_COVERAGE_SESSION_COUNT));
  return batches;
}

function combineBatches(
  results: { data?: { sessions: SessionCoverage[] } }[],
): ReadonlyMap<string, SessionCoverage> {
  const sessions = results.flatMap(({ data }) => data?.sessions ?? []);
  return new Map(sessions.map((coverage) => [coverage.sessionId, coverage]));
}

export function useCoverageBySession(
  sessionIds: readonly string[],
): ReadonlyMap<string, SessionCoverage> {
  const apiClient = useApiClient();
  return useQueries({
    queries: splitIntoBatches(sessionIds).map((batch) =>
      buildQueryOptions(apiClient, listCoverageEndpoint, {
        query: { sessionIds: batch.join(',') },
      }),
    ),
    combine: combineBatches,
    subscribed: useIsFocused(),
  });
}
