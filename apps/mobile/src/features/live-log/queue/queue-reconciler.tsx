import { useQueryClient } from '@tanstack/react-query';
import { getSessionEndpoint, listRegularsEndpoint } from '@tune-tracker/core/api/sessions.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { useIsOnline, useServerClock } from '../../../api/api-context.tsx';
import { invalidateEndpoints } from '../../../api/queries.ts';
import { invalidatePlayStatistics } from '../../insights/invalidate-play-statistics.ts';
import { useOwnSessionsQuery } from '../../sessions/session-queries.ts';
import { useLiveLog } from '../live-log-context.ts';
import { invalidateNightSummaries, useSnapshotQuery } from '../snapshot-cache.ts';
import { listClientIds } from './live-log-queue.ts';
import { listObsoleteItems } from './obsolete-items.ts';

/** Long enough for a connected channel to deliver the snapshot first. */
const SNAPSHOT_POLL_INTERVAL_MS = 2000;

function NightReconciler({ nightId, version }: { nightId: string; version: number }): null {
  const queryClient = useQueryClient();
  const serverClock = useServerClock();
  const isOnline = useIsOnline();
  const { items, removeMutations } = useLiveLog().queue;
  const { data: snapshot } = useSnapshotQuery(nightId, {
    refetchOnMount: false,
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) =>
      isOnline && (state.data?.version ?? 0) < version && SNAPSHOT_POLL_INTERVAL_MS,
  });

  useEffect(() => {
    const obsoleteItems = snapshot ? listObsoleteItems(items, snapshot, serverClock.getNow()) : [];
    if (obsoleteItems.length === 0) return;
    removeMutations(listClientIds(obsoleteItems));
    if (items.every(({ status }) => status !== 'pending')) invalidateNightSummaries(queryClient);
  }, [snapshot, items, removeMutations, serverClock, queryClient]);
  return null;
}

/** `clientIds` are those of acknowledged Join and Leave mutations, and are read once. */
function MembershipReconciler(props: { clientIds: string[] }): null {
  const [clientIds] = useState(props.clientIds);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { removeMutations } = useLiveLog().queue;
  const { refetch: refetchOwnSessions } = useOwnSessionsQuery();

  useEffect(() => {
    if (!isOnline) return;
    void invalidateEndpoints(queryClient, [listRegularsEndpoint, getSessionEndpoint]);
    void invalidatePlayStatistics(queryClient);
    void refetchOwnSessions().then(({ isSuccess }) => {
      if (isSuccess) removeMutations(clientIds);
    });
  }, [clientIds, isOnline, refetchOwnSessions, removeMutations, queryClient]);
  return null;
}

/** Fetches the server's copy of each acknowledged mutation, and then removes it from the queue. */
export function QueueReconciler(): ReactElement {
  const acknowledgedItems = useLiveLog().queue.items.filter(
    (item) => item.status === 'acknowledged',
  );
  const membershipIds = listClientIds(
    acknowledgedItems.filter(({ result }) => result.night === null),
  );
  const versionByNightId = new Map<string, number>();
  for (const { id, version } of acknowledgedItems.flatMap(({ result }) => result.night ?? [])) {
    versionByNightId.set(id, Math.max(version, versionByNightId.get(id) ?? 0));
  }
  return (
    <>
      {[...versionByNightId].map(([nightId, version]) => (
        <NightReconciler key={nightId} nightId={nightId} version={version} />
      ))}
      {membershipIds.length > 0 && (
        <MembershipReconciler key={membershipIds.join()} clientIds={membershipIds} />
      )}
    </>
  );
}
