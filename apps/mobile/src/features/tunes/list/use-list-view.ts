import { TUNE_STATUSES, type UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import { useMemo, useState } from 'react';
import { usePlayCounts } from '../../insights/use-play-counts.ts';
import { useUserTunes } from '../../user-tunes/user-tunes-provider.tsx';
import { createTuneSorter, filterTunes, getDefaultView, type ListView } from './list-view.ts';

export interface ListViewState {
  allTunes: UserTune[];
  /** Filtered and sorted by `view`. */
  visibleTunes: UserTune[];
  /** Whether any tune has `view.status`, whatever the other filters. */
  hasTunesWithStatus: boolean;
  playCountByTuneId: ReadonlyMap<string, number>;
  view: ListView;
  updateView: (changes: Partial<ListView>) => void;
}

type RouteParams = { status: string } | undefined;

/** A deep link can put any text in `routeParams`. */
function parseRequestedView(routeParams: RouteParams): Partial<ListView> {
  const status = TUNE_STATUSES.find((validStatus) => validStatus === routeParams?.status);
  return status ? { status } : {};
}

/** Each new `routeParams` object replaces the user's choices. */
export function useListView(routeParams: RouteParams): ListViewState {
  const { userTuneById } = useUserTunes();
  const playCountByTuneId = usePlayCounts();
  const [sortTunes] = useState(createTuneSorter);
  const [state, setState] = useState({ routeParams, choices: parseRequestedView(routeParams) });

  return useMemo(() => {
    const allTunes = [...userTuneById.values()];
    const choices =
      state.routeParams === routeParams ? state.choices : parseRequestedView(routeParams);
    const view = { ...getDefaultView(allTunes), ...choices };
    return {
      allTunes,
      visibleTunes: sortTunes(filterTunes(allTunes, view), view.sortOrder, playCountByTuneId),
      hasTunesWithStatus: allTunes.some(({ status }) => status === view.status),
      playCountByTuneId,
      view,
      updateView: (changes) => setState({ routeParams, choices: { ...view, ...changes } }),
    };
  }, [userTuneById, state, routeParams, sortTunes, playCountByTuneId]);
}
