import { defineConfig } from '@playwright/test';
import { findChromium } from './tooling/programs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './tooling/towns/ensure.ts',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
