// The settings that `npm run dev` works from, read as Expo reads them.
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseProjectEnv } from '@expo/env';

export const SETTINGS_FILE = '.env.local';

/** `wantsLocalBackend` holds with no settings, and for as long as they are the ones saved below. */
export function readSettings(root, systemEnv = process.env) {
  const env = { ...parseProjectEnv(root, { mode: 'development', silent: true }).env, ...systemEnv };
  const supabaseUrl = env.EXPO_PUBLIC_SUPABASE_URL?.trim();
  const supabaseAnonKey = env.EXPO_PUBLIC_SUPABASE_ANON_KEY?.trim();
  const wantsLocalBackend = supabaseUrl ? supabaseUrl === env.PLINTH_LOCAL_BACKEND : !supabaseAnonKey;
  return { supabaseUrl, supabaseAnonKey, wantsLocalBackend };
}

export function saveLocalSettings(root, { url, anonKey }) {
  const lines = [
    '# The local backend. To use a project of your own, put its URL and public key here.',
    `EXPO_PUBLIC_SUPABASE_URL=${url}`,
    `EXPO_PUBLIC_SUPABASE_ANON_KEY=${anonKey}`,
    `PLINTH_LOCAL_BACKEND=${url}`,
  ];
  appendFileSync(join(root, SETTINGS_FILE), `\n${lines.join('\n')}\n`);
}
