// Keeps the device signed in. Nothing here ever replaces an account that exists.
import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { AppError } from '../utils/appError';
import { loadCredentials, saveCredentials } from './credentials';
import { supabase } from './supabase';

const ALREADY_REGISTERED = ['user_already_exists', 'email_exists'];

const isPassing = (error) => isAuthRetryableFetchError(error) || error.status === 429 || error.status >= 500;
const unreachable = (cause) => new AppError('unreachable', { passing: true, cause });

async function signInWithCredentials(sessionError) {
  const { auth } = supabase();
  const { registered, email, password } = await loadCredentials();
  if (!password) {
    throw sessionError && isPassing(sessionError) ? unreachable(sessionError) : new AppError('signed_out');
  }

  let reply = registered ? null : await auth.signUp({ email, password });
  if (!reply || ALREADY_REGISTERED.includes(reply.error?.code)) {
    reply = await auth.signInWithPassword({ email, password });
  }
  if (reply.error?.code === 'invalid_credentials') throw new AppError('signed_out', { cause: reply.error });
  if (!reply.data.session) throw unreachable(reply.error);
  if (!registered) await saveCredentials({ email, password, registered: true });
  return reply.data.session;
}

let signingIn;

async function sessionFrom({ data, error }) {
  if (data.session) return data.session;
  signingIn ??= signInWithCredentials(error).finally(() => (signingIn = undefined));
  return signingIn;
}

export const ensureSession = async () => sessionFrom(await supabase().auth.getSession());

/** For when the server turns down a token that still looks valid here. */
export const renewSession = async () => sessionFrom(await supabase().auth.refreshSession());
