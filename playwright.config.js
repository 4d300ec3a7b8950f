import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './e2e/support/chromium.js';
import { TEST_APP_DIR, TEST_APP_PORT } from './scripts/lib/testApp.js';

export default defineConfig({
  outputDir: '.local/test-results',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench/app', testMatch: '*.bench.js', timeout: 600_000, workers: 1 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${TEST_APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: {
    command: `npx sirv "${TEST_APP_DIR}" --quiet --host 127.0.0.1 --port ${TEST_APP_PORT}`,
    url: `http://127.0.0.1:${TEST_APP_PORT}`,
  },
});
