// Stands in for src/services/billing.js. Its books are on the local backend, in dev/server/billing.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { callRpc } from '../../src/services/backend';
import { newId } from '../../src/services/ids';
import { AppError } from '../../src/utils/appError';
import { PRODUCTS } from '../../supabase/functions/_shared/catalog.js';
import { askInSheet } from './fakeStore/FakeStoreSheet';

const PRICES = {
  plinth_weekly: 3.99,
  plinth_monthly: 9.99,
  plinth_pack_25: 5.99,
  plinth_pack_70: 13.99,
  plinth_pack_140: 24.99,
};

const OTHER_PAYMENTS = [
  { answer: 'slow', icon: 'clock', title: 'Slow payment', detail: 'Stays pending for 20 seconds' },
  { answer: 'refused', icon: 'reject', title: 'Refused payment', detail: 'Fails verification' },
];
const PLAN_CHANGES = {
  main: { answer: 'renew', label: 'Renew now' },
  others: [{ answer: 'lapse', icon: 'reject', title: 'Let it lapse', detail: 'Ends the plan at once' }],
};

const priceOf = (productId) =>
  PRICES[productId].toLocaleString(undefined, { style: 'currency', currency: 'USD' });

// The store account belongs to the device, and outlives any Plinth account on it.
async function customer() {
  const key = 'fakeStore.customer';
  if (!(await AsyncStorage.getItem(key))) await AsyncStorage.setItem(key, newId());
  return AsyncStorage.getItem(key);
}

const holdings = async () => callRpc('dev_store_holdings', { customer: await customer() });

const transactions = async () =>
  (await holdings()).map((order) => ({ store: 'fake', transactionId: order.id, buyerId: order.buyer_id }));

export const billing = {
  getProducts: async () => Object.keys(PRICES).map((productId) => ({ productId, price: priceOf(productId) })),

  async purchase(productId, { accountId }) {
    const price = priceOf(productId);
    const main = { answer: 'verified', label: `Pay ${price}` };
    const outcome = await askInSheet({ productId, price, main, others: OTHER_PAYMENTS });
    if (!outcome) return { status: 'canceled' };

    const transactionId = await callRpc('dev_store_buy', {
      customer: await customer(),
      buyer_id: accountId,
      product_id: productId,
      period_name: PRODUCTS[productId].period ?? null,
      outcome,
    });
    return { status: 'purchased', transaction: { store: 'fake', transactionId } };
  },

  restore: transactions,
  currentEntitlements: transactions,

  async manageSubscription() {
    const plan = (await holdings()).find((order) => order.period_end);
    if (!plan) throw new AppError('no_plan', { message: 'This plan was bought on another device.' });
    const change = await askInSheet({
      productId: plan.product_id,
      price: priceOf(plan.product_id),
      ...PLAN_CHANGES,
    });
    if (!change) return;
    await callRpc('dev_store_change', { order_id: plan.id, change });
  },
};
