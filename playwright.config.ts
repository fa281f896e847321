import { defineConfig } from '@playwright/test';

import { chromiumOptions, FAKE_MICROPHONE, VIEWPORTS } from '@test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: 'tsconfig.json',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${process.env.LINTEL_PORT}`,
    actionTimeout: 20_000,
    // A test with options of its own would need a new worker and browser.
    launchOptions: chromiumOptions(FAKE_MICROPHONE),
    screenshot: 'only-on-failure',
  },
  // A test runs at both sizes, unless it is tagged with one. The phone also asks for less motion.
  projects: [
    {
      name: 'phone',
      grepInvert: /@tablet/,
      use: {
        viewport: VIEWPORTS.phone,
        hasTouch: true,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
    { name: 'tablet', grepInvert: /@phone/, use: { viewport: VIEWPORTS.tablet } },
  ],
});
