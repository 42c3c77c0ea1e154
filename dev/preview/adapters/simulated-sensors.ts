import type { DeviceLocation } from '@tune-tracker/mobile/adapters/location/device-location.ts';
import type { Microphone } from '@tune-tracker/mobile/adapters/microphone/microphone.ts';
import type { PermissionAdapter } from '@tune-tracker/mobile/adapters/permission-status.ts';
import type { SimulatedAudio, SimulatedDevice } from '../simulated-device.ts';

const BUFFER_DURATION_MS = 100;
const SILENCE: SimulatedAudio = { samples: new Float32Array(1), sampleRate: 16_000 };

function createSimulatedPermission(
  device: SimulatedDevice,
  field: 'microphonePermission' | 'locationPermission',
): PermissionAdapter {
  return {
    getPermissionStatus: () => Promise.resolve(device[field]),
    requestPermission() {
      if (device[field] === 'undetermined' || device[field] === 'denied') {
        device[field] = device.promptAnswer;
      }
      return Promise.resolve(device[field]);
    },
  };
}

export function createSimulatedLocation(device: SimulatedDevice): DeviceLocation {
  return {
    ...createSimulatedPermission(device, 'locationPermission'),
    getPosition: () => Promise.resolve(device.positionResult),
  };
}

export function createSimulatedMicrophone(device: SimulatedDevice): Microphone {
  return {
    ...createSimulatedPermission(device, 'microphonePermission'),
    startStream({ onBuffer }) {
      if (device.isMicrophoneBusy) {
        return Promise.reject(new Error('Cannot start the stream: isMicrophoneBusy=true'));
      }

      let offset = 0;
      let isStopped = false;
      const interval = setInterval(() => {
        const { samples, sampleRate, speed = 1 } = device.audio ?? SILENCE;
        const length = Math.round((sampleRate * BUFFER_DURATION_MS) / 1000);
        for (let bufferIndex = 0; bufferIndex < speed && !isStopped; bufferIndex += 1) {
          const getSample = (_value: unknown, index: number) =>
            samples[(offset + index) % samples.length] ?? 0;
          onBuffer({ samples: Float32Array.from({ length }, getSample), sampleRate });
          offset += length;
        }
      }, BUFFER_DURATION_MS);

      function stop(): void {
        isStopped = true;
        clearInterval(interval);
      }
      return Promise.resolve({ stop });
    },
  };
}
