import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useAdapters } from '../adapters/adapters-context.tsx';
import { showErrorToast } from '../components/toast.tsx';
import { useAccount } from '../features/account/account-context.tsx';
import { useRequiredContext } from '../hooks/use-required-context.ts';
import { writeStoredValue } from '../storage/stored-value.ts';
import { createApiClient, type ApiClient } from './api-client.ts';
import { CLOCK_OFFSET_FORMAT, createServerClock, type ServerClock } from './server-clock.ts';
import { useConnectionProbe } from './use-connection-probe.ts';

const ApiClientContext = createContext<ApiClient | null>(null);
const ServerClockContext = createContext<ServerClock | null>(null);
const IsOnlineContext = createContext(true);

interface ApiProviderProps {
  apiUrl: string;
  initialClockOffsetMs: number;
  children: ReactNode;
}

export function ApiProvider({
  apiUrl,
  initialClockOffsetMs,
  children,
}: ApiProviderProps): ReactElement {
  const { monitoring } = useAdapters();
  const { user, authToken, reportExpiredAuthToken, reportDeletedUser } = useAccount();
  const [serverClock] = useState(() => createServerClock(initialClockOffsetMs));
  const [isOnline, setIsOnline] = useState(true);
  const userId = user?.id ?? null;

  const apiClient = useMemo(
    () =>
      createApiClient({
        apiUrl,
        userId,
        authToken,
        serverClock,
        onReachabilityChange: setIsOnline,
        onApiError(error, { method }) {
          if (error.code === 'UNAUTHENTICATED') {
            reportExpiredAuthToken({ authToken, isWrite: method !== 'GET' });
          }
          if (error.code === 'ACCOUNT_DELETED' && userId !== null) reportDeletedUser(userId);
          if (error.statusCode === 403) showErrorToast(error);
        },
      }),
    [apiUrl, userId, authToken, serverClock, reportExpiredAuthToken, reportDeletedUser],
  );
  useConnectionProbe(apiClient, isOnline, setIsOnline);

  useEffect(
    () =>
      serverClock.subscribe((offsetMs) => {
        writeStoredValue(AsyncStorage, CLOCK_OFFSET_FORMAT, offsetMs).catch(
          monitoring.captureError,
        );
      }),
    [serverClock, monitoring],
  );

  return (
    <ApiClientContext value={apiClient}>
      <ServerClockContext value={serverClock}>
        <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>
      </ServerClockContext>
    </ApiClientContext>
  );
}

/** Changes identity on sign-in and sign-out, and at no other time. */
export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'ApiProvider');
}

export function useServerClock(): ServerClock {
  return useRequiredContext(ServerClockContext, 'ApiProvider');
}

/** False from a failed request or a lost network until the server answers again. */
export function useIsOnline(): boolean {
  return use(IsOnlineContext);
}
