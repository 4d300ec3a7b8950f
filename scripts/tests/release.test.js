import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backendProblems } from '../release/backend.js';
import { contentProblems, sourceProblems } from '../release/contentRules.js';
import { unusedPermissions } from '../release/permissions.js';
import { folderWith } from './folderWith.js';

const jwtFor = (role) =>
  [{ alg: 'HS256' }, { role }, 'signature']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');

test('secret keys are found in each of their forms, and public keys pass', () => {
  const pem = `-----BEGIN PRIVATE KEY-----\\n${'A'.repeat(64)}`;
  for (const secret of ['sb_secret_0123456789', jwtFor('service_role'), pem]) {
    assert.deepEqual(contentProblems('app.js', `key="${secret}"`), ['app.js holds a secret key.']);
  }
  assert.deepEqual(contentProblems('app.js', `"sb_publishable_0123456789" "${jwtFor('anon')}"`), []);
});

test('auth.admin is found however it is spelled', () => {
  for (const call of ['c.auth.admin.deleteUser(i)', 'c.auth?.admin', "c.auth['admin']", 'c.auth\n  .admin']) {
    assert.equal(contentProblems('app.js', call).length, 1, call);
  }
});

test('a bundle built from dev/ fails, and a library’s own dev folder passes', () => {
  const sources = ['/dev/app/billing.js', '/node_modules/expo/dev/tools.js', '/src/services/billing.js'];
  assert.deepEqual(sourceProblems('web.js', sources), ['web.js includes /dev/app/billing.js.']);
});

test('a function fails if it imports a fake or has one laid over it', (t) => {
  const root = folderWith(t, {
    'dev/server/fake.js': 'export const fake = true;',
    'supabase/functions/a/handler.js': "import '../../../dev/server/fake.js';",
    'supabase/functions/b/handler.js': 'export const fake = true;',
    'supabase/functions/c/handler.js': "import '../_shared/http.js';",
    'supabase/migrations/1.sql': 'create table dev_generator_plans ();',
  });
  assert.deepEqual(backendProblems(root).sort(), [
    'supabase/functions/a/handler.js includes dev/server/fake.js.',
    'supabase/functions/b/handler.js includes dev/server/fake.js.',
    'supabase/migrations/1.sql holds a reference to a dev table or function.',
  ]);
});

test('an unused permission is found unless the app blocks it', () => {
  const declared = [
    { $: { 'android:name': 'android.permission.CAMERA' } },
    { $: { 'android:name': 'android.permission.VIBRATE', 'tools:node': 'remove' } },
  ];
  const modResults = {
    ios: { infoPlist: { NSCameraUsageDescription: '…', NSFaceIDUsageDescription: '…' } },
    android: { manifest: { manifest: { 'uses-permission': declared } } },
  };
  assert.deepEqual(
    unusedPermissions({ _internal: { modResults } }, [
      'android.permission.VIBRATE',
      'android.permission.RECORD_AUDIO',
    ]),
    ['NSFaceIDUsageDescription', 'android.permission.RECORD_AUDIO'],
  );
});
