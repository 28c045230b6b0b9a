import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, SMALL_PHONE } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...SMALL_PHONE,
    launchOptions: LAUNCH_OPTIONS,
    // Saves each test the caching of the whole build. installed.spec.js turns it on.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
