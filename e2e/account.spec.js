import { giveCredits, sql, storedFiles } from '../supabase/tests/support/index.js';
import { expectBalance, openAccount, openFromAccount } from './support/account.js';
import { deviceFiles } from './support/deviceFiles.js';
import { inspect } from './support/inspect.js';
import { breakCall, drop, hang, loseReply } from './support/network.js';
import { buy } from './support/store.js';
import { expect, test } from './support/test.js';

const LEDGER = /\/rest\/v1\/credit_ledger/;
const DELETE = /\/functions\/v1\/delete-account/;

const exists = async (userId) => (await sql`select from auth.users where id = ${userId}`).length === 1;

test('the ledger lists every entry, page by page, and says when it cannot load', async ({ phone, page }) => {
  const userId = await phone.userId();
  for (let credits = 101; credits <= 170; credits++) await giveCredits(userId, credits);

  const slow = await breakCall(page, LEDGER, hang);
  await openFromAccount(phone, 'Credit ledger');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await inspect(page, 'ledger-loading');
  slow.mend();

  const broken = await breakCall(page, LEDGER, drop);
  await openFromAccount(phone, 'Credit ledger');
  await expect(phone.heading('The ledger didn’t load')).toBeVisible();
  await inspect(page, 'ledger-failed');
  broken.mend();
  await phone.button('Try again').click();
  await phone.text('+170').hover();
  await inspect(page, 'ledger');

  const seen = new Set();
  await expect(async () => {
    for (const amount of await page.getByText(/^\+\d+$/).allTextContents()) seen.add(amount);
    await page.mouse.wheel(0, 400);
    expect(seen.size).toBe(71);
  }).toPass({ intervals: [100] });
});

test('the legal pages open offline', async ({ phone, page }) => {
  await expectBalance(phone, 3);
  await inspect(page, 'account');
  await phone.goOffline();
  await expect(phone.text('Offline')).toBeVisible();
  await inspect(page, 'account-offline');

  for (const [name, heading] of [
    ['Terms of use', 'Plans and packs'],
    ['Rights policy', 'Photos you may use'],
    ['Privacy', 'Your photos'],
  ]) {
    await openFromAccount(phone, name);
    await expect(phone.heading(heading)).toBeVisible();
  }
  await inspect(page, 'legal');
});

test('deleting removes the account everywhere, and Restore then grants nothing twice', async ({
  phone,
  page,
}) => {
  const userId = await phone.userId();
  await phone.generate(['wood']);
  await phone.expectState('wood', 'Done');
  await openFromAccount(phone, 'Get credits');
  await buy(phone, 'plinth_monthly');

  await openFromAccount(phone, 'Delete account');
  await expect(page.getByText('This doesn’t cancel a subscription.')).toBeVisible();
  await inspect(page, 'account-delete');
  await phone.button('Delete everything').click();
  await expect(phone.text('Account deleted')).toBeVisible();
  await expectBalance(phone, 3);
  expect(await exists(userId)).toBe(false);
  expect(await storedFiles(userId)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
  expect(await deviceFiles(page)).toEqual([]);

  await openFromAccount(phone, 'Get credits');
  await expect(phone.text('Free account')).toBeVisible();
  await phone.button('Restore').click();
  await expect(phone.text('Monthly plan')).toBeVisible();
  expect(await phone.ledger()).toEqual([3]);
});

test('a deletion cut off before or after the server acted can be finished', async ({ phone, page }) => {
  const userId = await phone.userId();
  await openFromAccount(phone, 'Delete account');

  for (const [fault, isStillThere] of [
    [drop, true],
    [loseReply, false],
  ]) {
    const broken = await breakCall(page, DELETE, fault);
    await phone.button('Delete everything').click();
    await expect(page.getByRole('alert')).toContainText('can’t be reached');
    broken.mend();
    await phone.relaunch();
    await openAccount(phone);
    await expect(page.getByText(isStillThere ? 'may already be gone' : 'The account is gone')).toBeVisible();
    if (isStillThere) await inspect(page, 'account-interrupted');
    expect([await phone.userId(), await exists(userId)]).toEqual([userId, isStillThere]);
    await phone.button('Finish deleting').click();
  }

  await phone.button('Delete everything').click();
  await expect(phone.text('Account deleted')).toBeVisible();
  await expectBalance(phone, 3);
  await expect(phone.text('Deleting was interrupted')).toBeHidden();
  expect(await phone.userId()).not.toBe(userId);
});
