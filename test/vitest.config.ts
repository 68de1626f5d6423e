import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  cacheDir: 'build/vitest',
  test: {
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    // Loading the server's modules once per worker, not once per file, halves the run time.
    isolate: false,
    restoreMocks: true,
    // More workers would exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
