import assert from 'node:assert/strict';
import { verifiedPayments } from '../../../functions/_shared/billing/verifiedPayments.js';
import { loopbackTest } from './loopback.js';
import { withGooglePlay } from './mockGooglePlay.js';

const TOKEN = 'abcdefgh.AO-J1Ox_token';
const ORDER = 'GPA.3301-0000-1111-22222';
const BUYER = crypto.randomUUID();
const EXPIRY = '2030-01-08T10:00:00.123Z';

const pack = ({ purchaseState = 'PURCHASED', offer, ...changes } = {}) => ({
  [`productsv2/tokens/${TOKEN}`]: {
    purchaseStateContext: { purchaseState },
    obfuscatedExternalAccountId: BUYER,
    productLineItem: [
      {
        productId: 'plinth_pack_70',
        productOfferDetails: {
          quantity: 1,
          refundableQuantity: 1,
          consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED',
          ...offer,
        },
      },
    ],
    ...changes,
  },
});

const plan = ({
  state = 'ACTIVE',
  acknowledgement = 'ACKNOWLEDGED',
  renewal = '',
  next = [],
  ...changes
} = {}) => ({
  [`subscriptionsv2/tokens/${TOKEN}`]: {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: BUYER },
    lineItems: [
      ...next,
      { productId: 'plinth_weekly', expiryTime: EXPIRY, latestSuccessfulOrderId: ORDER + renewal },
    ],
    ...changes,
  },
});

/** Looks the token up, verifies it and finishes it. */
const deliver = (resources, options) =>
  withGooglePlay({ resources, ...options }, async (store, posted) => {
    const purchase = await store.lookUp(TOKEN);
    const payments = verifiedPayments(purchase, { acceptsSandbox: false });
    assert.deepEqual(posted, []);
    await purchase.finish();
    const paid = payments.filter(({ refunded }) => !refunded);
    return {
      buyerId: purchase.buyerId,
      paid: paid.map((each) => [each.id, each.credits, each.period_end]),
      posted,
    };
  });

loopbackTest('Google: a pack is keyed on its token, and consumed once', async () => {
  assert.deepEqual(await deliver(pack()), {
    buyerId: BUYER,
    paid: [[TOKEN, 70, undefined]],
    posted: [`products/plinth_pack_70/tokens/${TOKEN}:consume`],
  });
  const consumed = pack({ offer: { consumptionState: 'CONSUMPTION_STATE_CONSUMED' } });
  assert.deepEqual((await deliver(consumed)).posted, []);
});

loopbackTest('Google: a new plan is acknowledged', async () => {
  assert.deepEqual(await deliver(plan({ acknowledgement: 'PENDING' })), {
    buyerId: BUYER,
    paid: [[ORDER, 20, EXPIRY]],
    posted: [`subscriptions/plinth_weekly/tokens/${TOKEN}:acknowledge`],
  });
});

loopbackTest(
  'Google: the latest order gives every cycle before it, and none of a plan yet to start',
  async () => {
    const { paid, posted } = await deliver(plan({ renewal: '..2', next: [{ productId: 'plinth_monthly' }] }));
    assert.deepEqual(paid, [
      [ORDER, 20, undefined],
      [`${ORDER}..0`, 20, undefined],
      [`${ORDER}..1`, 20, undefined],
      [`${ORDER}..2`, 20, EXPIRY],
    ]);
    assert.deepEqual(posted, []);
    assert.equal((await deliver(plan({ state: 'EXPIRED', renewal: '..0' }))).paid.length, 2);
  },
);

loopbackTest('Google: what was canceled or refunded pays nothing', async () => {
  for (const resources of [
    pack({ purchaseState: 'CANCELLED' }),
    pack({ offer: { refundableQuantity: 0 } }),
    plan({ state: 'EXPIRED', acknowledgement: 'PENDING' }),
  ]) {
    assert.deepEqual((await deliver(resources)).paid, []);
  }
});

loopbackTest(
  'Google: pending, test, unknown and forgotten purchases are refused by their cause',
  async () => {
    const unpaid = [{ productId: 'plinth_weekly' }];
    for (const [resources, code] of [
      [pack({ purchaseState: 'PENDING' }), 'purchase_pending'],
      [plan({ state: 'PENDING', lineItems: unpaid }), 'purchase_pending'],
      [plan({ state: 'PENDING_PURCHASE_CANCELED', lineItems: unpaid }), 'purchase_refused'],
      [pack({ testPurchaseContext: { fopType: 'TEST' } }), 'sandbox_purchase'],
      [plan({ testPurchase: {} }), 'sandbox_purchase'],
      [{ [`subscriptionsv2/tokens/${TOKEN}`]: 410 }, 'purchase_refused'],
      [{}, 'purchase_refused'],
    ]) {
      await assert.rejects(deliver(resources), { code });
    }
  },
);

loopbackTest('Google: an outage or a wrong key is an error to retry, never a refusal', async () => {
  for (const status of [403, 503]) {
    await assert.rejects(deliver({ [`subscriptionsv2/tokens/${TOKEN}`]: status }), { name: 'Error', status });
  }
  await assert.rejects(deliver(pack(), { clientEmail: 'other@example.com' }), /invalid_grant/);
});
