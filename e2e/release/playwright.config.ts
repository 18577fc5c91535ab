import { defineConfig } from '@playwright/test';
import base from '../playwright.config';

export default defineConfig({
  ...base,
  globalSetup: undefined,
  testIgnore: undefined,
  outputDir: '../../test-results',
  timeout: 600_000,
});
