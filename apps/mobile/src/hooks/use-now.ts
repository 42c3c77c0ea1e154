import { useEffect, useState } from 'react';
import { useServerClock } from '../api/api-context.tsx';
import { useIsAppActive } from './use-is-app-active.ts';

const DEFAULT_INTERVAL_MS = 30_000;

/** The server's current time, refreshed every `intervalMs` and on returning to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const serverClock = useServerClock();
  const isAppActive = useIsAppActive();
  const [now, setNow] = useState(serverClock.getNow);

  useEffect(() => {
    if (!isAppActive) return;
    const updateNow = () => setNow(serverClock.getNow());
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = serverClock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [serverClock, isAppActive, intervalMs]);
  return now;
}
