export const MAX_CANDIDATE_COUNT = 3;
export const MIN_DISPLAYED_CONFIDENCE = 0.5;
/** Candidates within this confidence of the best one are a near-tie. */
const NEAR_TIE_CONFIDENCE = 0.1;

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

/**
 * Returns the displayed `candidates` (given best first), with those in a near-tie for first
 * ordered by how often the session plays them. It adds no candidate and changes no confidence.
 */
export function breakTiesByHistory<Candidate extends MatchCandidate>(
  candidates: readonly Candidate[],
  playCountByTuneId: ReadonlyMap<string, number>,
): Candidate[] {
  const displayed = selectDisplayedCandidates(candidates);
  const minTiedConfidence = (displayed[0]?.confidence ?? 0) - NEAR_TIE_CONFIDENCE;
  const getPlayCount = ({ tuneId }: Candidate) => playCountByTuneId.get(tuneId) ?? 0;
  const tied = displayed
    .filter(({ confidence }) => confidence >= minTiedConfidence)
    .sort(
      (first, second) =>
        getPlayCount(second) - getPlayCount(first) || second.confidence - first.confidence,
    );
  return [...tied, ...displayed.slice(tied.length)];
}
