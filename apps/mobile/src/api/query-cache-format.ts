import type { PersistedClient } from '@tanstack/react-query-persist-client';

export const QUERY_CACHE_KEY = 'query-cache';

/** Raise this when a response schema changes incompatibly: the cache is then refetched. */
export const QUERY_CACHE_VERSION = '1';

/** Android's AsyncStorage cannot read a value above about 2 MB. */
export const QUERY_CACHE_MAX_LENGTH = 1_400_000;

/** Bounds the time that one save takes, however long the app has been open. */
const MAX_QUERY_COUNT = 300;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = (query: PersistedQuery) => Number(query.meta?.persistence === 'essential');
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** A query whose last refetch failed is stored with its data and without the error. */
function serializeQuery(query: PersistedQuery): string {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  return JSON.stringify({ ...query, state });
}

/** Keeps the essential queries, then the most recent ones, up to QUERY_CACHE_MAX_LENGTH characters. */
export function serializeQueryCache({ buster, timestamp, clientState }: PersistedClient): string {
  const serializedQueries: string[] = [];
  let remainingLength = QUERY_CACHE_MAX_LENGTH;
  for (const query of [...clientState.queries].sort(compareByPriority).slice(0, MAX_QUERY_COUNT)) {
    const json = serializeQuery(query);
    if (json.length > remainingLength) continue;
    serializedQueries.push(json);
    remainingLength -= json.length;
  }
  const state = `{"mutations":[],"queries":[${serializedQueries.join(',')}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
}
