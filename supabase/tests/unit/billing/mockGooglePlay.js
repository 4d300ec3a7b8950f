// The part of the Google Play Developer API that Plinth calls, as Google documents it.
import { exportPKCS8, generateKeyPair, jwtVerify } from 'npm:jose@6.3.3';
import { googlePlay } from '../../../functions/_shared/billing/googlePlay.js';
import { withServer } from './loopback.js';

const PACKAGE_NAME = 'com.example.plinth';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/`;
const CLIENT_EMAIL = 'verifier@example.com';
const ACCESS_TOKEN = crypto.randomUUID();

const keys = await generateKeyPair('RS256', { extractable: true });

const failure = (code) => Response.json({ error: { code } }, { status: code });

async function issueToken(request) {
  const form = await request.formData();
  const expected = { issuer: CLIENT_EMAIL, audience: request.url, requiredClaims: ['iat', 'exp'] };
  const { payload } = await jwtVerify(form.get('assertion'), keys.publicKey, expected).catch(() => ({}));
  const isGranted =
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    payload?.scope === 'https://www.googleapis.com/auth/androidpublisher';
  return isGranted
    ? Response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 })
    : Response.json({ error: 'invalid_grant' }, { status: 400 });
}

/** Calls `run(store, postedPaths)`. `resources` maps a path under purchases/ to its JSON or to an error status. */
export function withGooglePlay({ resources, clientEmail = CLIENT_EMAIL }, run) {
  const postedPaths = [];

  function handle(request) {
    const { pathname } = new URL(request.url);
    if (pathname === '/token') return issueToken(request);
    if (request.headers.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) return failure(401);

    const path = pathname.replace(PURCHASES, '');
    if (request.method === 'POST') {
      postedPaths.push(path);
      return new Response(null, { status: 204 });
    }
    const resource = resources[path] ?? 400;
    return typeof resource === 'number' ? failure(resource) : Response.json(resource);
  }

  return withServer(handle, async (origin) => {
    const serviceAccount = {
      client_email: clientEmail,
      private_key: await exportPKCS8(keys.privateKey),
      token_uri: `${origin}/token`,
    };
    return run(googlePlay({ apiUrl: origin, packageName: PACKAGE_NAME, serviceAccount }), postedPaths);
  });
}
