import type { Position } from '@tune-tracker/core/geography/position.ts';
import { Platform } from 'react-native';

/** Opens the platform's maps app, or a browser where that app is not installed. */
export function getDirectionsUrl({ lat, lng }: Position): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
