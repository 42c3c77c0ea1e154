import { getPlayCountsEndpoint } from '@tune-tracker/core/api/insights.ts';
import { useMemo } from 'react';
import { ESSENTIAL_QUERY_OPTIONS } from '../../api/queries.ts';
import { useStatisticsQuery } from './use-statistics-query.ts';

/** Plays at the user's sessions by tuneId, for the tunes on their list and the most played others. */
export function usePlayCounts(): ReadonlyMap<string, number> {
  const { data } = useStatisticsQuery(getPlayCountsEndpoint, {}, ESSENTIAL_QUERY_OPTIONS);
  return useMemo(() => new Map(Object.entries(data?.playCountByTuneId ?? {})), [data]);
}
