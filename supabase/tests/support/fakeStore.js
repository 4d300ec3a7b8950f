// The store's side of a purchase. Nothing reaches an account until verify-purchase is called.
import { PRODUCTS } from '../../functions/_shared/catalog.js';
import { sql } from './backend.js';

/** Pays at the fake store, and returns the body for verify-purchase. `outcome` may be 'refused' or 'slow'. */
export async function payAtStore(buyerId, productId, outcome = 'verified') {
  const period = PRODUCTS[productId].period ?? null;
  const [{ id }] = await sql`select dev_store_buy(
    gen_random_uuid()::text, ${buyerId}, ${productId}, ${period}, ${outcome}
  ) as id`;
  return { store: 'fake', transactionId: id };
}

export const renewAtStore = ({ transactionId }) => sql`select dev_store_change(${transactionId}, 'renew')`;

export const lapseAtStore = ({ transactionId }) => sql`select dev_store_change(${transactionId}, 'lapse')`;

/** Sets columns of the order, such as `refunded`, `sandbox` or `paid_at`. */
export const editAtStore = ({ transactionId }, columns) =>
  sql`update dev_store_orders set ${sql(columns)} where id = ${transactionId}`;
