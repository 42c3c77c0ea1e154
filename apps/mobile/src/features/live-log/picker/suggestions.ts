import type { CountedTune, RepertoireTune } from '@tune-tracker/core/api/insights.ts';
import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import { listEntries } from '@tune-tracker/core/live-log/ordering.ts';
import { listUsuallyNextTunes } from '../../insights/use-session-repertoire.ts';
import type { PickerTarget } from './picker-target.ts';

const MAX_SUGGESTION_COUNT = 30;

interface Suggestions {
  usuallyNext: CountedTune[];
  /** A tune is seldom played twice in a night, so those that the night has go last. */
  recent: RepertoireTune[];
  /** Fills the list at a session with little history. */
  ownTunes: TuneSummary[];
}

export function buildSuggestions(
  repertoire: RepertoireTune[],
  userTunes: TuneSummary[],
  { night, previousEntry }: Pick<PickerTarget, 'night' | 'previousEntry'>,
): Suggestions {
  const usuallyNext = listUsuallyNextTunes(repertoire, previousEntry?.tune?.id);
  const playedTuneIds = new Set(listEntries(night).map(({ tune }) => tune?.id));
  const otherTunes = repertoire.filter((tune) => !usuallyNext.some(({ id }) => id === tune.id));
  const recent = [
    ...otherTunes.filter(({ id }) => !playedTuneIds.has(id)),
    ...otherTunes.filter(({ id }) => playedTuneIds.has(id)),
  ].slice(0, MAX_SUGGESTION_COUNT);

  const repertoireIds = new Set(repertoire.map(({ id }) => id));
  const ownTunes = userTunes
    .filter(({ id }) => !repertoireIds.has(id))
    .slice(0, MAX_SUGGESTION_COUNT - recent.length);
  return { usuallyNext, recent, ownTunes };
}
