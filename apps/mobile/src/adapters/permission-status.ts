/**
 * - `undetermined`: the system has not asked yet.
 * - `denied`: refused, but another request shows the prompt again (Android only).
 * - `blocked`: refused, and only the system settings can change it.
 */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  /** Never shows the system prompt. */
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt unless the status is `granted` or `blocked`. */
  requestPermission: () => Promise<PermissionStatus>;
}
