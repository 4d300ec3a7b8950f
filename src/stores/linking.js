// Linking an e-mail address, and signing in with one.
import { linkByCode, sendLinkCode, sendSignInCode, visitByCode } from '../services/emailCodes';
import { changeCredentials } from '../services/session';
import { parseCode, parseEmail } from '../utils/emailInput';
import { useAccount } from './account';
import { changeOnServer } from './freshness';
import { createSavedStore } from './savedStore';
import { switchAccount, syncNow } from './sync';

/**
 * `sent` is `{ email, purpose }`, where the purpose is 'link' or 'signIn'.
 * It is saved because a phone may end the app while the seller looks for the code.
 */
export const useLinking = createSavedStore('linking', { typedEmail: '', sent: null }, { version: 1 });

export const typeEmail = (typedEmail) => useLinking.setState({ typedEmail });
export const forgetCode = () => useLinking.setState({ sent: null });
export const endLinking = () => useLinking.setState(useLinking.getInitialState());

async function sendEitherCode(email, purpose) {
  try {
    await (purpose === 'link' ? sendLinkCode : sendSignInCode)(email);
    return purpose;
  } catch (error) {
    if (error.code === 'email_exists') return sendEitherCode(email, 'signIn');
    throw error;
  }
}

/** Asking to link an address that another account has sends a code to sign in to that account. */
export async function sendCode(wantedPurpose) {
  const email = parseEmail(useLinking.getState().typedEmail);
  await useLinking.setState({ sent: { email, purpose: await sendEitherCode(email, wantedPurpose) } });
}

export async function confirmLink(typedCode) {
  const { email } = useLinking.getState().sent;
  const code = parseCode(typedCode);
  // A link that seems to fail may only have lost its reply, so the account is read again either way.
  await changeOnServer(() => linkByCode(email, code)).finally(syncNow);
}

/** Resolves to the `{ account, credentials }` behind the address. The device stays with its own for now. */
export const confirmSignIn = (typedCode) =>
  visitByCode(useLinking.getState().sent.email, parseCode(typedCode));

export async function joinAccount({ account, credentials }) {
  const join = () => changeCredentials(() => credentials);
  if (account.id === useAccount.getState().account?.id) {
    // Back in the same account, the device keeps its images and what it has yet to send.
    await join();
    syncNow();
  } else {
    await switchAccount(join);
  }
}
