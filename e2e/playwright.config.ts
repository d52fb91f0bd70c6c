import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: 'out',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
