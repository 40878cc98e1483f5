import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium.mjs';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 800 },
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
  },
});
