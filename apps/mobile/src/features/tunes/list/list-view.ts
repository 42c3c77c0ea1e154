import type { TuneStatus, UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import { getSortName } from '@tune-tracker/core/tunes/tune-name.ts';
import type { TuneType } from '@tune-tracker/core/tunes/tune-types.ts';

export const SORT_ORDERS = ['plays', 'name', 'added'] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

const DEFAULT_STATUS_PRIORITY = ['known', 'learning', 'want'] as const;

/** A null `type` or `key` matches every tune. */
export interface ListFilter {
  status: TuneStatus;
  type: TuneType | null;
  key: string | null;
}

export interface ListView extends ListFilter {
  sortOrder: SortOrder;
}

/** The view before the user changes anything: a status that has tunes, most played first. */
export function getDefaultView(tunes: UserTune[]): ListView {
  const status = DEFAULT_STATUS_PRIORITY.find((candidate) =>
    tunes.some((tune) => tune.status === candidate),
  );
  return { status: status ?? 'known', type: null, key: null, sortOrder: 'plays' };
}

export function filterTunes(tunes: UserTune[], { status, type, key }: ListFilter): UserTune[] {
  return tunes.filter(
    (tune) =>
      tune.status === status &&
      (type === null || tune.type === type) &&
      (key === null || tune.key === key),
  );
}

/** Maps each value of `field` to its number of tunes, the most frequent first. */
export function countTunesBy<Field extends keyof ListFilter>(
  tunes: UserTune[],
  field: Field,
): Map<UserTune[Field], number> {
  const counts = new Map<UserTune[Field], number>();
  for (const tune of tunes) counts.set(tune[field], (counts.get(tune[field]) ?? 0) + 1);
  return new Map([...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount));
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export type SortTunes = (
  tunes: UserTune[],
  sortOrder: SortOrder,
  playCountByTuneId: ReadonlyMap<string, number>,
) => UserTune[];

/** The sorter breaks ties by name. It caches sort names, which cost more than the sort itself. */
export function createTuneSorter(): SortTunes {
  const sortNameByName = new Map<string, string>();

  function getCachedSortName(name: string): string {
    const sortName = sortNameByName.get(name) ?? getSortName(name);
    sortNameByName.set(name, sortName);
    return sortName;
  }

  return function sortTunes(tunes, sortOrder, playCountByTuneId) {
    const getScore = {
      plays: (tune: UserTune) => playCountByTuneId.get(tune.id) ?? 0,
      added: (tune: UserTune) => Date.parse(tune.addedAt),
      name: () => 0,
    }[sortOrder];
    return tunes
      .map((tune) => ({ tune, score: getScore(tune), sortName: getCachedSortName(tune.name) }))
      .sort(
        (first, second) =>
          second.score - first.score || compareText(first.sortName, second.sortName),
      )
      .map(({ tune }) => tune);
  };
}
