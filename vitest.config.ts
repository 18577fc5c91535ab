import { partition } from 'es-toolkit';
import { defaultExclude, defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SHORT_BUT_SLOW = /\/(faults|matrix|oddInput)\.test\.ts$/;

/** With no earlier run to go by, Vitest starts the shortest files last, and would then wait for these alone. */
class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    return partition(await super.sort(files), ({ moduleId }) => SHORT_BUT_SLOW.test(moduleId)).flat();
  }
}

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
    sequence: { sequencer: SlowFirst },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
