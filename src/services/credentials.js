// The one record of which account this device belongs to, and of its way back in:
//   userId          absent until the first sign-in
//   email
//   password        on the device that made the account
//   pendingEmails   addresses that the account may have taken without this device hearing of it
//   refreshToken    in place of the password, on a device that joined by e-mail code
import { newId } from './ids';
import { secureStorage } from './secureStorage';

const KEY = 'plinth.credentials.v1';

export const loadCredentials = async () => JSON.parse(await secureStorage.getItem(KEY));

export const saveCredentials = async (credentials) => secureStorage.setItem(KEY, JSON.stringify(credentials));

export const newCredentials = () => ({ email: `${newId()}@device.invalid`, password: newId() });

export const credentialsOf = ({ user, refresh_token }) => ({
  userId: user.id,
  email: user.email,
  refreshToken: refresh_token,
});
