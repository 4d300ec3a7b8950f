import { PRODUCTS } from '../catalog.js';
import { Refusal } from '../refusal.js';

function withCredits({ id, productId, quantity = 1, periodEnd, isRefunded = false }) {
  if (!Object.hasOwn(PRODUCTS, productId)) {
    throw new Refusal(422, 'unknown_product', 'Plinth does not sell what this purchase is for.');
  }
  const { kind, plan, credits } = PRODUCTS[productId];
  return {
    id,
    product_id: productId,
    kind,
    plan,
    credits: credits * quantity,
    period_end: periodEnd,
    refunded: isRefunded,
  };
}

/**
 * Turns what a store's `lookUp(transactionId)` found into rows for `record_purchase`, or refuses it.
 *
 * A purchase is one pack or one whole subscription, and null if the store knows none:
 *   reference   the id to look it up by, the same at every renewal
 *   buyerId     the account that the app named when buying; absent if it was bought outside the app
 *   payments    [{ id, productId, quantity?, periodEnd?, isRefunded? }], one for a pack or for each cycle
 *   isPending, isSandbox
 *   finish()    tells the store that it was delivered
 */
export function verifiedPayments(purchase, { acceptsSandbox }) {
  if (!purchase) {
    throw new Refusal(422, 'purchase_refused', 'The store did not confirm this purchase.');
  }
  if (purchase.isSandbox && !acceptsSandbox) {
    throw new Refusal(422, 'sandbox_purchase', 'This was a test purchase, which Plinth does not accept.');
  }
  if (purchase.isPending) {
    throw new Refusal(409, 'purchase_pending', 'The store is still waiting for the payment.');
  }
  return purchase.payments.map(withCredits);
}
