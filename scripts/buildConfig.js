/** The build configuration, for Babel, Metro, Gradle and Xcode. `node buildConfig.js NAME` prints one value. */
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const VARIABLE_NAMES = ['API_URL', 'GOOGLE_MAPS_API_KEY'];
const ENV_PATH = join(__dirname, '..', '.env');

/** As in react-native-dotenv, the environment takes precedence over `.env`. */
function readBuildConfig() {
  const fileValues = existsSync(ENV_PATH) ? parseEnv(readFileSync(ENV_PATH, 'utf8')) : {};
  return Object.fromEntries(VARIABLE_NAMES.map(name => [name, process.env[name] || fileValues[name] || '']));
}

function checkReleaseConfig() {
  const { API_URL } = readBuildConfig();
  if (!/^https:\/\/[^\s/]/.test(API_URL)) {
    throw new Error(`A release build needs an https:// API_URL, but it is "${API_URL}". See .env.example.`);
  }
}

if (require.main === module) {
  console.log(readBuildConfig()[process.argv[2]]);
}

module.exports = { VARIABLE_NAMES, checkReleaseConfig, readBuildConfig };
