import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/server/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/exportApp.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 868 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
