import { matchTuneEndpoint, type TuneCandidate } from '@tune-tracker/core/api/recognition.ts';
import type { ApiClient } from '../../../api/api-client.ts';
import { isPermanentRejection } from '../../../mutation-queue/queue-state.ts';
import type { ListenResultStore } from './result-store.ts';

/**
 * Matches a pending result's features against the whole catalogue. Features that are lost or
 * refused give No match, because no later attempt could succeed. Rejects on a temporary failure.
 */
export async function retryPendingResult(
  apiClient: Pick<ApiClient, 'sendRequest'>,
  store: ListenResultStore,
  resultId: string,
): Promise<TuneCandidate[]> {
  const features = await store.readFeatures(resultId);
  if (features === null) return [];
  try {
    return (await apiClient.sendRequest(matchTuneEndpoint, { body: features })).candidates;
  } catch (error) {
    if (isPermanentRejection(error)) return [];
    throw error;
  }
}
