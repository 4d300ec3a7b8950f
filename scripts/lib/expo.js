import { outputOf } from './run.js';

export const appSettings = ({ url, anonKey }) => ({
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey,
});

/** Runs an Expo command that needs no network, and returns what it printed. */
export const expo = (args, env) =>
  outputOf('npx', ['expo', ...args], { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
