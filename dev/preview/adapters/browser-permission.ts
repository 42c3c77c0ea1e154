import type { PermissionStatus } from '@tune-tracker/mobile/adapters/permission-status.ts';

const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

export async function getBrowserPermission(name: PermissionName): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name });
  return STATUS_BY_STATE[state];
}
