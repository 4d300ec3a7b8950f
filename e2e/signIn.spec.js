// Whatever goes wrong with signing in, the device keeps its one account.
import { sql } from '../supabase/tests/support/index.js';
import { inspect } from './support/inspect.js';
import { answer, breakCall, CALLS, hang, loseReply } from './support/network.js';
import { Phone } from './support/phone.js';
import { expect, test } from './support/test.js';

const savedCredentials = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('plinth.credentials.v1')));

const changeSession = (page, changes) =>
  page.evaluate((patch) => {
    const session = JSON.parse(localStorage.getItem('plinth.session'));
    localStorage.setItem('plinth.session', JSON.stringify({ ...session, ...patch }));
  }, changes);

const loseSession = (page) => page.evaluate(() => localStorage.removeItem('plinth.session'));

test('a sign-up whose reply is lost still makes one account', async ({ page }) => {
  const signUps = await breakCall(page, CALLS.auth, loseReply);
  const phone = new Phone(page);
  await phone.open();
  await expect(phone.text('Can’t reach Plinth')).toBeVisible();
  await inspect(page, 'studio-unreachable');
  const { email } = await savedCredentials(page);
  const [{ id }] = await sql`select id from auth.users where email = ${email}`;

  signUps.mend();
  await phone.relaunch();
  expect(await phone.userId()).toBe(id);
  expect(await phone.ledger()).toEqual([3]);
});

test('a slow sign-in opens Studio from the cache, with Generate disabled', async ({ phone, page }) => {
  await phone.generate(['white_studio']);
  await phone.expectState('white_studio', 'Done');
  await phone.back();

  await loseSession(page);
  await breakCall(page, CALLS.auth, hang);
  await phone.relaunch();
  await expect(page.getByRole('button', { name: '1 done' })).toBeVisible();
  await phone.chooseBackgrounds(['wood']);
  await expect(phone.button('Generate')).toBeDisabled();
  await expect(phone.text('Signing in…')).toBeVisible();
});

test('a refused sign-in is retried until it works', async ({ phone, page }) => {
  const id = await phone.userId();
  const signIns = await breakCall(page, CALLS.auth, answer(429, { error_code: 'over_request_rate_limit' }));
  await loseSession(page);
  await phone.relaunch();
  await phone.chooseBackgrounds(['wood']);
  await expect.poll(() => signIns.times.length).toBeGreaterThanOrEqual(2);
  await expect(phone.button('Generate')).toBeDisabled();

  signIns.mend();
  await expect(phone.button('Generate')).toBeEnabled({ timeout: 45_000 });
  expect(await phone.userId()).toBe(id);
});

const SPOILED_SESSIONS = {
  'an expired token': { expires_at: 1 },
  'an expired token and a revoked refresh token': { expires_at: 1, refresh_token: 'revoked' },
  'a token that the server turns down': { access_token: 'no.longer.valid' },
};

for (const [name, changes] of Object.entries(SPOILED_SESSIONS)) {
  test(`${name} never replaces the account`, async ({ phone, page }) => {
    const id = await phone.userId();
    await changeSession(page, changes);
    await phone.relaunch();
    await phone.generate(['wood']);
    await phone.expectState('wood', 'Done');
    expect(await phone.userId()).toBe(id);
    expect(await phone.ledger()).toEqual([3, -1]);
  });
}
