import { useQuery } from '@tanstack/react-query';
import { roundPosition } from '@tune-tracker/core/geography/position.ts';
import { useAdapters } from '../../../adapters/adapters-context.tsx';
import type { DeviceLocation, PositionResult } from '../../../adapters/location/device-location.ts';
import type { PermissionStatus } from '../../../adapters/permission-status.ts';
import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queries.ts';

type LocationState =
  PositionResult | { status: Exclude<PermissionStatus, 'granted'> } | { status: 'locating' };

export interface DeviceLocationControls {
  state: LocationState;
  requestPermission: () => void;
  refreshPosition: () => void;
}

/** Always stale, so that both queries run again when the user returns from the system settings. */
const QUERY_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, staleTime: 0 };

async function getRoundedPosition(location: DeviceLocation): Promise<PositionResult> {
  const result = await location.getPosition();
  if (result.status !== 'found') return result;
  return { ...result, coordinates: roundPosition(result.coordinates) };
}

/** The phone's position, rounded to about 100 m. Only `requestPermission` shows a system prompt. */
export function useDeviceLocation(): DeviceLocationControls {
  const { location, monitoring } = useAdapters();
  const permissionQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['location-permission'],
    queryFn: () => location.getPermissionStatus(),
  });
  const positionQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['device-position'],
    async queryFn({ client, queryKey }): Promise<PositionResult> {
      const result = await getRoundedPosition(location);
      const previous = client.getQueryData<PositionResult>(queryKey);
      // Losing the fix indoors must not remove the list that the user is reading.
      return result.status === 'noFix' && previous?.status === 'found' ? previous : result;
    },
    enabled: permissionQuery.data === 'granted',
  });

  function getState(): LocationState {
    const { data: permission, isError } = permissionQuery;
    const { data: position, isFetching } = positionQuery;
    if (permission === undefined) return { status: isError ? 'undetermined' : 'locating' };
    if (permission !== 'granted') return { status: permission };
    if (position?.status === 'found') return position;
    return position === undefined || isFetching ? { status: 'locating' } : position;
  }

  return {
    state: getState(),
    requestPermission() {
      location.requestPermission().then(() => permissionQuery.refetch(), monitoring.captureError);
    },
    refreshPosition() {
      if (permissionQuery.data === 'granted') void positionQuery.refetch();
    },
  };
}
