import { randomUUID } from 'node:crypto';
import { callFunction, dataOf, newClient, sql } from './backend.js';

/** A fresh device account, signed in through the public SDK. */
export async function newSeller() {
  const client = newClient();
  const credentials = { email: `${randomUUID()}@device.invalid`, password: randomUUID() };
  const { user, session } = await dataOf(client.auth.signUp(credentials));
  const rpc = (name, args) => dataOf(client.rpc(name, args));
  return {
    id: user.id,
    ...credentials,
    session,
    client,
    rpc,
    call: (name, body) => callFunction(client, name, body),
    account: () => rpc('account_summary'),
  };
}

/** Adds credits without a purchase, so the seller stays a free user. */
export const giveCredits = (userId, credits) =>
  sql`select private.post_credits(${userId}, ${credits}, 'starter', ${randomUUID()})`;

/** Makes a verified purchaser and adds no credits: a pack, or a weekly plan if `periodEnd` is given. */
export const givePurchase = (userId, { periodEnd } = {}) =>
  sql`insert into purchases ${sql({
    user_id: userId,
    store_txn_id: randomUUID(),
    credits_granted: 0,
    ...(periodEnd
      ? { product_id: 'plinth_weekly', kind: 'subscription', plan: 'weekly', period_end: periodEnd }
      : { product_id: 'plinth_pack_25', kind: 'pack' }),
  })}`;

/** Tells the fake generator what to do for this seller. dev/server/generator describes a plan. */
export const planGenerator = (userId, plan) =>
  sql`insert into dev_generator_plans values (${userId}, ${sql.json(plan)})
      on conflict (user_id) do update set plan = excluded.plan`;
