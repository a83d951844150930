import assert from 'node:assert/strict';
import { execFileSync, spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

export const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build/bundles';
export const API_URL = 'https://api.lampstand.example';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

function getBundlePath(platform: Platform): string {
  return `${OUTPUT_DIRECTORY}/${platform}.js`;
}

export function runMetro(platform: Platform, apiUrl: string): SpawnSyncReturns<string> {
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
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return spawnSync('node_modules/.bin/react-native', ['bundle', ...args], { env, encoding: 'utf8' });
}

/** Returns the path of the bundle. */
export function buildBundle(platform: Platform): string {
  const { status, stdout, stderr } = runMetro(platform, API_URL);
  assert.equal(status, 0, `Metro failed for ${platform}:\n${stdout}${stderr}`);
  return getBundlePath(platform);
}

/** Returns the size of the bytecode in bytes. */
export function compileBundle(bundlePath: string): number {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}
