// The part of the App Store Server API that Plinth calls, as Apple documents it.
import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'npm:jose@6.3.3';
import { appStore } from '../../../functions/_shared/billing/appStore.js';
import { withServer } from './loopback.js';

const PAGE_SIZE = 20;
const ROUTE = new URLPattern({
  pathname: '/:environment/inApps/:resource(v1/transactions|v2/history)/:id/:action(finish)?',
});
const APP = { bundleId: 'com.example.plinth', issuerId: crypto.randomUUID(), keyId: 'KEY1234567' };

export const newKeys = () => generateKeyPair('ES256', { extractable: true });
const [developerKeys, appleKeys] = await Promise.all([newKeys(), newKeys()]);

const sign = (transaction) =>
  new SignJWT(transaction).setProtectedHeader({ alg: 'ES256' }).sign(appleKeys.privateKey);
const failure = (status, errorCode) => Response.json({ errorCode }, { status });

const isAuthorized = (request) =>
  jwtVerify(request.headers.get('Authorization').replace('Bearer ', ''), developerKeys.publicKey, {
    typ: 'JWT',
    issuer: APP.issuerId,
    audience: 'appstoreconnect-v1',
    requiredClaims: ['iat', 'exp'],
  }).then(
    ({ payload, protectedHeader }) =>
      protectedHeader.kid === APP.keyId && payload.bid === APP.bundleId && payload.exp - payload.iat <= 3600,
    () => false,
  );

async function historyPage(transactions, query) {
  const wanted = transactions.filter(
    ({ expiresDate }) => expiresDate || query.get('productType') !== 'AUTO_RENEWABLE',
  );
  const start = Number(query.get('revision'));
  return Response.json({
    signedTransactions: await Promise.all(wanted.slice(start, start + PAGE_SIZE).map(sign)),
    hasMore: start + PAGE_SIZE < wanted.length,
    revision: String(start + PAGE_SIZE),
  });
}

/**
 * Calls `run(store, finishedIds)` with one customer's transactions at Apple.
 * `outages` gives an environment a fixed status, and `keys` are the ones that Plinth signs with.
 */
export function withAppStore({ transactions, outages = {}, keys = developerKeys }, run) {
  const all = transactions.map((each) => ({
    bundleId: APP.bundleId,
    environment: 'Production',
    quantity: 1,
    ...each,
  }));
  const finishedIds = [];

  async function handle(request) {
    const { environment, resource, id, action } = ROUTE.exec(request.url).pathname.groups;
    if (!(await isAuthorized(request))) return new Response(null, { status: 401 });
    if (outages[environment]) return new Response(null, { status: outages[environment] });
    if (request.method !== (action ? 'POST' : 'GET')) return new Response(null, { status: 405 });
    if (!/^\d+$/.test(id)) return failure(400, 4000006);

    const here = all.filter((transaction) => transaction.environment === environment);
    const found = here.find(({ transactionId }) => transactionId === id);
    if (!found) return failure(404, 4040010);
    if (resource === 'v2/history') return historyPage(here, new URL(request.url).searchParams);
    if (!action) return Response.json({ signedTransactionInfo: await sign(found) });
    finishedIds.push(id);
    return new Response();
  }

  return withServer(handle, async (origin) => {
    const privateKey = await exportPKCS8(keys.privateKey);
    const urls = { productionUrl: `${origin}/Production`, sandboxUrl: `${origin}/Sandbox` };
    return run(appStore({ ...APP, ...urls, privateKey }), finishedIds);
  });
}
