import type { QueryClient } from '@tanstack/react-query';
import {
  getLearnNextEndpoint,
  getPlayCountsEndpoint,
  getTuneStatisticsEndpoint,
  listCoverageEndpoint,
  listSessionTunesEndpoint,
} from '@tune-tracker/core/api/insights.ts';
import { invalidateEndpoints } from '../../api/queries.ts';

/**
 * Call once the server holds a change to a night's entries, the user's list or their sessions.
 * A repertoire is large and one tune barely changes it, so it refreshes by age instead.
 */
export function invalidatePlayStatistics(queryClient: QueryClient): Promise<void> {
  return invalidateEndpoints(queryClient, [
    getTuneStatisticsEndpoint,
    getPlayCountsEndpoint,
    listSessionTunesEndpoint,
    listCoverageEndpoint,
    getLearnNextEndpoint,
  ]);
}
