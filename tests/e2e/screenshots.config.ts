import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../test-results',
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'de', use: { locale: 'de-DE' } },
  ],
});
