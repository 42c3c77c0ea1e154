import type {
  PermissionAdapter,
  PermissionStatus,
} from '@tune-tracker/mobile/adapters/permission-status.ts';

export class FakePermission implements PermissionAdapter {
  permissionStatus: PermissionStatus = 'undetermined';
  /** What the user chooses when the system prompt appears. */
  promptAnswer: PermissionStatus = 'granted';

  getPermissionStatus = async () => this.permissionStatus;

  requestPermission = async () => {
    if (this.permissionStatus === 'undetermined' || this.permissionStatus === 'denied') {
      this.permissionStatus = this.promptAnswer;
    }
    return this.permissionStatus;
  };
}
