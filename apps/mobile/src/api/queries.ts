import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Endpoint, EndpointInput, EndpointResponse } from '@tune-tracker/core/api/endpoint.ts';
import type { ApiClient } from './api-client.ts';
import { useApiClient } from './api-context.tsx';

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** For results that are not worth keeping offline, such as those of a search. */
export const TRANSIENT_QUERY_OPTIONS = {
  gcTime: 5 * 60_000,
  meta: { persistence: 'never' },
} as const;

/** For the user's own data, which is the last to leave a full persisted cache. */
export const ESSENTIAL_QUERY_OPTIONS = { meta: { persistence: 'essential' } } as const;

/** The last element names the user that the response is private to, so accounts never share one. */
export function getQueryKey(apiClient: ApiClient, endpoint: Endpoint, input: object): QueryKey {
  return [endpoint.path, input, endpoint.access === 'public' ? null : apiClient.userId];
}

export function buildQueryOptions<Definition extends Endpoint>(
  apiClient: ApiClient,
  endpoint: Definition,
  input: EndpointInput<Definition>,
): {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<EndpointResponse<Definition>>;
} {
  return {
    queryKey: getQueryKey(apiClient, endpoint, input),
    queryFn: ({ signal }) => apiClient.sendRequest(endpoint, { ...input, signal }),
  };
}

export function useApiQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  options: QueryOptions<EndpointResponse<Definition>> = {},
): UseQueryResult<EndpointResponse<Definition>> {
  const apiClient = useApiClient();
  const isAllowed = endpoint.access !== 'signedIn' || apiClient.userId !== null;
  return useQuery({
    ...buildQueryOptions(apiClient, endpoint, input),
    ...options,
    enabled: isAllowed && options.enabled,
  });
}

/** Marks every cached response of `endpoints` as stale, and refetches those on screen. */
export async function invalidateEndpoints(
  queryClient: QueryClient,
  endpoints: Endpoint[],
): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}
