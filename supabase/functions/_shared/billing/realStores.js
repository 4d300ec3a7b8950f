import { Refusal } from '../refusal.js';
import { appStore } from './appStore.js';
import { googlePlay } from './googlePlay.js';

const STORES = [
  {
    name: 'apple',
    secrets: ['APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
    open: (bundleId, issuerId, keyId, privateKey) =>
      appStore({
        productionUrl: 'https://api.storekit.apple.com',
        sandboxUrl: 'https://api.storekit-sandbox.apple.com',
        bundleId,
        issuerId,
        keyId,
        privateKey,
      }),
  },
  {
    name: 'google',
    secrets: ['GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT'],
    open: (packageName, keyFile) =>
      googlePlay({
        apiUrl: 'https://androidpublisher.googleapis.com',
        packageName,
        serviceAccount: JSON.parse(keyFile),
      }),
  },
];

export function realStoreNamed(name) {
  const store = STORES.find((candidate) => candidate.name === name);
  const secrets = store?.secrets.map((secret) => Deno.env.get(secret));
  if (!secrets?.every(Boolean)) {
    throw new Refusal(422, 'store_unavailable', 'Plinth is not set up to verify purchases from this store.');
  }
  return store.open(...secrets);
}
