import type { ExpoConfig } from 'expo/config';
import englishPrompts from './locales/en.json' with { type: 'json' };

const {
  APP_ID = 'app.tunetracker.mobile',
  EAS_BUILD,
  EAS_BUILD_PLATFORM,
  EAS_PROJECT_ID,
  EXPO_PUBLIC_API_URL = '',
  GOOGLE_MAPS_API_KEY,
  SENTRY_AUTH_TOKEN,
} = process.env;

// Without these, a release build would install and then fail on the phone.
if (EAS_BUILD && !EXPO_PUBLIC_API_URL.startsWith('https://')) {
  throw new Error(`Expected an https:// address: EXPO_PUBLIC_API_URL=${EXPO_PUBLIC_API_URL}`);
}
if (EAS_BUILD_PLATFORM === 'android' && !GOOGLE_MAPS_API_KEY) {
  throw new Error('GOOGLE_MAPS_API_KEY is not set; the Android map crashes without it');
}

const config: ExpoConfig = {
  name: 'Tune Tracker',
  slug: 'irish-tune-tracker',
  version: '1.0.0',
  scheme: 'tunetracker',
  platforms: ['ios', 'android'],
  // The navigator locks every screen to portrait except full-screen notation.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ga: './locales/ga.json' },
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#14573F',
    },
    // Expo's template and expo-file-system declare these; the app writes only to its own directories.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: englishPrompts.ios.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishPrompts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // By default, Android mirrors the layout when the phone's language is right-to-left.
    ['expo-localization', { supportedLocales: ['en', 'ga'], supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 288,
        backgroundColor: '#FAF6EE',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0F1412' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    // This plugin only uploads source maps, and fails the build when it has no token.
    ...(SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
