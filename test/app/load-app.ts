import { jest } from '@jest/globals';
import type { App } from '@tune-tracker/mobile/app.tsx';
import type { MemoryStorage } from '../../dev/harness/memory-storage.ts';
import type { FakeSystem } from './fakes/fake-system.ts';

/**
 * Every launch reuses these: React must be the renderer's copy, and the rest are slow to load and
 * hold no app state.
 */
const SHARED_MODULE_NAMES = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  '@shopify/flash-list',
  'expo',
  'expo-crypto',
  'expo-font',
  'expo-haptics',
  'expo-keep-awake',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-system-ui',
  'abcjs',
  'xstate',
  'zod',
];

for (const name of SHARED_MODULE_NAMES) {
  const moduleExports = require(name);
  jest.doMock(name, () => moduleExports);
}

const reactNative = require('react-native');

function createDefaultExport(getValue: () => object) {
  return Object.defineProperty({ __esModule: true }, 'default', { get: getValue });
}

interface PhoneModules {
  system: FakeSystem;
  asyncStorage: MemoryStorage;
}

/**
 * Evaluates the app in a new module registry, as a new process would, so that no module-level state
 * passes between two phones or survives a restart.
 */
export function loadApp(phone: PhoneModules): typeof App {
  // Each export reads `phone` when it is used, so that loadCachedApp can replace its fields.
  const phoneModules = {
    // A Proxy, because spreading react-native would evaluate all of its lazy exports.
    'react-native': new Proxy(reactNative, {
      get: (target, name) => Reflect.get(phone.system.reactNativeModules, name) ?? target[name],
    }),
    '@react-native-async-storage/async-storage': createDefaultExport(() => phone.asyncStorage),
    '@react-native-community/netinfo': createDefaultExport(() => phone.system.netInfo),
    'expo-localization': { useLocales: () => phone.system.getLocales() },
  };
  for (const [name, moduleExports] of Object.entries(phoneModules)) {
    jest.doMock(name, () => moduleExports);
  }

  let appComponent!: typeof App;
  jest.isolateModules(() => {
    appComponent = require('@tune-tracker/mobile/app.tsx').App;
  });
  Object.keys(phoneModules).forEach((name) => jest.dontMock(name));
  return appComponent;
}

const cachedAppPhone = {};
let cachedApp: typeof App | undefined;

/** Evaluates the app once per test file, for a file with many tests that each have one phone. */
export function loadCachedApp(phone: PhoneModules): typeof App {
  const currentPhone = Object.assign(cachedAppPhone, phone);
  cachedApp ??= loadApp(currentPhone);
  return cachedApp;
}
