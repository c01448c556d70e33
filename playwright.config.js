import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/preview/findChromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  globalSetup: './test/e2e/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
