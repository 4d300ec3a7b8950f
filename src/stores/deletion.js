// Deleting the account, and starting over with a new one.
import * as accountApi from '../services/accountApi';
import { newCredentials } from '../services/credentials';
import { changeCredentials } from '../services/session';
import { createSavedStore } from './savedStore';
import { switchAccount } from './sync';

/** `isBegun` lasts until the device is cleared, so a deletion that was cut off can be offered again. */
export const useDeletion = createSavedStore('deletion', { isBegun: false }, { version: 1 });

const replaceAccount = () => changeCredentials(newCredentials);

export const startNewAccount = () => switchAccount(replaceAccount);

export const keepAccount = () => useDeletion.setState({ isBegun: false });

export const deleteAccount = () =>
  switchAccount(async () => {
    if (!useDeletion.getState().isBegun) {
      // Proves that the device is signed in, so that being signed out from here on means the account is gone.
      await accountApi.fetchAccount();
      await useDeletion.setState({ isBegun: true });
    }
    await accountApi.deleteAccount().catch((error) => {
      if (error.code !== 'signed_out') throw error;
    });
    await replaceAccount();
  });
