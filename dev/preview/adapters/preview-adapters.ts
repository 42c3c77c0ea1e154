import type { AppAdapters } from '@tune-tracker/mobile/adapters/app-adapters.ts';
import type { Monitoring } from '@tune-tracker/mobile/adapters/monitoring/monitoring.ts';
import type { SecureStorage } from '@tune-tracker/mobile/adapters/secure-storage/secure-storage.ts';
import type { SimulatedDevice } from '../simulated-device.ts';
import { PreviewMapView } from './map/preview-map-view.tsx';
import { previewAudioOutput } from './preview-audio-output.ts';
import { previewFileSharing } from './preview-file-sharing.ts';
import { previewLocation } from './preview-location.ts';
import { previewMicrophone } from './preview-microphone.ts';
import { previewNotationDom } from './preview-notation-dom.ts';
import { previewSqlite } from './preview-sqlite.ts';
import { PreviewTimePicker } from './preview-time-picker.tsx';
import { createSimulatedLocation, createSimulatedMicrophone } from './simulated-sensors.ts';

const consoleMonitoring: Monitoring = {
  captureError: (error) => console.error(error),
  traceOperation: (_name, callback) => callback(),
};

const localSecureStorage: SecureStorage = {
  getItem: (key) => Promise.try(() => localStorage.getItem(key)),
  setItem: (key, value) => Promise.try(() => localStorage.setItem(key, value)),
  removeItem: (key) => Promise.try(() => localStorage.removeItem(key)),
};

/** With `device`, the microphone and location follow it instead of the browser's sensors. */
export function createPreviewAdapters(device: SimulatedDevice | undefined): AppAdapters {
  return {
    audioOutput: previewAudioOutput,
    fileSharing: previewFileSharing,
    location: device ? createSimulatedLocation(device) : previewLocation,
    map: { MapView: PreviewMapView },
    microphone: device ? createSimulatedMicrophone(device) : previewMicrophone,
    monitoring: consoleMonitoring,
    notationDom: previewNotationDom,
    secureStorage: localSecureStorage,
    sqlite: previewSqlite,
    timePicker: { TimePicker: PreviewTimePicker },
  };
}
