import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromiumLaunchOptions';
import type { PreviewOptions } from './e2e/support/fixtures';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SCREENSHOTS = 'e2e/screenshots';

export default defineConfig<PreviewOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.TEST_PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: REGULAR_PHONE,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots-dark', testDir: SCREENSHOTS, use: { colorScheme: 'dark' } },
    { name: 'screenshots-light', testDir: SCREENSHOTS, use: { colorScheme: 'light' } },
    {
      name: 'screenshots-de',
      testDir: SCREENSHOTS,
      use: { colorScheme: 'dark', viewport: SMALL_PHONE, locale: 'de-DE', appLocale: 'de' },
    },
    {
      name: 'screenshots-mk',
      testDir: SCREENSHOTS,
      use: { colorScheme: 'light', viewport: SMALL_PHONE, locale: 'mk-MK', appLocale: 'mk' },
    },
  ],
});
