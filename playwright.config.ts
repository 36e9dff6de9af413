import { defineConfig } from '@playwright/test';
import { browserOptions } from './scripts/stack/browser';
import { TEST_STACK, urlOf } from './scripts/stack/stack';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: urlOf(TEST_STACK, 'app'),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Ho_Chi_Minh',
    launchOptions: browserOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
