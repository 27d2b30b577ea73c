import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/support/global-setup.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Maps are drawn without a graphics card, so a busy machine is many times slower.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 45_000, screenshot: 'only-on-failure' },
});
