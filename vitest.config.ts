import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{bench,contract,server}/**/*.test.ts'],
    exclude: [...defaultExclude, '**/*.services.test.ts'],
    globalSetup: 'server/test/templateDatabase.ts',
    setupFiles: 'server/test/setup.ts',
    // Nothing lives in module state, so files can share a worker and load the server once.
    isolate: false,
    // A worker often waits for PostgreSQL, so it takes three to keep even two cores busy.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
