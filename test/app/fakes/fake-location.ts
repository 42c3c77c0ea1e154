import type {
  DeviceLocation,
  PositionResult,
} from '@tune-tracker/mobile/adapters/location/device-location.ts';
import { FakePermission } from './fake-permission.ts';

const DOOLIN = { lat: 53.016, lng: -9.378 };

export class FakeLocation extends FakePermission implements DeviceLocation {
  positionResult: PositionResult = { status: 'found', coordinates: DOOLIN };

  getPosition = async (): Promise<PositionResult> =>
    this.permissionStatus === 'granted' ? this.positionResult : { status: 'noFix' };
}
