import NetInfo from '@react-native-community/netinfo';
import { getHealthEndpoint } from '@tune-tracker/core/api/health.ts';
import { useEffect } from 'react';
import { useIsAppActive } from '../hooks/use-is-app-active.ts';
import type { ApiClient } from './api-client.ts';

const PROBE_INTERVAL_MS = 10_000;

// By default, NetInfo on iOS polls a Google server for a value that the app never reads.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Sends a request for its side effect alone: `apiClient` reports whether the server answered. */
export function probeConnection(apiClient: ApiClient, signal?: AbortSignal): void {
  apiClient.sendRequest(getHealthEndpoint, { signal }).catch(() => undefined);
}

/** NetInfo can prove only that the phone is offline, because pub Wi-Fi is often connected and dead. */
export function useConnectionProbe(
  apiClient: ApiClient,
  isOnline: boolean,
  setIsOnline: (isOnline: boolean) => void,
): void {
  const isAppActive = useIsAppActive();

  // NetInfo reports the current state to a new listener, so this also probes on returning to the app.
  useEffect(() => {
    if (!isAppActive) return;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setIsOnline(false);
      probeConnection(apiClient);
    });
  }, [apiClient, setIsOnline, isAppActive]);

  useEffect(() => {
    if (isOnline || !isAppActive) return;
    const controller = new AbortController();
    const timer = setInterval(
      () => probeConnection(apiClient, controller.signal),
      PROBE_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [apiClient, isOnline, isAppActive]);
}
