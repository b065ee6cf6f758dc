import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';
import { PREVIEW_URL } from './scripts/previewServer';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
  },
  globalSetup: './scripts/previewServer.ts',
});
