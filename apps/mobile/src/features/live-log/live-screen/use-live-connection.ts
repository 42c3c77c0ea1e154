import type { Night } from '@tune-tracker/core/api/nights.ts';
import { useEffect } from 'react';
import { useNightConnection, type NightConnection } from '../connection/use-night-connection.ts';
import { useLiveLog } from '../live-log-context.ts';
import { isProvisionalNight } from '../queue/night-view.ts';
import type { NightPermissions } from '../use-night-permissions.ts';

/**
 * A player joins an open night, whose connection then outlives the screen. A guest, or anyone on
 * a closed night, is connected only while the screen is mounted.
 */
export function useLiveConnection(
  night: Night,
  { isOpen, canEdit }: NightPermissions,
): NightConnection {
  const { joinedNight, connection: joinedConnection } = useLiveLog();
  const { setNightId } = joinedNight;
  const isLogging = isOpen && canEdit;
  useEffect(() => {
    if (isLogging) setNightId(night.id);
  }, [isLogging, night.id, setNightId]);

  const screenConnection = useNightConnection(
    isLogging || isProvisionalNight(night) ? null : night.id,
  );
  return isLogging ? joinedConnection : screenConnection;
}
