import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';
import { API_PORT, PREVIEW_PORT } from './e2e/support/ports';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';
const SCREENSHOTS = { testMatch: '*.shots.ts', timeout: 180_000 };

export default defineConfig<{ textScale: number }>({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'dark', ...SCREENSHOTS, use: { deviceScaleFactor: 2 } },
    { name: 'light', ...SCREENSHOTS, use: { deviceScaleFactor: 2, colorScheme: 'light' } },
    {
      name: 'narrow-german',
      ...SCREENSHOTS,
      use: { viewport: { width: 320, height: 640 }, locale: 'de-DE' },
    },
    { name: 'large-text', ...SCREENSHOTS, use: { textScale: 2, colorScheme: 'light' } },
  ],
  webServer: [
    {
      command: `server/.venv/bin/python dev/server/serve.py --for-tests --port ${API_PORT} --preview-port ${PREVIEW_PORT}`,
      env: { PYTHONPATH: 'server' },
      port: API_PORT,
      timeout: 180_000,
    },
    {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
      env: { API_PORT: String(API_PORT) },
      port: PREVIEW_PORT,
      timeout: 300_000,
    },
  ],
});
