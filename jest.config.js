const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{packages,apps/server,dev,test}/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }],
  },
};

export default { projects: [nodeProject], testTimeout: 60_000 };
