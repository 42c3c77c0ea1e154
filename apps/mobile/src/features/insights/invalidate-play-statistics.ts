import type { QueryClient } from '@tanstack/react-query';
import {
  getLearnNextEndpoint,
  getPlayCountsEndpoint,
  getRepertoireEndpoint,
  getTuneStatisticsEndpoint,
  listCoverageEndpoint,
  listSessionTunesEndpoint,
} from '@tune-tracker/core/api/insights.ts';
import { invalidateEndpoints } from '../../api/queries.ts';

/** Call once the server holds a change to a night's entries, the user's list or their sessions. */
export function invalidatePlayStatistics(queryClient: QueryClient): Promise<void> {
  return invalidateEndpoints(queryClient, [
    getTuneStatisticsEndpoint,
    getPlayCountsEndpoint,
    listSessionTunesEndpoint,
    getRepertoireEndpoint,
    listCoverageEndpoint,
    getLearnNextEndpoint,
  ]);
}
