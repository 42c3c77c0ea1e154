import type { UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import { useMemo, useState } from 'react';
import { usePlayCounts } from '../../insights/use-play-counts.ts';
import { useUserTunes } from '../../user-tunes/user-tunes-provider.tsx';
import { createTuneSorter, filterTunes, getDefaultView, type ListView } from './list-view.ts';

export interface ListViewState {
  allTunes: UserTune[];
  /** Filtered and sorted by `view`. */
  visibleTunes: UserTune[];
  playCountByTuneId: ReadonlyMap<string, number>;
  view: ListView;
  updateView: (changes: Partial<ListView>) => void;
}

export function useListView(): ListViewState {
  const { userTuneById } = useUserTunes();
  const playCountByTuneId = usePlayCounts();
  const [sortTunes] = useState(createTuneSorter);
  const [choices, setChoices] = useState<Partial<ListView>>({});

  return useMemo(() => {
    const allTunes = [...userTuneById.values()];
    const view = { ...getDefaultView(allTunes), ...choices };
    return {
      allTunes,
      visibleTunes: sortTunes(filterTunes(allTunes, view), view.sortOrder, playCountByTuneId),
      playCountByTuneId,
      view,
      updateView: (changes) => setChoices({ ...view, ...changes }),
    };
  }, [userTuneById, choices, sortTunes, playCountByTuneId]);
}
