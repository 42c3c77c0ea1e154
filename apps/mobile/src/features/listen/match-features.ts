import { matchTuneEndpoint, type TuneCandidate } from '@tune-tracker/core/api/recognition.ts';
import { selectDisplayedCandidates } from '@tune-tracker/core/recognition/candidates.ts';
import { matchTune } from '@tune-tracker/core/recognition/matcher.ts';
import { runStepsInSlices } from '@tune-tracker/core/recognition/steps.ts';
import type { TuneFeatures } from '@tune-tracker/core/recognition/tune-features.ts';
import type { ApiClient } from '../../api/api-client.ts';
import type { TuneLibrary } from '../tune-library/tune-library.ts';
import type { ListenResult } from './results/listen-result.ts';

const SLOW_SERVER_TIMEOUT_MS = 2500;

export type Match = Pick<ListenResult, 'candidates' | 'searchScope'>;

export interface MatchSources {
  apiClient: Pick<ApiClient, 'sendRequest'>;
  library: Pick<TuneLibrary, 'loadTuneIndex' | 'listTuneCandidates'>;
  isOnline: boolean;
}

/** Returns null when the server is unreachable, slow or refuses the request. */
async function matchInCatalog(
  { apiClient }: MatchSources,
  features: TuneFeatures,
): Promise<TuneCandidate[] | null> {
  // Unlike the client's own timeout, an abort does not put the whole app offline.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SLOW_SERVER_TIMEOUT_MS);
  try {
    const request = { body: features, signal: controller.signal };
    return (await apiClient.sendRequest(matchTuneEndpoint, request)).candidates;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

async function matchInLibrary(
  { library }: MatchSources,
  features: TuneFeatures,
  signal: AbortSignal,
): Promise<Match> {
  const index = await library.loadTuneIndex();
  if (index.melodies.length === 0) return { candidates: [], searchScope: 'none' };
  const matches = await runStepsInSlices(matchTune(index, features), signal);
  const candidates = await library.listTuneCandidates(selectDisplayedCandidates(matches));
  return { candidates, searchScope: 'library' };
}

/** Searches the whole catalogue when the server answers in time, and else the saved tunes. */
export async function matchFeatures(
  sources: MatchSources,
  features: TuneFeatures,
  signal: AbortSignal,
): Promise<Match> {
  const candidates = sources.isOnline ? await matchInCatalog(sources, features) : null;
  if (candidates !== null) return { candidates, searchScope: 'catalog' };
  return matchInLibrary(sources, features, signal);
}
