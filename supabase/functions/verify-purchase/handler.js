import { z } from 'npm:zod@4.7.3';
import { storeNamed } from '../_shared/billing/stores.js';
import { verifiedPayments } from '../_shared/billing/verifiedPayments.js';
import { serve } from '../_shared/http.js';
import { id } from '../_shared/ids.js';
import { Refusal } from '../_shared/refusal.js';
import { rpc } from '../_shared/supabase.js';

const request = z.object({
  store: z.string().max(32),
  // It becomes one segment of a store's URL.
  transactionId: z.string().regex(/^\w[\w.-]{0,1999}$/, 'This is not a store’s transaction id.'),
  restoreFrom: id.nullish(),
});

serve({ body: request }, async ({ userId, body }) => {
  const purchase = await storeNamed(body.store).lookUp(body.transactionId);
  if (!purchase) await rpc('record_unknown_purchase', { user_id: userId, reference: body.transactionId });
  const payments = verifiedPayments(purchase, {
    acceptsSandbox: Deno.env.get('ACCEPT_SANDBOX_PURCHASES') === 'true',
  });
  const reply = await rpc('record_purchase', {
    user_id: userId,
    store: body.store,
    reference: purchase.reference,
    buyer_id: purchase.buyerId ?? null,
    restore_from: body.restoreFrom ?? null,
    payments,
  });
  if (payments.every(({ refunded }) => refunded)) {
    throw new Refusal(422, 'purchase_refunded', 'The store canceled or refunded this purchase.');
  }
  // The credits are granted either way, and the app presents an unfinished purchase again.
  await purchase.finish().catch(console.error);
  return reply;
});
