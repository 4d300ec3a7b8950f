// Links, switches and deletes on the real backend. After every write and every reply along the way, a copy of
// the device is launched as if the app had been killed there.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import '../../../dev/jest/realNetwork';

// Each launch loads the app afresh. These hold none of its state, and are slow to load.
for (const name of ['react-native', '@supabase/supabase-js', 'expo-file-system', 'expo-image']) {
  const library = require(name);
  jest.doMock(name, () => library);
}

async function launch({ secrets, saved } = { secrets: [], saved: {} }) {
  jest.resetModules();
  const keychain = require('expo-secure-store');
  const storage = require('@react-native-async-storage/async-storage');
  for (const [key, value] of secrets) keychain.entries.set(key, value);
  await storage.multiSet(Object.entries(saved));

  const stores = ['account', 'connection', 'deletion', 'draft', 'history', 'linking', 'savedStore', 'sync'];
  const app = Object.assign({ keychain, storage }, ...stores.map((name) => require(`../${name}`)));
  await app.restoreSavedStores();
  await syncOnce(app);
  return app;
}

async function syncOnce({ startSync, useHistory }) {
  const stop = startSync();
  await new Promise((resolve) => useHistory.subscribe(({ status }) => status !== 'loading' && resolve()));
  stop();
}

const accountIdOf = (app) => app.useAccount.getState().account?.id;

/** Runs `flow`, and returns the distinct things that `describe(app)` says of the relaunched copies, in order. */
async function outcomesOfKilling({ keychain, storage }, flow, describe) {
  const devices = new Set();
  const outcomes = [];
  const realFetch = globalThis.fetch;

  async function copyDevice() {
    const secrets = [...keychain.entries];
    const saved = Object.fromEntries(await storage.multiGet(await storage.getAllKeys()));
    devices.add(JSON.stringify({ secrets, saved }));
    devices.add(
      JSON.stringify({ secrets: secrets.filter(([key]) => !key.startsWith('plinth.session')), saved }),
    );
  }

  async function relaunchCopies() {
    globalThis.fetch = realFetch;
    for (const device of devices) outcomes.push(describe(await launch(JSON.parse(device))));
    devices.clear();
  }

  // The copies are launched before the next request, while the server is as they left it.
  async function pausingFetch(url, options) {
    await relaunchCopies();
    const response = await realFetch(url, { ...options, signal: undefined });
    await copyDevice();
    globalThis.fetch = pausingFetch;
    return response;
  }

  let lastWrite = Promise.resolve();
  for (const write of [keychain.setItemAsync, storage.setItem]) {
    const plainWrite = write.getMockImplementation();
    write.mockImplementation(
      (...args) => (lastWrite = lastWrite.then(() => plainWrite(...args)).then(copyDevice)),
    );
  }
  globalThis.fetch = pausingFetch;
  await flow();
  await relaunchCopies();
  return [...new Set(outcomes)];
}

// The mailbox helper is an ES module, which Jest cannot load.
const READ_CODE = `const { codesSentTo } = await import('./supabase/tests/support/mailbox.js');
  console.log((await codesSentTo(...process.argv.slice(1))).at(-1));`;

async function askForCode(app, address) {
  const { email } = await require('../../services/credentials').loadCredentials();
  app.typeEmail(address);
  await app.sendCode('link');
  return execFileSync('node', ['--input-type=module', '-e', READ_CODE, address, email], { encoding: 'utf8' });
}

async function launchWithDraft() {
  const app = await launch();
  await app.useDraft.setState({ goal: 'catalog' });
  return app;
}

function stateOf(app, names) {
  const account = names[accountIdOf(app)] ?? 'new';
  return [
    app.useConnection.getState().session === 'ready' ? `${account} account` : 'signed out',
    app.useDraft.getState().goal && 'old draft',
    app.useDeletion.getState().isBegun && 'deletion offered',
  ]
    .filter(Boolean)
    .join(', ');
}

test('linking keeps the account, and recovering ends wholly in one account or the other', async () => {
  const address = `${randomUUID()}@example.com`;
  const first = await launch();
  const names = { [accountIdOf(first)]: 'first' };
  const describe = (app) => stateOf(app, names);

  const linkCode = await askForCode(first, address);
  expect(await outcomesOfKilling(first, () => first.confirmLink(linkCode), describe)).toEqual([
    'first account',
  ]);

  const second = await launchWithDraft();
  names[accountIdOf(second)] = 'second';
  const signInCode = await askForCode(second, address);
  const recover = async () => second.joinAccount(await second.confirmSignIn(signInCode));
  expect(await outcomesOfKilling(second, recover, describe)).toEqual([
    'second account, old draft',
    'first account',
  ]);
});

test('a deletion is offered again until the account and the device are both cleared', async () => {
  const app = await launchWithDraft();
  const names = { [accountIdOf(app)]: 'old' };
  expect(await outcomesOfKilling(app, app.deleteAccount, (copy) => stateOf(copy, names))).toEqual([
    'old account, old draft',
    'old account, old draft, deletion offered',
    'signed out, old draft, deletion offered',
    'new account',
  ]);
});
