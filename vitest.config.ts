import { defineConfig } from 'vitest/config';

// `npm run test:cluster` sets this.
const cluster = process.env.TEST_DATABASE_URL ? ['tests/cluster/*.test.ts'] : [];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // No test changes a module, and loading the server once for each file would take longer than the tests.
    isolate: false,
    restoreMocks: true,
    maxWorkers: '100%',
    include: [
      '{packages/core,apps/server}/src/**/*.test.ts',
      'tests/{simulation,operations}/**/*.test.ts',
      ...cluster,
    ],
  },
});
