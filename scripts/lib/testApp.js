// The web build that browser tests and benchmarks open.
import { join } from 'node:path';
import { TEST_PORT } from './localBackend.js';
import { outputOf, ROOT } from './run.js';

export const TEST_APP_DIR = join(ROOT, '.local', `web-${TEST_PORT}`);
export const TEST_APP_PORT = TEST_PORT + 10;

export function exportApp({ platform, outputDir, settings, flags = [] }) {
  outputOf('npx', ['expo', 'export', '--platform', platform, '--output-dir', outputDir, ...flags], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings },
  });
}

export const buildTestApp = ({ url, anonKey }) =>
  exportApp({
    platform: 'web',
    outputDir: TEST_APP_DIR,
    settings: { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey, PLINTH_DEV: '1' },
  });
