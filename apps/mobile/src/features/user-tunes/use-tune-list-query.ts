import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { listUserTunesEndpoint, type UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import type { ApiClient } from '../../api/api-client.ts';
import { useApiClient } from '../../api/api-context.tsx';
import { getQueryKey, TRANSIENT_QUERY_OPTIONS, useApiQuery } from '../../api/queries.ts';
import { readStoredValue, writeStoredValue } from '../../storage/stored-value.ts';
import { TUNE_LIST_FORMAT } from './tune-list-format.ts';

/** Changes from this phone update the cached list, so a refetch only finds another phone's. */
const STALE_TIME_MS = 60_000;

interface TuneListQuery {
  /** As the server last sent it. Undefined for a guest, and until it loads. */
  tunes: UserTune[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Deletes the stored list unless it belongs to `apiClient`'s user. */
async function restoreTuneList(queryClient: QueryClient, apiClient: ApiClient): Promise<void> {
  const storedList =
    apiClient.userId === null ? null : await readStoredValue(AsyncStorage, TUNE_LIST_FORMAT);
  if (storedList?.userId !== apiClient.userId) {
    await AsyncStorage.removeItem(TUNE_LIST_FORMAT.key);
    return;
  }
  const queryKey = getQueryKey(apiClient, listUserTunesEndpoint, {});
  if (queryClient.getQueryData(queryKey) !== undefined) return;
  queryClient.setQueryData(queryKey, { tunes: storedList.tunes }, { updatedAt: 0 });
}

/** Restores the stored list, then fetches the server's, and stores each new one. */
export function useTuneListQuery(): TuneListQuery {
  const { captureError } = useAdapters().monitoring;
  const queryClient = useQueryClient();
  const apiClient = useApiClient();
  const { userId } = apiClient;
  const [restoredUserId, setRestoredUserId] = useState<string | null>(null);
  const { data, error, refetch } = useApiQuery(
    listUserTunesEndpoint,
    {},
    { ...TRANSIENT_QUERY_OPTIONS, staleTime: STALE_TIME_MS, enabled: restoredUserId === userId },
  );
  const tunes = data?.tunes;

  useEffect(() => {
    void restoreTuneList(queryClient, apiClient)
      .catch(captureError)
      .then(() => setRestoredUserId(apiClient.userId));
  }, [queryClient, apiClient, captureError]);

  useEffect(() => {
    if (userId === null || tunes === undefined) return;
    writeStoredValue(AsyncStorage, TUNE_LIST_FORMAT, { userId, tunes }).catch(captureError);
  }, [userId, tunes, captureError]);

  return { tunes, error, refetch };
}
