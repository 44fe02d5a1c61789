import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/server/findChromium.mts';

export default defineConfig({
  testMatch: '*.e2e.ts',
  globalSetup: './support/startPreviewServer.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Paris',
  },
});
