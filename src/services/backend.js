// Calls to Supabase as the signed-in seller. Each returns its data or throws an AppError.
import { AppError } from '../utils/appError';
import { ensureSession, renewSession } from './session';
import { supabase } from './supabase';

const PASSING_STATUSES = [401, 408, 429];

// Functions, tables and Storage each report a failure in their own shape.
async function describeFailure({ error, status, response }) {
  if (!response) return { status: Number(error.statusCode ?? status), cause: error };
  const { code, message } = await response.json().catch(() => ({}));
  // The gateway answers too, as when a function is missing. Only our own codes settle a request.
  const isOurs = /^[a-z_]+$/.test(code ?? '');
  return isOurs || response.status === 401
    ? { status: response.status, code, message, cause: error }
    : { cause: error };
}

/** `request(client, userId)` makes one SDK call. */
export async function callBackend(request) {
  async function attempt(session) {
    const reply = await request(supabase(), session.user.id);
    return reply.error ? { failure: await describeFailure(reply) } : { data: reply.data };
  }

  let outcome = await attempt(await ensureSession());
  if (outcome.failure?.status === 401) outcome = await attempt(await renewSession());
  if (!outcome.failure) return outcome.data;

  const { status, code, message, cause } = outcome.failure;
  const isRefusal = status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);
  throw isRefusal
    ? new AppError(code ?? `http_${status}`, { message, cause })
    : new AppError('unreachable', { passing: true, cause });
}

export const callRpc = (name, args) => callBackend((client) => client.rpc(name, args));

export const callFunction = (name, body) => callBackend((client) => client.functions.invoke(name, { body }));
