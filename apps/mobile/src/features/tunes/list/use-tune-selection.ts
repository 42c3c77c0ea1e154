import { useCallback, useState } from 'react';

export interface TuneSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode, as does toggleTune. */
  selectTunes: (tuneIds: string[]) => void;
  toggleTune: (tuneId: string) => void;
  endSelection: () => void;
}

export function useTuneSelection(): TuneSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleTune = useCallback((tuneId: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(tuneId)) nextIds.add(tuneId);
      return nextIds;
    });
  }, []);
  return {
    selectedIds,
    selectTunes: (tuneIds) => setSelectedIds(new Set(tuneIds)),
    toggleTune,
    endSelection: useCallback(() => setSelectedIds(null), []),
  };
}
