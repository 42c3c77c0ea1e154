import type { AudioOutput } from './audio-output/audio-output.ts';
import type { FileSharing } from './file-sharing/file-sharing.ts';
import type { DeviceLocation } from './location/device-location.ts';
import type { MapAdapter } from './map/map-adapter.ts';
import type { Microphone } from './microphone/microphone.ts';
import type { Monitoring } from './monitoring/monitoring.ts';
import type { NotationDom } from './notation-dom/notation-dom.ts';
import type { SecureStorage } from './secure-storage/secure-storage.ts';
import type { Sqlite } from './sqlite/sqlite.ts';
import type { SystemTheme } from './system-theme/system-theme.ts';
import type { TimePickerAdapter } from './time-picker/time-picker-adapter.ts';

/** The device capabilities that an entry point passes to `App`. */
export interface AppAdapters {
  audioOutput: AudioOutput;
  fileSharing: FileSharing;
  location: DeviceLocation;
  map: MapAdapter;
  microphone: Microphone;
  monitoring: Monitoring;
  notationDom: NotationDom;
  secureStorage: SecureStorage;
  sqlite: Sqlite;
  systemTheme: SystemTheme;
  timePicker: TimePickerAdapter;
}
