// Presents the store's transactions to the server, and keeps the latest news of them for the Store screen.
import { create } from 'zustand';
import { verifyPurchase } from '../services/accountApi';
import { isRefusal } from '../utils/appError';
import { setAccount, useAccount } from './account';
import { changeOnServer } from './freshness';
import { syncNow } from './sync';

export const usePurchaseNews = create(() => ({ news: null }));

export const setPurchaseNews = (news) => usePurchaseNews.setState({ news });

async function askServer(transaction, restoreFrom) {
  try {
    const { account, creditsGranted } = await changeOnServer(() => verifyPurchase(transaction, restoreFrom));
    // The device may have changed accounts meanwhile.
    if (account.id === useAccount.getState().account?.id) setAccount(account);
    return { status: 'verified', credits: creditsGranted };
  } catch (error) {
    if (error.code === 'purchase_pending') return { status: 'pending' };
    if (error.code === 'purchase_refunded') syncNow();
    return isRefusal(error) ? { status: 'refused', message: error.message } : { status: 'unverified' };
  }
}

/** Resolves to a verdict whose `status` is 'verified' (with `credits`), 'refused', 'pending' or 'unverified'. */
export const verify = async (transaction, restoreFrom) => ({
  transaction,
  credits: 0,
  ...(await askServer(transaction, restoreFrom)),
});

export const isUnsettled = ({ status }) => status === 'pending' || status === 'unverified';
