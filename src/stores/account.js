import { createSavedStore } from './savedStore';

/** `account` is the server's last word, or null before the first sign-in. */
export const useAccount = createSavedStore('account', { account: null }, { version: 1 });

export const setAccount = (account) => useAccount.setState({ account });

export const selectIsPurchaser = ({ account }) => account?.verifiedPurchaser === true;
export const useIsPurchaser = () => useAccount(selectIsPurchaser);
export const useBalance = () => useAccount(({ account }) => account?.creditBalance ?? null);
