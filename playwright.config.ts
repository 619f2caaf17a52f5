import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/preview',
  globalSetup: './test/preview/startDev.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  workers: 1,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: chromiumOptions(),
  },
});
