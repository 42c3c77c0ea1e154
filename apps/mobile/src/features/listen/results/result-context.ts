import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../../hooks/use-required-context.ts';
import type { ListenResult } from './listen-result.ts';
import type { ListenResultStore } from './result-store.ts';

export const ResultStoreContext = createContext<ListenResultStore | null>(null);

export function useResultStore(): ListenResultStore {
  return useRequiredContext(ResultStoreContext, 'ListenProvider');
}

/** Newest first. */
export function useListenResults(): ListenResult[] {
  const { subscribe, getResults } = useResultStore();
  return useSyncExternalStore(subscribe, getResults);
}
