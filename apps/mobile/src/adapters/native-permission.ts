import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from './permission-status.ts';

export function convertPermissionResponse(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? response.status : 'blocked';
}
