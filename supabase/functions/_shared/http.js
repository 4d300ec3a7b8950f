import { corsHeaders } from 'npm:@supabase/supabase-js@2.109.0/cors';
import { isServer, signedInUserId } from './caller.js';
import { Refusal } from './refusal.js';
import { readBody } from './requestBody.js';

const reply = (status, body) => Response.json(body, { status, headers: corsHeaders });

/**
 * Serves a function to signed-in sellers. `handle({ userId, body })` returns the reply or throws a Refusal.
 * With `allowServer` other functions may call it too, and `userId` is then null.
 */
export function serve({ body: schema, allowServer = false }, handle) {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: corsHeaders });
    try {
      if (request.method !== 'POST') throw new Refusal(405, 'bad_request', 'Only POST is allowed.');
      const userId = allowServer && isServer(request) ? null : await signedInUserId(request);
      const body = await readBody(request, schema);
      return reply(200, (await handle({ userId, body })) ?? {});
    } catch (error) {
      if (error instanceof Refusal) return reply(error.status, { code: error.code, message: error.message });
      console.error(error);
      return reply(500, { code: 'server_error', message: 'Something went wrong on our side. Try again.' });
    }
  });
}
