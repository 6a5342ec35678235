import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { TestOptions } from './tests/e2e/support/test';

// prettier-ignore
const VARIANTS = [
  { name: 'phone-dark', width: 390, height: 844, colorScheme: 'dark', locale: 'en-GB' },
  { name: 'phone-light', width: 390, height: 844, colorScheme: 'light', locale: 'en-GB' },
  { name: 'small-swedish', width: 320, height: 640, colorScheme: 'light', locale: 'sv-SE' },
  { name: 'tablet-portrait', width: 820, height: 1180, colorScheme: 'dark', locale: 'sv-SE' },
  { name: 'tablet-landscape', width: 1180, height: 820, colorScheme: 'light', locale: 'en-GB' },
] as const;

export default defineConfig<TestOptions>(baseConfig, {
  testDir: 'tests/e2e/screens',
  projects: VARIANTS.map(({ name, width, height, colorScheme, locale }) => ({
    name,
    use: {
      viewport: { width, height },
      colorScheme,
      locale,
      screenshotDirectory: `screenshots/${name}`,
    },
  })),
});
