import type { TuneCandidate } from '@tune-tracker/core/api/recognition.ts';
import { breakTiesByHistory } from '@tune-tracker/core/recognition/candidates.ts';
import { useSessionRepertoire } from '../../insights/use-session-repertoire.ts';

/** Returns the function that orders near-tied candidates by how often the session plays them. */
export function useCandidateRanking(
  sessionId: string | undefined,
): (candidates: TuneCandidate[]) => TuneCandidate[] {
  const repertoire = useSessionRepertoire(sessionId);
  return (candidates) =>
    breakTiesByHistory(candidates, new Map(repertoire.map(({ id, playCount }) => [id, playCount])));
}
