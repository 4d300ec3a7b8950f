// What a seller can do in the Store. Each outcome is reported as purchase news.
import { billing } from '../services/billing';
import { offersOnSale } from '../utils/offers';
import { useAccount } from './account';
import { recoverPurchases } from './purchaseRecovery';
import { isUnsettled, setPurchaseNews, verify } from './verification';

/** The store's localized prices, by product id. */
export async function loadPrices() {
  const prices = Object.fromEntries(
    (await billing.getProducts()).map(({ productId, price }) => [productId, price]),
  );
  if (offersOnSale(prices).length === 0) throw new Error('The store sells none of the products.');
  return prices;
}

export async function buy(productId) {
  const accountId = useAccount.getState().account.id;
  const { status, transaction } = await billing.purchase(productId, { accountId });
  const news = status === 'purchased' ? await verify(transaction) : { status };
  setPurchaseNews(news);
  if (isUnsettled(news)) recoverPurchases();
}

export async function restorePurchases() {
  const verdicts = [];
  for (const transaction of await billing.restore())
    verdicts.push(await verify(transaction, transaction.buyerId));

  const credits = verdicts.reduce((sum, verdict) => sum + verdict.credits, 0);
  const isRestored = verdicts.some(({ status }) => status === 'verified');
  // Only Restore moves a plan to this account, so one that fails must be asked for again.
  if (verdicts.some(({ status }) => status === 'unverified')) setPurchaseNews({ status: 'restoreFailed' });
  else if (isRestored) setPurchaseNews({ status: 'restored', credits });
  else setPurchaseNews(verdicts[0] ?? { status: 'nothingToRestore' });
}

export async function manageSubscription() {
  await billing.manageSubscription();
  recoverPurchases();
}
