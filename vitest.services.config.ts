import { defaultExclude, defineConfig } from 'vitest/config';
import base from './vitest.config.js';

/** Suites that need a real outside service's program on `PATH`, so `npm test` leaves them out. */
export default defineConfig({
  test: {
    ...base.test,
    include: ['server/**/*.services.test.ts'],
    exclude: defaultExclude,
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
  },
});
