import { createClient } from '@supabase/supabase-js';
import { SETTINGS } from '../constants/settings';
import { newId } from './ids';
import { timedFetch } from './timedFetch';

/** A client that stores nothing, for looking at another account without leaving this one. */
export const visitingClient = () =>
  createClient(SETTINGS.supabaseUrl, SETTINGS.supabaseAnonKey, {
    auth: { storageKey: newId(), persistSession: false, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: timedFetch },
  });
