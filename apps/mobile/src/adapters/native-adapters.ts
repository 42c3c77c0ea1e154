import type { AppAdapters } from './app-adapters.ts';
import { nativeAudioOutput } from './audio-output/native-audio-output.ts';
import { nativeFileSharing } from './file-sharing/native-file-sharing.ts';
import { nativeLocation } from './location/native-location.ts';
import { NativeMapView } from './map/native-map-view.tsx';
import { nativeMicrophone } from './microphone/native-microphone.ts';
import { createSentryMonitoring } from './monitoring/sentry-monitoring.ts';
import { nativeNotationDom } from './notation-dom/native-notation-dom.ts';
import { nativeSecureStorage } from './secure-storage/native-secure-storage.ts';
import { nativeSqlite } from './sqlite/native-sqlite.ts';
import { nativeSystemTheme } from './system-theme/native-system-theme.ts';
import { NativeTimePicker } from './time-picker/native-time-picker.tsx';

export const nativeAdapters: AppAdapters = {
  audioOutput: nativeAudioOutput,
  fileSharing: nativeFileSharing,
  location: nativeLocation,
  map: { MapView: NativeMapView },
  microphone: nativeMicrophone,
  monitoring: createSentryMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN),
  notationDom: nativeNotationDom,
  secureStorage: nativeSecureStorage,
  sqlite: nativeSqlite,
  systemTheme: nativeSystemTheme,
  timePicker: { TimePicker: NativeTimePicker },
};
