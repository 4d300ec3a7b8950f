import assert from 'node:assert/strict';
import { storeNamed } from '../../../functions/_shared/billing/stores.js';
import { loopbackTest } from './loopback.js';

const SECRETS = {
  apple: ['APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  google: ['GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT'],
};

const assertRefused = (name) =>
  assert.throws(() => storeNamed(name), { status: 422, code: 'store_unavailable' });

loopbackTest('a production backend refuses the fake store', () => assertRefused('fake'));

for (const [name, secrets] of Object.entries(SECRETS)) {
  loopbackTest(`${name} is refused while any of its secrets is missing`, () => {
    for (const missing of secrets) {
      for (const secret of secrets) Deno.env.set(secret, '{}');
      assert.equal(typeof storeNamed(name).lookUp, 'function');
      Deno.env.delete(missing);
      assertRefused(name);
    }
    for (const secret of secrets) Deno.env.delete(secret);
  });
}
