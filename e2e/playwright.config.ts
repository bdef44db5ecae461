import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  fullyParallel: true,
  workers: Math.max(2, Math.min(4, availableParallelism())),
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  // Other suites run at the same time.
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    // Saving the whole app for offline use is left to the tests that depend on it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions('shell'),
  },
});
