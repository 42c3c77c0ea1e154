import {
  getRepertoireEndpoint,
  type CountedTune,
  type RepertoireTune,
} from '@tune-tracker/core/api/insights.ts';
import { useApiQuery } from '../../api/queries.ts';

const EMPTY_REPERTOIRE: RepertoireTune[] = [];

/** The session's recent and most played tunes, most recent first. Empty until they have loaded. */
export function useSessionRepertoire(sessionId: string | undefined): RepertoireTune[] {
  const { data } = useApiQuery(
    getRepertoireEndpoint,
    { params: { sessionId: sessionId ?? '' } },
    { enabled: sessionId !== undefined },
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
