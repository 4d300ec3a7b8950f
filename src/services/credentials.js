// This device's way into its account: `{ email, password, registered }`.
// A device that joined its account by e-mail code has no password.
import { newId } from './ids';
import { secureStorage } from './secureStorage';

const KEY = 'plinth.credentials.v1';

export const saveCredentials = async (credentials) => secureStorage.setItem(KEY, JSON.stringify(credentials));

export const forgetCredentials = async () => secureStorage.removeItem(KEY);

/** New credentials are saved before their first use, so a lost sign-up reply makes no second account. */
export async function loadCredentials() {
  const stored = await secureStorage.getItem(KEY);
  if (stored) return JSON.parse(stored);
  const credentials = { email: `${newId()}@device.invalid`, password: newId(), registered: false };
  await saveCredentials(credentials);
  return credentials;
}
