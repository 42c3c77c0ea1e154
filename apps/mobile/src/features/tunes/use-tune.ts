import { getTuneEndpoint, type Tune } from '@tune-tracker/core/api/tunes.ts';
import { useCallback } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import type { TuneLibrary } from '../tune-library/tune-library.ts';
import { useLibraryValue } from '../tune-library/use-library-value.ts';

interface TuneResult {
  /** Its `id` differs from the requested one when the archive has merged the two. */
  tune: Tune | undefined;
  /** With a `tune`, only the refresh failed. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Returns the offline library's copy at once, then the server's, which has every setting. */
export function useTune(tuneId: string): TuneResult {
  const savedTune = useLibraryValue(
    useCallback((library: TuneLibrary) => library.findTune(tuneId), [tuneId]),
  );
  const { data, error, refetch } = useApiQuery(getTuneEndpoint, { params: { tuneId } });
  // A response cached before a tune's notation arrived must not hide the library's newer copy.
  const hasMoreSavedSettings =
    savedTune && savedTune.settings.length > (data?.settings.length ?? -1);
  return {
    tune: hasMoreSavedSettings ? savedTune : data,
    // Offline, the request fails before the library answers.
    error: savedTune === undefined ? null : error,
    refetch,
  };
}
