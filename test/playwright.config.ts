import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { findChromium } from './browser/support/chromium.ts';

// A page lives for seconds, which is too short for V8's optimising compilers to pay off.
const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--js-flags=--no-opt --no-maglev'];

export default defineConfig({
  testDir: '.',
  testMatch: '{acceptance,browser}/**/*.spec.ts',
  outputDir: '../build/browser-tests',
  globalSetup: path.join(import.meta.dirname, 'browser/support/globalSetup.ts'),
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    contextOptions: { reducedMotion: 'reduce' },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
