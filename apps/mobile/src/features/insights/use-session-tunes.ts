import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listSessionTunesEndpoint, type CountedTune } from '@tune-tracker/core/api/insights.ts';
import { useApiClient } from '../../api/api-context.tsx';
import { getQueryKey } from '../../api/queries.ts';

export interface RankedTune extends CountedTune {
  /** 1 for the most played tune. */
  rank: number;
  /** `playCount` as a fraction of the most played tune's. */
  relativePlayCount: number;
}

function rankTunes({ pages }: InfiniteData<{ tunes: CountedTune[] }>): RankedTune[] {
  // A tune logged between two requests can move a row onto the next page as well.
  const tunesById = new Map(pages.flatMap(({ tunes }) => tunes).map((tune) => [tune.id, tune]));
  const maxPlayCount = pages[0]?.tunes[0]?.playCount ?? 1;
  return [...tunesById.values()].map((tune, index) => ({
    ...tune,
    rank: index + 1,
    relativePlayCount: tune.playCount / maxPlayCount,
  }));
}

export function useSessionTunes(sessionId: string): UseInfiniteQueryResult<RankedTune[]> {
  const apiClient = useApiClient();
  const params = { sessionId };
  return useInfiniteQuery({
    queryKey: getQueryKey(apiClient, listSessionTunesEndpoint, { params }),
    queryFn: ({ pageParam: offset, signal }) =>
      apiClient.sendRequest(listSessionTunesEndpoint, { params, query: { offset }, signal }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: rankTunes,
    enabled: useIsFocused(),
  });
}
