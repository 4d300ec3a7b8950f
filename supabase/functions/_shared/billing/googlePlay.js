// The Google Play Developer API. A transaction id here is a purchase token.
import { importPKCS8, SignJWT } from 'npm:jose@6.3.3';
import { askStore, nullIfUnknown } from './askStore.js';

async function signIn(serviceAccount) {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(serviceAccount.private_key, 'RS256'));
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  return (await askStore(serviceAccount.token_uri, { method: 'POST', body })).access_token;
}

// Google names only the latest order. Renewals add "..0", "..1" and so on to the id of the first.
function ordersBefore(orderId) {
  const [first, renewal] = orderId.split('..');
  if (renewal === undefined) return [];
  return [first, ...Array.from({ length: Number(renewal) }, (_, index) => `${first}..${index}`)];
}

async function findSubscription(ask, token) {
  const found = await ask(`subscriptionsv2/tokens/${token}`).catch(nullIfUnknown);
  if (found?.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return { isPending: true };
  // A plan that takes over at the next renewal is listed before it has an order.
  const items = found?.lineItems.filter((item) => item.latestSuccessfulOrderId);
  if (!items?.length) return null;

  const isFinished = found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
  // Google refunds and ends a subscription that is not acknowledged within three days.
  const isRefunded = !isFinished && found.subscriptionState === 'SUBSCRIPTION_STATE_EXPIRED';
  return {
    buyerId: found.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    payments: items.flatMap(({ productId, latestSuccessfulOrderId, expiryTime }) => [
      ...ordersBefore(latestSuccessfulOrderId).map((id) => ({ id, productId, isRefunded })),
      { id: latestSuccessfulOrderId, productId, periodEnd: expiryTime, isRefunded },
    ]),
    isSandbox: Boolean(found.testPurchase),
    finishPath: !isFinished && `subscriptions/${items[0].productId}/tokens/${token}:acknowledge`,
  };
}

async function findPack(ask, token) {
  const found = await ask(`productsv2/tokens/${token}`).catch(nullIfUnknown);
  if (!found) return null;

  const { purchaseState } = found.purchaseStateContext;
  const [{ productId, productOfferDetails }] = found.productLineItem;
  const { quantity, refundableQuantity, consumptionState } = productOfferDetails;
  const isRefunded = purchaseState !== 'PURCHASED' || refundableQuantity === 0;
  return {
    buyerId: found.obfuscatedExternalAccountId,
    // A pack from a promo code has no order id.
    payments: [{ id: token, productId, quantity, isRefunded }],
    isPending: purchaseState === 'PENDING',
    isSandbox: Boolean(found.testPurchaseContext),
    finishPath:
      consumptionState !== 'CONSUMPTION_STATE_CONSUMED' && `products/${productId}/tokens/${token}:consume`,
  };
}

export const googlePlay = ({ apiUrl, packageName, serviceAccount }) => ({
  async lookUp(purchaseToken) {
    const token = await signIn(serviceAccount);
    const purchases = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
    const ask = (path, options) => askStore(`${purchases}/${path}`, { token, ...options });

    const found = (await findSubscription(ask, purchaseToken)) ?? (await findPack(ask, purchaseToken));
    if (!found) return null;
    const { finishPath, ...purchase } = found;
    return {
      ...purchase,
      reference: purchaseToken,
      finish: async () => finishPath && ask(finishPath, { method: 'POST' }),
    };
  },
});
