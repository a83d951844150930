/** Builds both release bundles, compiles them with hermesc, and fails if one holds development code. */
import assert from 'node:assert/strict';
import { execFileSync, spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

import devLogins from '../dev/logins.json';

type Platform = 'android' | 'ios';

const OUTPUT_DIRECTORY = 'build/bundles';
const API_URL = 'https://api.lampstand.example';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const FORBIDDEN_SOURCE =
  /^(dev|e2e|bench|src\/testing|node_modules\/(react-native-web|react-dom))\/|^src\/.*\.test\./;
const TEST_SECRETS = [
  devLogins.congregationCode,
  ...devLogins.logins.flatMap(({ personalCode, totpSecret }) =>
    totpSecret ? [personalCode, totpSecret] : [personalCode],
  ),
];

function getBundlePath(platform: Platform): string {
  return `${OUTPUT_DIRECTORY}/${platform}.js`;
}

function runMetro(platform: Platform, apiUrl: string): SpawnSyncReturns<string> {
  const bundlePath = getBundlePath(platform);
  const options = {
    platform,
    dev: 'false',
    // As in Gradle's and Xcode's builds, which leave optimization to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'max-workers': '2',
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const env = { ...process.env, API_URL: apiUrl, GOOGLE_MAPS_API_KEY: 'placeholder' };
  return spawnSync('node_modules/.bin/react-native', ['bundle', ...args], { env, encoding: 'utf8' });
}

function checkCleartextIsRefused(): void {
  const { status, stdout, stderr } = runMetro('android', 'http://api.lampstand.example');
  assert.notEqual(status, 0, 'A release bundle was built with an http:// API_URL.');
  assert.match(stdout + stderr, /needs an https:\/\/ API_URL/);
}

function checkContent(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const sourcePaths = sources.map(source => relative('.', source));
  const code = readFileSync(bundlePath, 'utf8');
  assert(sourcePaths.includes('src/App.tsx'), `The source map of ${bundlePath} does not list src/App.tsx.`);
  assert(code.includes(API_URL), `${bundlePath} does not hold the configured API_URL.`);
  assert.deepEqual(
    sourcePaths.filter(path => FORBIDDEN_SOURCE.test(path)),
    [],
    `${bundlePath} holds development code.`,
  );
  assert(!TEST_SECRETS.some(secret => code.includes(secret)), `${bundlePath} holds a test login.`);
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkCleartextIsRefused();
for (const platform of ['android', 'ios'] as const) {
  const { status, stdout, stderr } = runMetro(platform, API_URL);
  assert.equal(status, 0, `Metro failed for ${platform}:\n${stdout}${stderr}`);
  checkContent(getBundlePath(platform));
  console.log(
    `${platform}: ${(compileBundle(getBundlePath(platform)) / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
