import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './tests/e2e/support/addresses';
import { findChromium } from './tests/e2e/support/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    // Lessons must show Swedish time on a phone in any zone.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: 'poetry -P services/api run python -m dev.api.e2e',
      env: { API_PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: `npm run preview:build && sirv dev/preview/dist --dev --etag --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // As in `mobile-app/.env`, so that the tests run tree-shaken code.
        EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
        EXPO_UNSTABLE_TREE_SHAKING: '1',
      },
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
