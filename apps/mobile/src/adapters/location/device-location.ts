import type { PermissionAdapter } from '../permission-status.ts';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'servicesOff' }
  /** No fix arrived before the timeout, or the system could not compute one. */
  | { status: 'noFix' };

export interface DeviceLocation extends PermissionAdapter {
  /** Requires permission. Never rejects. */
  getPosition: () => Promise<PositionResult>;
}
