import type { UseQueryResult } from '@tanstack/react-query';
import { getTuneStatisticsEndpoint, type TuneStatistics } from '@tune-tracker/core/api/insights.ts';
import { useStatisticsQuery } from './use-statistics-query.ts';

export function useTuneStatistics(tuneId: string): UseQueryResult<TuneStatistics> {
  return useStatisticsQuery(getTuneStatisticsEndpoint, { params: { tuneId } });
}
