import type { Setting } from '@tune-tracker/core/api/tunes.ts';
import { useCallback } from 'react';
import type { TuneLibrary } from './tune-library.ts';
import { useLibraryValue } from './use-library-value.ts';

/** Returns `settingId`, or else the tune's first setting: null if none is saved, undefined while loading. */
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
