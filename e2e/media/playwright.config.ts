import { defineConfig } from '@playwright/test';
import { isInPrivateNetwork } from '../../server/dev/privateNetwork';
import journeys from '../playwright.config';

if (!isInPrivateNetwork())
  throw new Error('These tests need a network of their own. Run "npm run test:media".');

export default defineConfig({
  ...journeys,
  globalSetup: ['../../server/test/templateDatabase.ts', '../support/buildWebApps.ts'],
  outputDir: '../../test-results/media',
  // The longest test starts first, and the rest run beside it.
  projects: [
    { name: 'long', testMatch: 'quality.spec.ts', testIgnore: [] },
    { name: 'short', testIgnore: 'quality.spec.ts' },
  ],
  timeout: 240_000,
  expect: { timeout: 40_000 },
});
