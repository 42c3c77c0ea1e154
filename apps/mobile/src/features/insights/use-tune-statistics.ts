import type { UseQueryResult } from '@tanstack/react-query';
import { getTuneStatisticsEndpoint, type TuneStatistics } from '@tune-tracker/core/api/insights.ts';
import { useApiQuery } from '../../api/queries.ts';

export function useTuneStatistics(tuneId: string): UseQueryResult<TuneStatistics> {
  return useApiQuery(getTuneStatisticsEndpoint, { params: { tuneId } });
}
