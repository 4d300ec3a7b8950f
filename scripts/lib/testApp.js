// The web build that browser tests and benchmarks open.
import { join } from 'node:path';
import { appSettings, expo } from './expo.js';
import { TEST_PORT } from './localBackend.js';
import { ROOT } from './run.js';

export const TEST_APP_DIR = join(ROOT, '.local', `web-${TEST_PORT}`);
export const TEST_APP_PORT = TEST_PORT + 10;

export const buildTestApp = (backend) =>
  expo(['export', '--platform', 'web', '--output-dir', TEST_APP_DIR], {
    ...appSettings(backend),
    EXPO_NO_DOTENV: '1',
    PLINTH_DEV: '1',
  });
