import { editAtStore, lapseAtStore, renewAtStore } from '../supabase/tests/support/fakeStore.js';
import { sql } from '../supabase/tests/support/index.js';
import { expectBalance, openAccount, openFromAccount } from './support/account.js';
import { exportAs, hasWatermark } from './support/exports.js';
import { inspect } from './support/inspect.js';
import { breakCall, drop, hang, loseReply } from './support/network.js';
import { tickChecklist } from './support/review.js';
import { buy, openPaySheet, pay, purchaseButton, sheetButton } from './support/store.js';
import { expect, test } from './support/test.js';
import { setVisibility } from './support/visibility.js';

const VERIFY = /\/functions\/v1\/verify-purchase/;

const openStore = (phone) => openFromAccount(phone, 'Get credits');

async function paidOrderOf(phone) {
  const [{ id }] =
    await sql`select id from dev_store_orders where buyer_id = ${await phone.userId()} and paid_at is not null`;
  return { transactionId: id };
}

test('a canceled, refused or slow purchase leaves the balance alone until it is paid', async ({
  phone,
  page,
}) => {
  await openStore(phone);
  await expect(phone.button('Buy 25 credits · $5.99')).toBeEnabled();
  await inspect(page, 'store-packs');
  await phone.button('Restore').click();
  await expect(phone.text('Nothing to restore')).toBeVisible();

  await openPaySheet(phone, 'plinth_pack_70');
  await expect(phone.button('Pay $13.99')).toBeVisible();
  await inspect(page, 'store-sheet');
  await phone.button('Close').click();
  await expect(phone.text('Purchase canceled')).toBeVisible();

  await openPaySheet(phone, 'plinth_pack_70');
  await sheetButton(phone, 'Refused payment').click();
  await expect(phone.text('The store did not confirm this purchase.')).toBeVisible();
  await inspect(page, 'store-refused');

  await openPaySheet(phone, 'plinth_pack_140');
  await sheetButton(phone, 'Slow payment').click();
  await expect(phone.text('Waiting for the payment')).toBeVisible();
  await expect(phone.text('3 credits left')).toBeVisible();

  await editAtStore(await paidOrderOf(phone), { paid_at: new Date(0) });
  await expect(phone.text('140 credits added')).toBeVisible();
  await expect(phone.text('143 credits left')).toBeVisible();
  expect(await phone.ledger()).toEqual([3, 140]);
});

test('an interrupted purchase completes by itself, once', async ({ phone, page }) => {
  const killed = await breakCall(page, VERIFY, hang);
  await openStore(phone);
  await pay(phone, 'plinth_pack_25');
  await expect.poll(() => killed.times.length).toBe(1);
  await phone.kill();
  killed.mend();
  await phone.open();
  await expectBalance(phone, 28);

  await openStore(phone);
  for (const [fault, balance] of [
    [drop, 53],
    [loseReply, 78],
  ]) {
    const broken = await breakCall(page, VERIFY, fault);
    await pay(phone, 'plinth_pack_25');
    await expect.poll(() => broken.times.length).toBeGreaterThan(0);
    if (fault === drop) await expect(phone.text('Still confirming your purchase')).toBeVisible();
    broken.mend();
    await expect(phone.text(`${balance} credits left`)).toBeVisible();
    await expect(phone.text('Still confirming your purchase')).toBeHidden();
  }
  expect(await phone.ledger()).toEqual([3, 25, 25, 25]);
});

test('each renewal is granted, those missed while the app was closed too', async ({ phone, page }) => {
  await openStore(phone);
  await page.getByRole('radio', { name: 'Plans' }).click();
  await expect(page.getByText('Weekly renews automatically at $3.99 a week')).toBeVisible();
  await inspect(page, 'store-plans');
  await buy(phone, 'plinth_weekly');
  await expect(phone.text('Weekly plan')).toBeVisible();

  await phone.button('Manage your plan').click();
  await phone.button('Renew now').click();
  await expect(phone.text('43 credits left')).toBeVisible();
  await inspect(page, 'store-subscribed');

  const plan = await paidOrderOf(phone);
  await setVisibility(page, 'hidden');
  await renewAtStore(plan);
  await setVisibility(page, 'visible');
  await expect(phone.text('63 credits left')).toBeVisible();

  await phone.kill();
  await renewAtStore(plan);
  await renewAtStore(plan);
  await lapseAtStore(plan);
  // Google Play no longer lists a plan that has ended, so only the server remembers it.
  await editAtStore(plan, { finished: true });
  await sql`update purchases set period_end = now() where store_reference = ${plan.transactionId}`;
  await phone.open();
  await expectBalance(phone, 103);
  await expect(phone.text('Exports carry a watermark')).toBeVisible();
});

test('an earlier result exports clean on a plan, and the watermark returns when it lapses', async ({
  phone,
  page,
}) => {
  async function exportsWatermarked() {
    await openAccount(phone);
    await phone.openTab('Studio');
    await page.getByRole('button', { name: '1 done' }).click();
    await phone.review('wood');
    await tickChecklist(phone);
    return hasWatermark((await exportAs(phone, 'original')).bytes);
  }

  await phone.generate(['wood']);
  await phone.expectState('wood', 'Done');
  await openStore(phone);
  await buy(phone, 'plinth_monthly');
  expect(await exportsWatermarked()).toBe(false);

  await openStore(phone);
  await page.getByRole('radio', { name: 'Plans' }).click();
  await page.getByTestId('plinth_monthly').click();
  await phone.button('Manage your plan').click();
  await sheetButton(phone, 'Let it lapse').click();
  await expect(phone.text('Exports carry a watermark')).toBeVisible();
  expect(await exportsWatermarked()).toBe(true);
});

test('the Store is disabled while offline', async ({ phone, page }) => {
  await openStore(phone);
  await phone.goOffline();
  await expect(phone.text('Offline')).toBeVisible();
  await expect(purchaseButton(phone)).toBeDisabled();
  await expect(phone.button('Restore')).toBeDisabled();
  await inspect(page, 'store-offline');

  await phone.goOnline();
  await expect(purchaseButton(phone)).toBeEnabled();
});
