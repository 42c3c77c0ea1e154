import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { convertPermissionResponse } from '../native-permission.ts';
import type { DeviceLocation, PositionResult } from './device-location.ts';

export const POSITION_TIMEOUT_MS = 10_000;

/** A cached fix within these limits is good enough for the smallest search radius, 5 km. */
const CACHED_FIX_MAX_AGE_MS = 2 * 60_000;
const CACHED_FIX_ACCURACY_METERS = 1_000;

const NO_FIX: PositionResult = { status: 'noFix' };

async function findPosition(): Promise<PositionResult> {
  if (!(await hasServicesEnabledAsync())) return { status: 'servicesOff' };

  const cachedFix = await getLastKnownPositionAsync({
    maxAge: CACHED_FIX_MAX_AGE_MS,
    requiredAccuracy: CACHED_FIX_ACCURACY_METERS,
  });
  const { coords } =
    cachedFix ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      // Android's "improve accuracy" dialog would otherwise appear on every refresh.
      mayShowUserSettingsDialog: false,
    }));
  return { status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
}

/** getCurrentPositionAsync has no timeout option and can wait indefinitely indoors. */
function getPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(NO_FIX), POSITION_TIMEOUT_MS);
    findPosition()
      .then(resolve, () => resolve(NO_FIX))
      .finally(() => clearTimeout(timeout));
  });
}

export const nativeLocation: DeviceLocation = {
  getPermissionStatus: () => getForegroundPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () => requestForegroundPermissionsAsync().then(convertPermissionResponse),
  getPosition,
};
