const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const common = {
  cacheDirectory: '<rootDir>/../node_modules/.cache/jest',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest, so requests go through Node.
    '^axios$': require.resolve('axios'),
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

const PLAIN_LIBRARIES =
  'node_modules/(expo-router|react-native-(paper|svg|screens|toast-message))/.+\\.[jt]sx?$';

const screens = (platform) => ({
  ...common,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  transform: { [PLAIN_LIBRARIES]: ['<rootDir>/test/support/library-transformer.js', { platform }] },
  roots: ['<rootDir>/test'],
  testEnvironment: '<rootDir>/test/support/environment.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

// A screen test runs as iOS. It runs as Android too if it reads `Platform`, or is named `.android`.
const folder = path.join(__dirname, 'test');
const sameOnBoth = readdirSync(folder).filter(
  (name) =>
    /\.test\.tsx?$/.test(name) &&
    !readFileSync(path.join(folder, name), 'utf8').includes('Platform.'),
);

module.exports = {
  projects: [
    { ...common, preset: 'jest-expo/ios', displayName: 'pure', roots: ['<rootDir>/src'] },
    screens('ios'),
    { ...screens('android'), testPathIgnorePatterns: sameOnBoth.map((name) => `/test/${name}$`) },
  ],
  globalSetup: '<rootDir>/test/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/support/global-teardown.ts',
  testTimeout: 300_000,
  maxWorkers: 2,
};
