const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
  '@turf',
  'polyclip-ts',
  'splaytree-ts',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // A file's first render also loads and transforms the app.
  testTimeout: 120_000,
};
