import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 15_000, screenshot: 'only-on-failure', launchOptions: { executablePath: findChromium() } },
});
