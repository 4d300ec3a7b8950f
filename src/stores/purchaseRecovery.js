// Completes interrupted purchases and collects renewals. The store and the server remember them, not the device.
import { fetchPurchasesToCheck } from '../services/accountApi';
import { billing } from '../services/billing';
import { createRepeater } from '../utils/repeater';
import { useAccount } from './account';
import { selectLink, useConnection } from './connection';
import { isUnsettled, setPurchaseNews, usePurchaseNews, verify } from './verification';

let isStarted = false;

const isActive = (connection) => connection.isInFront && selectLink(connection) === 'ready';

function awaitedTransaction() {
  const { news } = usePurchaseNews.getState();
  return news && isUnsettled(news) ? news.transaction : undefined;
}

async function recover() {
  // A device whose store is down still collects what was bought on another.
  const lists = await Promise.allSettled([billing.currentEntitlements(), fetchPurchasesToCheck()]);
  // If only the server's reply was lost, the purchase is on neither list.
  const found = [awaitedTransaction(), ...lists.flatMap(({ value }) => value)].filter(Boolean);
  let isDone = lists.every(({ status }) => status === 'fulfilled');

  for (const [id, transaction] of new Map(found.map((each) => [each.transactionId, each]))) {
    const verdict = await verify(transaction);
    if (verdict.credits > 0 || id === awaitedTransaction()?.transactionId) setPurchaseNews(verdict);
    if (isUnsettled(verdict)) isDone = false;
  }
  if (!isDone) throw new Error('A purchase may still be open.');
}

export const recoverPurchases = createRepeater(
  recover,
  () => isStarted && isActive(useConnection.getState()),
);

function followAccount({ account }, { account: before }) {
  if (account?.id !== before?.id) setPurchaseNews(null);
  else if (before?.periodEnd && !account.periodEnd) recoverPurchases();
}

/** Runs at launch, when the app comes back, and when a plan's period ends. Returns its stop function. */
export function startPurchaseRecovery() {
  const stops = [
    useConnection.subscribe((now, before) => isActive(now) !== isActive(before) && recoverPurchases()),
    useAccount.subscribe(followAccount),
  ];
  isStarted = true;
  recoverPurchases();
  return () => {
    isStarted = false;
    stops.forEach((stop) => stop());
    recoverPurchases();
  };
}
