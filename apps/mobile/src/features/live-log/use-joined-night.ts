import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Night } from '@tune-tracker/core/api/nights.ts';
import { MAX_ENTRIES_PER_NIGHT } from '@tune-tracker/core/live-log/night-rules.ts';
import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useApiClient } from '../../api/api-context.tsx';
import { readStoredValue, writeStoredValue } from '../../storage/stored-value.ts';
import { getJoinedNightFormat } from './joined-night-format.ts';
import { resolveNightId, type LiveLogItem } from './queue/live-log-queue.ts';
import { useCachedSnapshot, useStoreSnapshot } from './snapshot-cache.ts';

export interface JoinedNight {
  /** The night that the user last started or joined, which may have closed since. */
  nightId: string | null;
  /** Undefined until the server has the night. */
  snapshot: Night | undefined;
  setNightId: (nightId: string | null) => void;
  keptEntryIds: string[];
  /** Stops the duplicate prompt for `entryIds`. */
  keepEntries: (entryIds: string[]) => void;
}

/** Remembers, per user and across restarts, which night the user is logging. */
export function useJoinedNight(items: LiveLogItem[]): JoinedNight {
  const { captureError } = useAdapters().monitoring;
  const { userId } = useApiClient();
  const storeSnapshot = useStoreSnapshot();
  const [selection, setSelection] = useState<{ userId: string | null; nightId: string | null }>();
  const [keptEntryIds, setKeptEntryIds] = useState<string[]>([]);

  const isLoaded = selection?.userId === userId;
  const nightId =
    isLoaded && selection.nightId !== null ? resolveNightId(items, selection.nightId) : null;
  const snapshot = useCachedSnapshot(nightId);

  useEffect(() => {
    if (userId === null || isLoaded) return;
    let isCurrent = true;
    readStoredValue(AsyncStorage, getJoinedNightFormat(userId)).then((stored) => {
      if (!isCurrent || stored === null) return;
      if (stored.snapshot !== null) storeSnapshot(stored.snapshot);
      setSelection({ userId, nightId: stored.nightId });
      setKeptEntryIds(stored.keptEntryIds);
    }, captureError);
    return () => {
      isCurrent = false;
    };
  }, [userId, isLoaded, storeSnapshot, captureError]);

  useEffect(() => {
    if (userId === null || !isLoaded) return;
    const value = { nightId, snapshot: snapshot ?? null, keptEntryIds };
    writeStoredValue(AsyncStorage, getJoinedNightFormat(userId), value).catch(captureError);
  }, [userId, isLoaded, nightId, snapshot, keptEntryIds, captureError]);

  const setNightId = useCallback(
    (newNightId: string | null) => setSelection({ userId, nightId: newNightId }),
    [userId],
  );
  const keepEntries = (entryIds: string[]) =>
    setKeptEntryIds([...keptEntryIds, ...entryIds].slice(-MAX_ENTRIES_PER_NIGHT));
  return { nightId, snapshot, setNightId, keptEntryIds, keepEntries };
}
