import { jest } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

/** Longer than the API client's 8 s timeout, so that a query can wait for that timeout's result. */
const QUERY_TIMEOUT_MS = 15_000;
/** With a cold cache, a file's first test also compiles the app and seeds a database. */
const TEST_TIMEOUT_MS = 180_000;

jest.setTimeout(TEST_TIMEOUT_MS);
configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });

// The preset installs expo/fetch, whose native half is a stub in Jest.
globalThis.fetch = globalThis.nodeFetch;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
