import {
  getRepertoireEndpoint,
  type CountedTune,
  type RepertoireTune,
} from '@tune-tracker/core/api/insights.ts';
import { MINUTE_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { useApiQuery } from '../../api/queries.ts';

const STALE_TIME_MS = 10 * MINUTE_MS;
const EMPTY_REPERTOIRE: RepertoireTune[] = [];

/** The session's recent and most played tunes, most recent first. Empty until they have loaded. */
export function useSessionRepertoire(sessionId: string | undefined): RepertoireTune[] {
  const { data } = useApiQuery(
    getRepertoireEndpoint,
    { params: { sessionId: sessionId ?? '' } },
    { enabled: sessionId !== undefined, staleTime: STALE_TIME_MS },
  );
  return data?.tunes ?? EMPTY_REPERTOIRE;
}

/** Each result's `playCount` is the number of times that it followed `previousTuneId`. */
export function listUsuallyNextTunes(
  repertoire: readonly RepertoireTune[],
  previousTuneId: string | null | undefined,
): CountedTune[] {
  const successors = repertoire.find(({ id }) => id === previousTuneId)?.next ?? [];
  return successors.flatMap(({ index, playCount }) => {
    const tune = repertoire[index];
    return tune ? [{ ...tune, playCount }] : [];
  });
}
