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

/** Each new `requestedView`, from a link to the screen, replaces the user's choices. */
export function useListView(requestedView: Partial<ListView> | undefined): ListViewState {
  const { userTuneById } = useUserTunes();
  const playCountByTuneId = usePlayCounts();
  const [sortTunes] = useState(createTuneSorter);
  const [state, setState] = useState({ requestedView, choices: requestedView });

  return useMemo(() => {
    const allTunes = [...userTuneById.values()];
    const choices = state.requestedView === requestedView ? state.choices : requestedView;
    const view = { ...getDefaultView(allTunes), ...choices };
    return {
      allTunes,
      visibleTunes: sortTunes(filterTunes(allTunes, view), view.sortOrder, playCountByTuneId),
      playCountByTuneId,
      view,
      updateView: (changes) => setState({ requestedView, choices: { ...view, ...changes } }),
    };
  }, [userTuneById, state, requestedView, sortTunes, playCountByTuneId]);
}
