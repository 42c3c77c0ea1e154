import type {
  DeviceLocation,
  PositionResult,
} from '@tune-tracker/mobile/adapters/location/device-location.ts';
import { getBrowserPermission } from './browser-permission.ts';

const POSITION_TIMEOUT_MS = 10_000;

function getPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      () => resolve({ status: 'noFix' }),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export const previewLocation: DeviceLocation = {
  getPermissionStatus: () => getBrowserPermission('geolocation'),
  // A browser shows its prompt at the first position request.
  requestPermission: () => getPosition().then(() => getBrowserPermission('geolocation')),
  getPosition,
};
