const { checkReleaseConfig, VARIABLE_NAMES } = require('./scripts/buildConfig');

module.exports = api => {
  if (api.env('production')) {
    checkReleaseConfig();
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', { allowlist: VARIABLE_NAMES, quiet: true }],
      // Must be last.
      'react-native-worklets/plugin',
    ],
  };
};
