import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,deploy,dev}/**/*.test.ts', 'test/system/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/app/**'],
    globalSetup: 'test/support/vitestGlobalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
  },
});
