import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useIsAppActive } from '../hooks/use-is-app-active.ts';
import { useApiClient, useIsOnline } from './api-context.tsx';
import { QUERY_CACHE_KEY, QUERY_CACHE_VERSION, serializeQueryCache } from './query-cache-format.ts';

const STALE_TIME_MS = 15_000;

function createQueryClient(): QueryClient {
  // With networkMode "always", an offline request fails at once and is never left paused.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: QUERY_CACHE_KEY,
      serialize: serializeQueryCache,
    }),
    buster: QUERY_CACHE_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }: Query) =>
        state.data !== undefined && meta?.persistence !== 'never',
    },
  };
}

function isPrivateToAnotherUser({ queryKey }: Query, userId: string | null): boolean {
  const [, , ownerId = null] = queryKey;
  return ownerId !== null && ownerId !== userId;
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const [isRestored, setIsRestored] = useState(false);
  const { userId, authToken } = useApiClient();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  useEffect(() => {
    queryClient.removeQueries({ predicate: (query) => isPrivateToAnotherUser(query, userId) });
  }, [queryClient, userId, isRestored]);

  useEffect(() => {
    if (!isOnline) return;
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }, [queryClient, isOnline, authToken]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => setIsRestored(true)}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
