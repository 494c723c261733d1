import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../test-results',
  use: { ...testConfig.use, reuseContext: true },
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'de', use: { locale: 'de-DE' } },
  ],
});
