import {
  searchTunesEndpoint,
  TUNE_QUERY_MAX_LENGTH,
  type TuneSearchResult,
} from '@tune-tracker/core/api/tunes.ts';
import { useDeferredValue, useMemo } from 'react';
import { useIsOnline } from '../../api/api-context.tsx';
import { TRANSIENT_QUERY_OPTIONS, useApiQuery } from '../../api/queries.ts';
import { useDebouncedValue } from '../../hooks/use-debounced-value.ts';
import { usePlayCounts } from '../insights/use-play-counts.ts';
import type { TuneLibrary } from '../tune-library/tune-library.ts';
import { useLibraryValue } from '../tune-library/use-library-value.ts';
import { useUserTunes } from '../user-tunes/user-tunes-provider.tsx';

const NO_RESULTS: TuneSearchResult[] = [];

export interface TuneSearch {
  results: TuneSearchResult[];
  /** More or other results may follow. */
  isSearching: boolean;
  /** The phone is offline or the request failed, so `results` are from the saved tunes alone. */
  isSavedOnly: boolean;
  /** Undefined until the server answers; false when it found only approximate matches, or none. */
  hasGoodMatch: boolean | undefined;
}

function loadSearchIndex(library: TuneLibrary) {
  return library.loadSearchIndex();
}

/** Undefined while the index is being built. */
function useSavedTuneSearch(query: string): TuneSearchResult[] | undefined {
  const index = useLibraryValue(loadSearchIndex);
  const { userTuneById: ownTuneIds } = useUserTunes();
  const playCountByTuneId = usePlayCounts();
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => {
    if (index === undefined) return undefined;
    const matches = index?.searchTunes(deferredQuery, { ownTuneIds, playCountByTuneId }) ?? [];
    return matches.map(({ tune: { aliases, popularity, ...tune }, matchedAlias }) => ({
      ...tune,
      matchedAlias,
    }));
  }, [index, deferredQuery, ownTuneIds, playCountByTuneId]);
}

/** Returns matches among the saved tunes at each keystroke, then the whole catalogue's. */
export function useTuneSearch(text: string): TuneSearch {
  const query = text.trim().slice(0, TUNE_QUERY_MAX_LENGTH);
  const savedResults = useSavedTuneSearch(query);
  const isTypingPaused = useDebouncedValue(query) === query;
  const { data, error } = useApiQuery(
    searchTunesEndpoint,
    { query: { query } },
    { ...TRANSIENT_QUERY_OPTIONS, enabled: query !== '' && isTypingPaused },
  );
  const isOnline = useIsOnline();
  const isWaitingForServer = isOnline && error === null;
  return {
    results: data?.tunes ?? savedResults ?? NO_RESULTS,
    isSearching: query !== '' && !data && (isWaitingForServer || savedResults === undefined),
    isSavedOnly: !data && !isWaitingForServer,
    hasGoodMatch: data?.hasGoodMatch,
  };
}
