module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['API_URL', 'GOOGLE_MAPS_API_KEY'], quiet: true }],
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
