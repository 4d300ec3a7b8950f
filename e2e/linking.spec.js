import { giveCredits, newSeller, sql } from '../supabase/tests/support/index.js';
import {
  askForCode,
  codeField,
  emailField,
  enterCode,
  expectBalance,
  linkEmail,
  newAddress,
  openAccount,
  openFromAccount,
  proveAddress,
  receiveCode,
  recoverAccount,
} from './support/account.js';
import { inspect } from './support/inspect.js';
import { answer, breakCall, CALLS } from './support/network.js';
import { expect, test } from './support/test.js';

/** An account with 10 credits, linked on another device. */
async function linkedSeller() {
  const { id } = await newSeller();
  const address = newAddress();
  await sql`update auth.users set email = ${address} where id = ${id}`;
  await giveCredits(id, 7);
  return { id, address };
}

async function relaunchWithoutSession(phone) {
  await phone.page.evaluate(() => localStorage.removeItem('plinth.session'));
  await phone.relaunch();
}

/** A credit given now can only show if the device signs in to that account again. */
async function expectWayBackTo(phone, userId, balance) {
  await giveCredits(userId, 1);
  await relaunchWithoutSession(phone);
  await expectBalance(phone, balance + 1);
}

async function expectFormAboveKeyboard({ page }, button) {
  const fullSize = page.viewportSize();
  // What the keyboard leaves of the smallest phone.
  await page.setViewportSize({ width: 320, height: 290 });
  for (const part of [page.getByRole('textbox'), page.getByRole('alert'), button]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize(fullSize);
}

test('linking names each mistake, outlasts a relaunch, and keeps the device working', async ({
  phone,
  page,
}) => {
  const [userId, address] = [await phone.userId(), newAddress()];
  await openFromAccount(phone, 'Link e-mail');
  await emailField(phone).fill('seller@example');
  await emailField(phone).press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter a full address');
  await expectFormAboveKeyboard(phone, phone.button('Send code'));
  await inspect(page, 'link-address');

  const first = await askForCode(phone, ` ${address.toUpperCase()} `);
  await enterCode(phone, '123');
  await expect(page.getByRole('alert')).toContainText('Enter the 6 digits');
  await enterCode(phone, first === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await expectFormAboveKeyboard(phone, phone.button('Confirm'));
  await inspect(page, 'link-code');

  await phone.relaunch();
  await openFromAccount(phone, 'Link e-mail');
  await expect(codeField(phone)).toBeFocused();
  const second = await receiveCode(phone, address, 'Send a new code');
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await enterCode(phone, `${second.slice(0, 3)} ${second.slice(3)}`);
  await expect(phone.heading('E-mail linked')).toBeVisible();
  await inspect(page, 'link-done');
  await phone.button('Done').click();
  await expect(phone.text(address)).toBeVisible();
  await inspect(page, 'account-linked');
  await expectWayBackTo(phone, userId, 3);
});

test('a taken address asks which account to keep, and merges nothing', async ({ phone, page }) => {
  const [ownId, other] = [await phone.userId(), await linkedSeller()];
  await phone.generate(['wood']);
  await phone.expectState('wood', 'Done');

  await proveAddress(phone, other.address);
  await expect(page.getByText('You leave this device’s 2 credits and History behind')).toBeVisible();
  await expect(page.getByRole('radio', { name: '10 credits' })).toBeVisible();
  await inspect(page, 'link-choice');
  await page.getByRole('radio', { name: 'This device’s account' }).click();
  await phone.button('Keep this account').click();
  await expect(phone.heading('Nothing changed')).toBeVisible();
  await expectWayBackTo(phone, ownId, 2);

  await recoverAccount(phone, other.address);
  await expectBalance(phone, 10);
  await phone.openTab('History');
  await expect(phone.text('No photos yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ownId);
  expect([...(await sql`select credit_balance from profiles where id = ${ownId}`)]).toEqual([
    { credit_balance: 3 },
  ]);
});

test('a linked device can move to another account, which a rate limit does not take from it', async ({
  phone,
  page,
}) => {
  const [address, other] = [newAddress(), await linkedSeller()];
  await linkEmail(phone, address);
  await openFromAccount(phone, 'Use another account');
  await enterCode(phone, await askForCode(phone, other.address));
  await expect(page.getByText(`${address} keeps its 3 credits`)).toBeVisible();
  await phone.button('Switch account').click();
  await phone.button('Done').click();
  await expectBalance(phone, 10);

  const limited = await breakCall(page, CALLS.auth, answer(429, { error_code: 'over_request_rate_limit' }));
  await relaunchWithoutSession(phone);
  await expect(phone.text('Can’t reach Plinth')).toBeVisible();
  limited.mend();
  await expectWayBackTo(phone, other.id, 10);
});

test('a signed-out device waits for a code, or for the word to start over', async ({ phone, page }) => {
  const other = await linkedSeller();
  await recoverAccount(phone, other.address);
  await sql`delete from auth.sessions where user_id = ${other.id}`;
  await relaunchWithoutSession(phone);
  await openAccount(phone);
  await expect(phone.button('Start a new account')).toBeVisible();
  await inspect(page, 'account-signed-out');

  await phone.button('Sign in by e-mail').click();
  await emailField(phone).fill(newAddress());
  await phone.button('Send code').click();
  await expect(page.getByRole('alert')).toContainText('No Plinth account is linked');
  await enterCode(phone, await askForCode(phone, other.address));
  await phone.button('Done').click();
  await expectBalance(phone, 10);

  await sql`select delete_account(${other.id})`;
  await phone.relaunch();
  await openFromAccount(phone, 'Start a new account');
  expect(await phone.userId()).toBe(other.id);
  await phone.button('Start over').click();
  await expectBalance(phone, 3);
});
