import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/server/chromium';

const { executablePath, args } = getChromiumOptions();
/** A page that lives for seconds does not repay the cost of V8's optimizing compilers. */
const V8_FLAGS = '--js-flags=--no-turbofan --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/exportApp.ts',
  fullyParallel: true,
  forbidOnly: true,
  // The extra worker uses the time that the others spend waiting.
  workers: Math.min(4, availableParallelism() + 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath, args: [...args, V8_FLAGS] },
    viewport: { width: 390, height: 868 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
