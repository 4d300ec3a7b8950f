// Apple's App Store Server API.
import { decodeJwt, importPKCS8, SignJWT } from 'npm:jose@6.3.3';
import { askStore, nullIfUnknown } from './askStore.js';

const signToken = async ({ bundleId, issuerId, keyId, privateKey }) =>
  new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));

// Transactions come from Apple over TLS and never from the app, so their signatures would prove nothing more.
function environmentAt(url, token) {
  const ask = (path, options) => askStore(`${url}/inApps/${path}`, { token, ...options });

  async function history(id, cursor) {
    const query = new URLSearchParams({ productType: 'AUTO_RENEWABLE', ...cursor });
    const { signedTransactions, hasMore, revision } = await ask(`v2/history/${id}?${query}`);
    return [...signedTransactions.map(decodeJwt), ...(hasMore ? await history(id, { revision }) : [])];
  }

  return async function find(id) {
    const { signedTransactionInfo } = await ask(`v1/transactions/${id}`);
    return {
      transaction: decodeJwt(signedTransactionInfo),
      history: () => history(id),
      finish: () => ask(`v1/transactions/${id}/finish`, { method: 'POST' }),
    };
  };
}

async function findAnywhere(settings, id) {
  const token = await signToken(settings);
  const findInSandbox = () => environmentAt(settings.sandboxUrl, token)(id).catch(nullIfUnknown);
  try {
    return await environmentAt(settings.productionUrl, token)(id);
  } catch (error) {
    // Production answers 401 until the app's first release, and App Review buys before that.
    const found = [401, 404].includes(error.status) && (await findInSandbox());
    return found || nullIfUnknown(error);
  }
}

// Subscribing again from another Plinth account continues Apple's series, but is that account's own purchase.
const cyclesOf = (transaction, history) =>
  [transaction, ...history.filter(({ transactionId }) => transactionId !== transaction.transactionId)]
    .filter(({ originalTransactionId }) => originalTransactionId === transaction.originalTransactionId)
    .filter(({ appAccountToken }) => appAccountToken === transaction.appAccountToken)
    .sort((a, b) => a.purchaseDate - b.purchaseDate);

const toPayment = ({ transactionId, productId, quantity, expiresDate, revocationDate }) => ({
  id: transactionId,
  productId,
  quantity,
  periodEnd: expiresDate && new Date(expiresDate).toISOString(),
  isRefunded: Boolean(revocationDate),
});

export const appStore = (settings) => ({
  async lookUp(transactionId) {
    const found = await findAnywhere(settings, transactionId);
    if (found?.transaction.bundleId !== settings.bundleId) return null;

    const { transaction, history, finish } = found;
    const paid = transaction.expiresDate ? cyclesOf(transaction, await history()) : [transaction];
    return {
      reference: paid[0].transactionId,
      buyerId: transaction.appAccountToken?.toLowerCase(),
      payments: paid.map(toPayment),
      isSandbox: transaction.environment !== 'Production',
      finish,
    };
  },
});
