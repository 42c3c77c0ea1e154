import { useIsFocused } from '@react-navigation/native';
import { getOpenNightEndpoint, type Night } from '@tune-tracker/core/api/nights.ts';
import { isNightOpen } from '@tune-tracker/core/live-log/night-rules.ts';
import { selectNewerSnapshot } from '@tune-tracker/core/live-log/ordering.ts';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/api-context.tsx';
import { useApiQuery } from '../../api/queries.ts';
import { useNow } from '../../hooks/use-now.ts';
import { useAccount } from '../account/account-context.tsx';
import { useLiveLog } from './live-log-context.ts';
import { listQueuedNightIds } from './queue/live-log-queue.ts';
import { buildNightView } from './queue/night-view.ts';
import { useCachedSnapshot, useStoreSnapshot } from './snapshot-cache.ts';

const POLL_INTERVAL_MS = 10_000;

interface Tonight {
  /** Null when the phone knows of no open night at the session. */
  nightId: string | null;
  isJoined: boolean;
  /** 0 while offline. */
  participantCount: number;
}

/** The night that the server last reported as open. It can have closed since. */
function useReportedNight(sessionId: string): { snapshot: Night | null; participantCount: number } {
  const storeSnapshot = useStoreSnapshot();
  const isOnline = useIsOnline();
  const { data } = useApiQuery(
    getOpenNightEndpoint,
    { params: { sessionId } },
    { enabled: useIsFocused(), staleTime: 0, refetchInterval: POLL_INTERVAL_MS },
  );
  const night = data?.night ?? null;
  const cachedSnapshot = useCachedSnapshot(night?.id ?? null);

  // Live log can then open the night offline.
  useEffect(() => {
    if (night !== null) storeSnapshot(night);
  }, [night, storeSnapshot]);

  return {
    snapshot: night && selectNewerSnapshot(cachedSnapshot, night),
    participantCount: isOnline && data ? data.participantCount : 0,
  };
}

export function useTonight(sessionId: string): Tonight {
  const { user } = useAccount();
  const { openNight, queue } = useLiveLog();
  const now = useNow();
  const { snapshot, participantCount } = useReportedNight(sessionId);
  if (openNight?.sessionId === sessionId) {
    return { nightId: openNight.id, isJoined: true, participantCount };
  }

  const { items } = queue;
  const views = [
    snapshot && buildNightView({ nightId: snapshot.id, snapshot, items, user }),
    ...listQueuedNightIds(items, sessionId).map((nightId) =>
      buildNightView({ nightId, snapshot: undefined, items, user }),
    ),
  ];
  const openView = views.find((view) => view && isNightOpen(view.night, now));
  return { nightId: openView?.night.id ?? null, isJoined: false, participantCount };
}
