import { defineConfig } from '@playwright/test';
import browserConfig from '../playwright.config.ts';

export default defineConfig({
  ...browserConfig,
  testMatch: '*.spec.ts',
  outputDir: '../../build/screenshot-tests',
  timeout: 300_000,
  use: { ...browserConfig.use, deviceScaleFactor: 2 },
});
