/** Builds both release bundles, compiles them with hermesc, and fails if one holds development code. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

import devLogins from '../dev/logins.json';
import { API_URL, buildBundle, compileBundle, PLATFORMS, runMetro } from './releaseBundle';

const FORBIDDEN_SOURCE =
  /^(dev|e2e|bench|src\/testing|node_modules\/(react-native-web|react-dom))\/|^src\/.*\.test\./;
const TEST_SECRETS = [
  devLogins.congregationCode,
  ...devLogins.logins.flatMap(({ personalCode, totpSecret }) =>
    totpSecret ? [personalCode, totpSecret] : [personalCode],
  ),
];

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

checkCleartextIsRefused();
for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  checkContent(bundlePath);
  console.log(`${platform}: ${(compileBundle(bundlePath) / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
