import type { Setting } from '@tune-tracker/core/api/tunes.ts';
import { useCallback } from 'react';
import type { TuneLibrary } from './tune-library.ts';
import { useLibraryValue } from './use-library-value.ts';

/**
 * Returns the setting with `settingId`, or else the tune's first. The result is undefined while it
 * loads, and null when the library has no setting of the tune.
 */
export function useSavedSetting(
  tuneId: string,
  settingId: string | null = null,
): Setting | null | undefined {
  return useLibraryValue(
    useCallback(
      (library: TuneLibrary) => library.findSetting(tuneId, settingId),
      [tuneId, settingId],
    ),
  );
}
