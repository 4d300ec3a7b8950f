import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { readSettings, saveLocalSettings } from '../lib/devSettings.js';
import { folderWith } from './folderWith.js';

const LOCAL = { url: 'http://127.0.0.1:54321', anonKey: 'local-key' };
const OWN = { supabaseUrl: 'https://own.example', supabaseAnonKey: 'own-key', wantsLocalBackend: false };
const OWN_LINES = ['EXPO_PUBLIC_SUPABASE_URL=https://own.example', 'EXPO_PUBLIC_SUPABASE_ANON_KEY=own-key'];

test('with no settings the local backend is started, and again on the next run', (t) => {
  const root = folderWith(t, { '.env.local': 'OTHER=kept' });
  assert.equal(readSettings(root, {}).wantsLocalBackend, true);
  saveLocalSettings(root, LOCAL);
  assert.deepEqual(readSettings(root, {}), {
    supabaseUrl: LOCAL.url,
    supabaseAnonKey: LOCAL.anonKey,
    wantsLocalBackend: true,
  });
  assert.match(readFileSync(join(root, '.env.local'), 'utf8'), /^OTHER=kept\n/);
});

test('the environment wins over the saved local backend', (t) => {
  const root = folderWith(t, {});
  saveLocalSettings(root, LOCAL);
  assert.deepEqual(readSettings(root, Object.fromEntries(OWN_LINES.map((line) => line.split('=')))), OWN);
});

test('a settings file is read as Unix or Windows saves it', (t) => {
  for (const text of [OWN_LINES.join('\n'), `\uFEFF${OWN_LINES.join('\r\n')}\r\n`]) {
    assert.deepEqual(readSettings(folderWith(t, { '.env.local': text }), {}), OWN);
  }
});

test('half the settings never fall back to the local backend', (t) => {
  for (const line of OWN_LINES) {
    assert.equal(readSettings(folderWith(t, { '.env': line }), {}).wantsLocalBackend, false);
  }
});
