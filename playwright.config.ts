import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromium } from './scripts/chromium';

const MAX_WORKER_COUNT = 4;
const PREVIEW_PORT = process.env.PINWHEEL_PREVIEW_PORT ?? '8090';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const runningServerUrl = process.env.PINWHEEL_BASE_URL;

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningServerUrl ?? PREVIEW_URL,
    launchOptions: {
      executablePath: findChromium(),
      // A page closes within seconds, before V8's optimizing compilers recover their CPU time.
      args: ['--js-flags=--max-opt=1'],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npm run preview:export && npm run preview:serve -- --port ${PREVIEW_PORT}`,
        url: PREVIEW_URL,
        timeout: 600_000,
      },
});
