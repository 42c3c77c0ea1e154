import type { Position } from '@tune-tracker/core/geography/position.ts';
import type { PermissionAdapter } from '../permission-status.ts';

export type PositionResult =
  | { status: 'found'; coordinates: Position }
  | { status: 'servicesOff' }
  /** No fix arrived before the timeout, or the system could not compute one. */
  | { status: 'noFix' };

export interface DeviceLocation extends PermissionAdapter {
  /** Requires permission. Never rejects. */
  getPosition: () => Promise<PositionResult>;
}
