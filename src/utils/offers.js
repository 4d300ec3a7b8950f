// The catalog's products at the store's prices. `prices` is absent while they load.
import { PRODUCTS } from '../../supabase/functions/_shared/catalog.js';

// A store leaves out a product that it does not sell in the seller's country.
export const offersOnSale = (prices) => Object.keys(PRODUCTS).filter((id) => !prices || id in prices);

export const offersOfKind = (kind, prices) => offersOnSale(prices).filter((id) => PRODUCTS[id].kind === kind);

export function priceLine(productId, prices) {
  const { period } = PRODUCTS[productId];
  return period ? `${prices[productId]} a ${period}` : prices[productId];
}

export function purchaseLabel(productId, prices) {
  const { name, period } = PRODUCTS[productId];
  const action = period ? 'Subscribe' : `Buy ${name}`;
  return prices ? `${action} · ${priceLine(productId, prices)}` : action;
}

export function paymentTerms(productId, prices) {
  if (!prices) return 'Loading prices…';
  const { name, period } = PRODUCTS[productId];
  const price = priceLine(productId, prices);
  return period
    ? `${name} renews automatically at ${price}, charged to your store account, until you cancel it there at least 24 hours before a renewal.`
    : `One payment of ${price}. Nothing renews.`;
}
