// These packages publish ES modules or JSX, which Jest must transform.
const UNCOMPILED_PACKAGES = [
  '@?react-native.*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  // The first screen test of a file also compiles the components that React Native loads lazily.
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on a machine with two.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '800MB',
};
