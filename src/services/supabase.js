import { createClient } from '@supabase/supabase-js';
import { SETTINGS } from '../constants/settings';
import { secureStorage } from './secureStorage';
import { timedFetch } from './timedFetch';

let client;

/** Made on first use, so that an app without settings can still start and say so. */
export function supabase() {
  client ??= createClient(SETTINGS.supabaseUrl, SETTINGS.supabaseAnonKey, {
    auth: {
      storage: secureStorage,
      storageKey: 'plinth.session',
      // Each call refreshes an expired token itself, so no timer has to run in the background.
      autoRefreshToken: false,
      detectSessionInUrl: false,
    },
    global: { fetch: timedFetch },
  });
  return client;
}
