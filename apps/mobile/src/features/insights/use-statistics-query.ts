import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Endpoint, EndpointInput, EndpointResponse } from '@tune-tracker/core/api/endpoint.ts';
import { useApiQuery, type ESSENTIAL_QUERY_OPTIONS } from '../../api/queries.ts';

/**
 * Fetches only while its screen is focused. Every logged tune invalidates the statistics, and the
 * screens under Live log would otherwise all refetch each time, on every participant's phone.
 */
export function useStatisticsQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  options?: typeof ESSENTIAL_QUERY_OPTIONS,
): UseQueryResult<EndpointResponse<Definition>> {
  return useApiQuery(endpoint, input, { ...options, enabled: useIsFocused() });
}
