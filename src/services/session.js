// Keeps the device signed in to the account that its credentials name. Nothing here ever replaces that account.
import { AppError } from '../utils/appError';
import { oneAtATime } from '../utils/oneAtATime';
import { credentialsOf, loadCredentials, newCredentials, saveCredentials } from './credentials';
import { supabase } from './supabase';

const ALREADY_REGISTERED = ['user_already_exists', 'email_exists'];
const REFUSED_TOKEN_STATUSES = [400, 403, 404];

const inTurn = oneAtATime();

const isWrongPassword = (error) => error?.code === 'invalid_credentials';
const belongsTo = ({ userId, email }, { user }) => (userId ? user.id === userId : user.email === email);

async function askForSession({ userId, email, password, pendingEmails = [], refreshToken }) {
  const { auth } = supabase();
  if (!password) return auth.refreshSession({ refresh_token: refreshToken });

  let reply = userId ? null : await auth.signUp({ email, password });
  if (reply && !ALREADY_REGISTERED.includes(reply.error?.code)) return reply;
  for (const address of [email, ...pendingEmails]) {
    reply = await auth.signInWithPassword({ email: address, password });
    if (!isWrongPassword(reply.error)) break;
  }
  return reply;
}

async function signIn(credentials) {
  const { data, error } = await askForSession(credentials);
  if (data.session) return data.session;
  const isRefused = credentials.password
    ? isWrongPassword(error)
    : REFUSED_TOKEN_STATUSES.includes(error?.status);
  throw new AppError(isRefused ? 'signed_out' : 'unreachable', { passing: !isRefused, cause: error });
}

// They are saved before their first use, so a lost sign-up reply makes no second account.
async function firstCredentials(session) {
  const credentials = session ? credentialsOf(session) : newCredentials();
  await saveCredentials(credentials);
  return credentials;
}

async function settle(stored) {
  const credentials = (await loadCredentials()) ?? (await firstCredentials(stored));
  const session = stored && belongsTo(credentials, stored) ? stored : await signIn(credentials);

  if (!credentials.userId) await saveCredentials({ ...credentials, userId: session.user.id });
  // The SDK drops its own copy of the token on a mere rate limit.
  if (!credentials.password && credentials.refreshToken !== session.refresh_token) {
    await saveCredentials(credentialsOf(session));
  }
  return session;
}

// Callers that ask at the same time share one answer.
function sessionFrom(read) {
  let underWay;
  return () =>
    (underWay ??= inTurn(async () => settle((await read(supabase().auth)).data.session)).finally(
      () => (underWay = undefined),
    ));
}

export const ensureSession = sessionFrom((auth) => auth.getSession());

/** For when the server turns down a token that still looks valid here. */
export const renewSession = sessionFrom((auth) => auth.refreshSession());

/** Saves `change(credentials)`. The session follows, so this one write is all that a change of account takes. */
export const changeCredentials = (change) =>
  inTurn(async () => saveCredentials(change(await loadCredentials())));
