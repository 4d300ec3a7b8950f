import { callBackend, callFunction, callRpc } from './backend';

export const fetchAccount = () => callRpc('account_summary');

export const fetchLedger = (offset, count) =>
  callBackend((client) =>
    client
      .from('credit_ledger')
      .select('id, delta, reason, at')
      .order('at', { ascending: false })
      .order('id', { ascending: false })
      .range(offset, offset + count - 1),
  );

export const deleteAccount = () => callFunction('delete-account', {});

export const verifyPurchase = ({ store, transactionId }, restoreFrom) =>
  callFunction('verify-purchase', { store, transactionId, restoreFrom });

export const fetchPurchasesToCheck = () => callRpc('purchases_to_check');
