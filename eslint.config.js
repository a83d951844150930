const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@env',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-background-fetch',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-passkey',
  'react-native-share',
];

const NO_TOOLING = {
  group: ['**/dev/**', '**/e2e/**', 'react-native-web', 'react-dom'],
  message: 'src/ must not import development tooling.',
};
const NO_NATIVE = {
  group: [...NATIVE_PACKAGES, '**/platform/native/**'],
  message: 'Use an adapter from usePlatform().',
};
const NO_FEATURES = {
  group: ['**/features/**', '**/navigation/**'],
  message: 'Shared code must not import a feature.',
};
const TEST_FILES = ['**/*.test.*', 'src/testing/**', 'e2e/**'];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['android', 'ios', 'build', 'server', 'src/api/schema.d.ts', 'src/api/metadata.ts'] },
  ...reactNativeConfig,
  { files: ['**/*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
  {
    rules: {
      'no-empty-pattern': 'error',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['src/**'], [NO_TOOLING, NO_NATIVE]),
  restrictImports(
    ['src/{api,components,i18n,lib,store,sync,theme}/**'],
    [NO_TOOLING, NO_NATIVE, NO_FEATURES],
  ),
  restrictImports(['src/platform/native/**'], [NO_TOOLING]),
];
