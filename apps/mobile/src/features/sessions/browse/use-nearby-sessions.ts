import { skipToken, useQuery } from '@tanstack/react-query';
import type { EndpointResponse } from '@tune-tracker/core/api/endpoint.ts';
import { searchSessionsEndpoint } from '@tune-tracker/core/api/sessions.ts';
import { computeDistanceKm } from '@tune-tracker/core/geography/position.ts';
import { useEffect } from 'react';
import { useApiClient } from '../../../api/api-context.tsx';
import { getQueryKey } from '../../../api/queries.ts';
import type { SearchArea } from '../places/use-search-area.ts';

type SearchResult = EndpointResponse<typeof searchSessionsEndpoint>;

export interface NearbySessions {
  result: SearchResult | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A cached result can be from an earlier position. Returns undefined if none of it applies here. */
function restrictToArea(
  result: SearchResult,
  { center, radiusKm }: SearchArea,
): SearchResult | undefined {
  if (center === undefined) return undefined;
  const sessions = result.sessions.filter(
    (session) => computeDistanceKm(center, session) <= radiusKm,
  );
  return sessions.length === 0 && result.sessions.length > 0 ? undefined : { ...result, sessions };
}

/**
 * The query key omits the phone's position. It is therefore never stored, and the last result is
 * still available offline after the phone has moved.
 */
export function useNearbySessions(area: SearchArea): NearbySessions {
  const apiClient = useApiClient();
  const { center, radiusKm, town } = area;
  const { data, error, refetch } = useQuery({
    queryKey: getQueryKey(apiClient, searchSessionsEndpoint, { townId: town?.id, radiusKm }),
    queryFn: center
      ? ({ signal }) =>
          apiClient.sendRequest(searchSessionsEndpoint, { query: { ...center, radiusKm }, signal })
      : skipToken,
  });

  const searchedDevicePosition = town === null ? center : undefined;
  useEffect(() => {
    if (searchedDevicePosition !== undefined) void refetch();
  }, [searchedDevicePosition, refetch]);

  // An empty result has no session whose distance could show that it is from this position.
  const isUnconfirmed = town === null && error !== null && data?.sessions.length === 0;
  const result = data === undefined || isUnconfirmed ? undefined : restrictToArea(data, area);
  return { result, error, refetch };
}
