// Codes sent by e-mail, which link an address to this account or open the account that already has it.
import { AppError } from '../utils/appError';
import { credentialsOf } from './credentials';
import { changeCredentials, ensureSession } from './session';
import { supabase } from './supabase';
import { visitingClient } from './visitingClient';

const BAD_ADDRESS = 'Mail can’t be sent to this address. Check its spelling.';
const REFUSALS = {
  email_exists: 'This address already belongs to another account.',
  email_address_invalid: BAD_ADDRESS,
  validation_failed: BAD_ADDRESS,
  otp_disabled: 'No Plinth account is linked to this address.',
  otp_expired: 'That code is wrong or has expired. Check it, or send a new one.',
  over_email_send_rate_limit: 'Another code can’t be sent just yet. Wait a minute, then try again.',
  over_request_rate_limit: 'Too many tries. Wait a few minutes, then try again.',
};

function dataOf({ data, error }) {
  if (!error) return data;
  const message = REFUSALS[error.code];
  throw new AppError(message ? error.code : 'unreachable', { message, passing: !message, cause: error });
}

export async function sendLinkCode(email) {
  await ensureSession();
  dataOf(await supabase().auth.updateUser({ email }));
}

export async function linkByCode(email, token) {
  await ensureSession();
  const { auth } = supabase();
  const confirmAs = (address) => auth.verifyOtp({ email: address, token, type: 'email_change' });
  const { user } = dataOf(await auth.getUser());

  // An earlier try may have worked and lost its reply.
  if (user.email !== email) {
    // The password will work only with the new address, so that is saved before the server can take it.
    await changeCredentials(({ pendingEmails = [], ...credentials }) => ({
      ...credentials,
      pendingEmails: [...new Set([email, ...pendingEmails])],
    }));
    // Auth servers differ on whether the code is filed under the new address or the old.
    const reply = await confirmAs(email);
    const { session } = dataOf(reply.error?.code === 'otp_expired' ? await confirmAs(user.email) : reply);
    if (!session) throw new Error('The address was not linked. Turn off Auth’s “Secure email change”.');
  }
  await changeCredentials((credentials) => ({ ...credentials, email, pendingEmails: [] }));
}

export async function sendSignInCode(email) {
  dataOf(await visitingClient().auth.signInWithOtp({ email, options: { shouldCreateUser: false } }));
}

/** Returns the `credentials` and the `account` behind an address, and leaves this device's own as they are. */
export async function visitByCode(email, token) {
  const client = visitingClient();
  const { session } = dataOf(await client.auth.verifyOtp({ email, token, type: 'email' }));
  return { credentials: credentialsOf(session), account: dataOf(await client.rpc('account_summary')) };
}
