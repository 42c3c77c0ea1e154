import type { AppAdapters } from '@tune-tracker/mobile/adapters/app-adapters.ts';
import type { Monitoring } from '@tune-tracker/mobile/adapters/monitoring/monitoring.ts';
import type { SecureStorage } from '@tune-tracker/mobile/adapters/secure-storage/secure-storage.ts';
import type { SystemTheme } from '@tune-tracker/mobile/adapters/system-theme/system-theme.ts';
import type { SimulatedDevice } from '../simulated-device.ts';
import { PreviewMapView } from './map/preview-map-view.tsx';
import { previewAudioOutput } from './preview-audio-output.ts';
import { previewFileSharing } from './preview-file-sharing.ts';
import { previewLocation } from './preview-location.ts';
import { previewMicrophone } from './preview-microphone.ts';
import { previewNotationDom } from './preview-notation-dom.ts';
import { previewSqlite } from './preview-sqlite.ts';
import { PreviewTimePicker } from './preview-time-picker.tsx';
import { createSimulatedMap } from './simulated-map.tsx';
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

const disabledSystemTheme: SystemTheme = {
  setColorScheme: () => undefined,
  setBackgroundColor: () => Promise.resolve(),
};

/** With `device`, the microphone, location and map follow it instead of the browser. */
export function createPreviewAdapters(device: SimulatedDevice | undefined): AppAdapters {
  return {
    audioOutput: previewAudioOutput,
    fileSharing: previewFileSharing,
    location: device ? createSimulatedLocation(device) : previewLocation,
    map: device ? createSimulatedMap(device, PreviewMapView) : { MapView: PreviewMapView },
    microphone: device ? createSimulatedMicrophone(device) : previewMicrophone,
    monitoring: consoleMonitoring,
    notationDom: previewNotationDom,
    secureStorage: localSecureStorage,
    sqlite: previewSqlite,
    systemTheme: disabledSystemTheme,
    timePicker: { TimePicker: PreviewTimePicker },
  };
}
