export const MAX_CANDIDATE_COUNT = 3;
export const MIN_DISPLAYED_CONFIDENCE = 0.5;
const MAX_TIED_CONFIDENCE_GAP = 0.1;
/** Confidence saturates, so 0.9999 against 0.95 is a clear win despite the small gap. */
const MAX_TIED_ERROR_RATIO = 20;

export interface MatchCandidate {
  tuneId: string;
  /** The tune's setting that fitted the recording best. */
  settingId: string;
  /** From 0 to 1, for each candidate on its own: near-identical tunes can both be high. */
  confidence: number;
}

/** Returns the candidates that are confident enough to show. None means "No match". */
export function selectDisplayedCandidates<Candidate extends MatchCandidate>(
  candidates: readonly Candidate[],
): Candidate[] {
  return candidates.filter(({ confidence }) => confidence >= MIN_DISPLAYED_CONFIDENCE);
}

function isNearTie(bestConfidence: number, confidence: number): boolean {
  return (
    bestConfidence - confidence <= MAX_TIED_CONFIDENCE_GAP &&
    1 - confidence <= MAX_TIED_ERROR_RATIO * (1 - bestConfidence)
  );
}

/**
 * Returns the displayed `candidates` (given best first), with those in a near-tie for first
 * ordered by how often the session plays them. It adds no candidate and changes no confidence.
 */
export function breakTiesByHistory<Candidate extends MatchCandidate>(
  candidates: readonly Candidate[],
  playCountByTuneId: ReadonlyMap<string, number>,
): Candidate[] {
  const displayed = selectDisplayedCandidates(candidates);
  const bestConfidence = displayed[0]?.confidence ?? 0;
  const getPlayCount = ({ tuneId }: Candidate) => playCountByTuneId.get(tuneId) ?? 0;
  const tied = displayed
    .filter(({ confidence }) => isNearTie(bestConfidence, confidence))
    .sort(
      (first, second) =>
        getPlayCount(second) - getPlayCount(first) || second.confidence - first.confidence,
    );
  return [...tied, ...displayed.slice(tied.length)];
}
