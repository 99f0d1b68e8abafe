import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 844, height: 390 },
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'test/browser' },
    { name: 'blender', testDir: 'test/blender', workers: 1, timeout: 300_000 },
  ],
});
