import { createClient } from 'npm:@supabase/supabase-js@2.109.0';
import { Refusal } from './refusal.js';

export const SECRET_KEY = JSON.parse(Deno.env.get('SUPABASE_SECRET_KEYS')).default;

/** The server's own client, which row-level rules do not bind. */
export const supabase = createClient(Deno.env.get('SUPABASE_URL'), SECRET_KEY, {
  auth: { persistSession: false, autoRefreshToken: false },
});

/** Calls a SQL function. What `private.refuse` raised is thrown as a Refusal. */
export async function rpc(name, args) {
  const { data, error } = await supabase.rpc(name, args);
  if (!error) return data;
  if (/^PT4\d\d$/.test(error.code)) throw new Refusal(Number(error.code.slice(2)), error.hint, error.message);
  throw new Error(`${name} failed: ${error.message}`, { cause: error });
}
