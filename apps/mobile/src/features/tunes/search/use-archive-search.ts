import { searchArchiveEndpoint, type ArchiveSearchResult } from '@tune-tracker/core/api/tunes.ts';
import { useState } from 'react';
import { TRANSIENT_QUERY_OPTIONS, useApiQuery } from '../../../api/queries.ts';
import { useDebouncedValue } from '../../../hooks/use-debounced-value.ts';
import type { TuneSearch } from '../use-tune-search.ts';

/** All users share the archive's request rate, so it is asked only about a finished query. */
const TYPING_PAUSE_MS = 600;
const MIN_QUERY_LENGTH = 3;

export type ArchiveSearch =
  | { status: 'unavailable' }
  | { status: 'available'; startSearch: () => void }
  | { status: 'searching' }
  | { status: 'failed'; error: Error; retrySearch: () => void }
  | { status: 'done'; results: ArchiveSearchResult[] };

/** Searches when the catalogue has no good match, or on request. Omits the catalogue's results. */
export function useArchiveSearch(query: string, catalogSearch: TuneSearch): ArchiveSearch {
  const [requestedQuery, setRequestedQuery] = useState<string | null>(null);
  const isTypingPaused = useDebouncedValue(query, TYPING_PAUSE_MS) === query;
  const isAvailable = query.length >= MIN_QUERY_LENGTH && catalogSearch.hasGoodMatch !== undefined;
  const isRequired = catalogSearch.hasGoodMatch === false || requestedQuery === query;
  const { data, error, isFetching, refetch } = useApiQuery(
    searchArchiveEndpoint,
    { query: { query } },
    {
      ...TRANSIENT_QUERY_OPTIONS,
      staleTime: Infinity,
      enabled: isAvailable && isRequired && isTypingPaused,
    },
  );

  if (!isAvailable) return { status: 'unavailable' };
  if (!isRequired) return { status: 'available', startSearch: () => setRequestedQuery(query) };
  if (error && !isFetching) return { status: 'failed', error, retrySearch: () => void refetch() };
  if (!data) return { status: 'searching' };
  const displayedIds = new Set(catalogSearch.results.map(({ archiveTuneId }) => archiveTuneId));
  return {
    status: 'done',
    results: data.tunes.filter(({ archiveTuneId }) => !displayedIds.has(archiveTuneId)),
  };
}
