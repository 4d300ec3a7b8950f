// The running test backend. Start it with `npm run backend:test -- start`.
import { createClient } from '@supabase/supabase-js';
import postgres from 'postgres';
import { testBackend } from '../../../scripts/lib/localBackend.js';

export const backend = testBackend().describe();

// Idle connections close themselves, so a test file needs no teardown.
export const sql = postgres(backend.databaseUrl, { idle_timeout: 1, max: 8, onnotice: () => {} });

/** A signed-out client with the public key. */
export const newClient = (key = backend.anonKey) =>
  createClient(backend.url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Node 20 has no WebSocket, and Plinth uses no Realtime.
    realtime: { transport: class {} },
  });

export const serverClient = newClient(backend.serviceKey);

/** The data of an SDK call, or its error thrown. */
export async function dataOf(call) {
  const { data, error } = await call;
  if (error) throw Object.assign(new Error(error.message), error);
  return data;
}

/** Calls an Edge Function and returns `{ status, body }`, for refusals too. */
export async function callFunction(client, name, body) {
  const { data, error, response } = await client.functions.invoke(name, { body });
  if (!response) throw error;
  return { status: response.status, body: error ? await response.json() : data };
}
