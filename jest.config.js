import { availableParallelism } from 'node:os';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{packages,apps/server,dev,test}/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }],
  },
};

/** Name prefixes of the packages that publish Flow, JSX or ES modules. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@shopify/flash-list',
];

/** The packages' own mocks, for component tests. renderApp gives each phone separate fakes. */
const PACKAGE_MOCKS = {
  '^@react-native-async-storage/async-storage$':
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  '^@react-native-community/netinfo$': '@react-native-community/netinfo/jest/netinfo-mock',
};

function createAppProject(displayName, preset) {
  // Jest accepts these two options only at the top level.
  const { watchPlugins, passWithNoTests, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName,
    testEnvironment: '<rootDir>/test/app/jest/native-environment.cjs',
    testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}', '<rootDir>/test/**/*.test.tsx'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...PACKAGE_MOCKS },
    resolver: '<rootDir>/test/app/jest/resolver.cjs',
    // Jest's sandbox makes each global lookup slow, and Listen's loops call Math constantly.
    sandboxInjectedGlobals: ['Math'],
    setupFilesAfterEnv: ['<rootDir>/test/app/jest/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: [
    nodeProject,
    createAppProject('ios', iosPreset),
    createAppProject('android', androidPreset),
  ],
  testTimeout: 120_000,
  // More workers would exceed PostgreSQL's default limit of 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Node.js never frees the ES modules of a finished test file.
  workerIdleMemoryLimit: '1GB',
  // Freeing a heap of that size can exceed the default of 500 ms, which Jest reports as a leak.
  workerGracefulExitTimeout: 5000,
};
