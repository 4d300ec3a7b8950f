import assert from 'node:assert/strict';
import { verifiedPayments } from '../../../functions/_shared/billing/verifiedPayments.js';
import { loopbackTest } from './loopback.js';
import { newKeys, withAppStore } from './mockAppStore.js';

const WEEK_MS = 7 * 86_400_000;
const BUYER = crypto.randomUUID();
const PACK = { transactionId: '500', productId: 'plinth_pack_25', appAccountToken: BUYER };

const week = (index, changes) => ({
  transactionId: String(1000 + index),
  originalTransactionId: '1000',
  productId: 'plinth_weekly',
  appAccountToken: BUYER,
  purchaseDate: index * WEEK_MS,
  expiresDate: (index + 1) * WEEK_MS,
  ...changes,
});

const lookUp = (id, transactions, options) =>
  withAppStore({ transactions, ...options }, (store) => store.lookUp(id));
const paymentsOf = (purchase) => verifiedPayments(purchase, { acceptsSandbox: false });

loopbackTest('Apple: a pack gives its buyer and credits, and is finished only when told', () =>
  withAppStore({ transactions: [{ ...PACK, quantity: 2 }] }, async (store, finishedIds) => {
    const purchase = await store.lookUp('500');
    const [{ credits, kind, refunded }] = paymentsOf(purchase);
    assert.deepEqual(
      [purchase.buyerId, credits, kind, refunded, finishedIds],
      [BUYER, 50, 'pack', false, []],
    );
    await purchase.finish();
    assert.deepEqual(finishedIds, ['500']);
  }),
);

loopbackTest('Apple: any transaction of a plan gives all its cycles, across pages', async () => {
  const weeks = Array.from({ length: 45 }, (_, index) => week(index));
  for (const id of ['1000', '1031']) {
    const purchase = await lookUp(id, [PACK, ...weeks]);
    assert.equal(purchase.reference, '1000');
    assert.deepEqual(
      paymentsOf(purchase).map((payment) => [payment.id, payment.credits, Date.parse(payment.period_end)]),
      weeks.map(({ transactionId, expiresDate }) => [transactionId, 20, expiresDate]),
    );
  }
});

loopbackTest('Apple: each cycle has its own plan, refund and buyer', async () => {
  const history = [
    week(0),
    week(1, { revocationDate: 2 * WEEK_MS }),
    week(2, { productId: 'plinth_monthly' }),
    week(9, { appAccountToken: crypto.randomUUID() }),
  ];
  const cycles = paymentsOf(await lookUp('1002', history)).map(({ credits, refunded }) =>
    refunded ? 0 : credits,
  );
  assert.deepEqual(cycles, [20, 0, 70]);

  const resubscribed = await lookUp('1009', history);
  assert.deepEqual([resubscribed.reference, resubscribed.payments.length], ['1009', 1]);
});

loopbackTest('Apple: an unknown id, a malformed one and another app’s are no purchase', async () => {
  assert.equal(await lookUp('501', [PACK]), null);
  assert.equal(await lookUp(crypto.randomUUID(), [PACK]), null);
  assert.equal(await lookUp('500', [{ ...PACK, bundleId: 'com.example.other' }]), null);
});

loopbackTest(
  'Apple: a sandbox purchase is found, before the first release too, and counts only if allowed',
  async () => {
    for (const outages of [{}, { Production: 401 }]) {
      const purchase = await lookUp('500', [{ ...PACK, environment: 'Sandbox' }], { outages });
      assert.throws(() => paymentsOf(purchase), { code: 'sandbox_purchase' });
      assert.equal(verifiedPayments(purchase, { acceptsSandbox: true })[0].credits, 25);
    }
  },
);

loopbackTest('Apple: an outage or a wrong key is an error to retry, never a refusal', async () => {
  for (const status of [401, 429, 500]) {
    await assert.rejects(lookUp('500', [PACK], { outages: { Production: status } }), { status });
  }
  await assert.rejects(lookUp('500', [PACK], { keys: await newKeys() }), { status: 401 });
});
