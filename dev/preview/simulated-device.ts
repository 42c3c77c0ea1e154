import type { PositionResult } from '@tune-tracker/mobile/adapters/location/device-location.ts';
import type { PermissionStatus } from '@tune-tracker/mobile/adapters/permission-status.ts';

export interface SimulatedAudio {
  samples: Float32Array;
  sampleRate: number;
  /** Seconds of audio delivered per second. Defaults to 1; 0 stalls the stream, as a call does. */
  speed?: number;
}

/** The state of a phone that a scene or a browser test controls. The adapters read it on each call. */
export interface SimulatedDevice {
  apiUrl: string;
  microphonePermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** What the user chooses at either permission prompt. */
  promptAnswer: PermissionStatus;
  positionResult: PositionResult;
  /** Played in a loop, from its start, into each microphone stream. */
  audio?: SimulatedAudio;
  /** Makes a microphone stream fail to start, as during a call. */
  isMicrophoneBusy?: boolean;
  /** Makes the map throw when it renders, which leads to the crash screen. */
  hasMapFailure?: boolean;
}

/** A phone in Doolin, with both permissions granted. */
export function createSimulatedDevice(apiUrl: string): SimulatedDevice {
  return {
    apiUrl,
    microphonePermission: 'granted',
    locationPermission: 'granted',
    promptAnswer: 'granted',
    positionResult: { status: 'found', coordinates: { lat: 53.016, lng: -9.378 } },
  };
}

declare global {
  /** Set by dev/harness/browser-phone.ts, and undefined under `npm run dev:preview`. */
  var simulatedDevice: SimulatedDevice | undefined;
}
