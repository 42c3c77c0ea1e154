import type { AppAdapters } from '@tune-tracker/mobile/adapters/app-adapters.ts';
import type {
  FileSharing,
  SharedFile,
} from '@tune-tracker/mobile/adapters/file-sharing/file-sharing.ts';
import type { Monitoring } from '@tune-tracker/mobile/adapters/monitoring/monitoring.ts';
import { nativeNotationDom } from '@tune-tracker/mobile/adapters/notation-dom/native-notation-dom.ts';
import type { SystemTheme } from '@tune-tracker/mobile/adapters/system-theme/system-theme.ts';
import { MemoryStorage } from '../../../dev/harness/memory-storage.ts';
import { FakeAudioOutput } from './fake-audio-output.ts';
import { FakeMapView, FakeTimePicker } from './fake-components.tsx';
import { FakeLocation } from './fake-location.ts';
import { FakeMicrophone } from './fake-microphone.ts';
import { FakeSqlite } from './fake-sqlite.ts';

class FakeFileSharing implements FileSharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  shareText = async (text: string) => void this.sharedTexts.push(text);
  shareFile = async (file: SharedFile) => void this.sharedFiles.push(file);
}

class FakeMonitoring implements Monitoring {
  readonly capturedErrors: unknown[] = [];

  captureError = (error: unknown) => void this.capturedErrors.push(error);
  traceOperation = <Result>(_name: string, callback: () => Promise<Result>) => callback();
}

class FakeSystemTheme implements SystemTheme {
  colorScheme = 'system';
  backgroundColor: string | undefined;

  setColorScheme = (colorScheme: string) => void (this.colorScheme = colorScheme);
  setBackgroundColor = async (color: string) => void (this.backgroundColor = color);
}

export function createFakeAdapters() {
  return {
    audioOutput: new FakeAudioOutput(),
    fileSharing: new FakeFileSharing(),
    location: new FakeLocation(),
    map: { MapView: FakeMapView },
    microphone: new FakeMicrophone(),
    monitoring: new FakeMonitoring(),
    notationDom: nativeNotationDom,
    secureStorage: new MemoryStorage(),
    sqlite: new FakeSqlite(),
    systemTheme: new FakeSystemTheme(),
    timePicker: { TimePicker: FakeTimePicker },
  } satisfies AppAdapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
