// The product's twelve acceptance checks.
import { sql, storedFiles } from '../supabase/tests/support/index.js';
import { expectBalance, linkEmail, newAddress, openFromAccount, recoverAccount } from './support/account.js';
import { deviceFiles } from './support/deviceFiles.js';
import { exportAs, hasWatermark, productBounds, sizeOf } from './support/exports.js';
import { historyRows, swipeToDelete } from './support/history.js';
import { inspect } from './support/inspect.js';
import { Phone } from './support/phone.js';
import { checklistBox, tickChecklist } from './support/review.js';
import { buy } from './support/store.js';
import { expect, test } from './support/test.js';

async function generateWithOneFailure(phone) {
  await phone.plan({ marble: { fail: 'generator_unavailable' } });
  await phone.generate(['gradient', 'marble', 'wood']);
  await phone.expectState('gradient', 'Done');
  await phone.expectState('marble', 'Failed');
  await phone.expectState('wood', 'Done');
}

test('1. New install opens with credits', async ({ phone, page }) => {
  await expectBalance(phone, 3);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText(/sign in|log in/i)).toHaveCount(0);
});

test('2. Catalog limit is enforced', async ({ phone, page }) => {
  await phone.chooseBackgrounds(['lifestyle', 'gradient', 'marble']);
  await expect(phone.text('Up to 3')).toBeHidden();
  await phone.choice('wood').click();

  await expect(phone.text('Up to 3')).toBeVisible();
  await expect(phone.choice('wood')).not.toBeChecked();
  await expect(phone.text('3/3 · 3 credits')).toBeVisible();
  await inspect(page, 'backgrounds-limit');
});

test('3. Marketplace offers only its two backgrounds', async ({ phone, page }) => {
  await phone.chooseBackgrounds(['white_studio', 'soft_shadow']);
  await expect(page.getByRole('checkbox')).toHaveText([/^White Studio/, /^Soft Shadow/]);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(phone.button('Generate')).toBeEnabled();
});

test('4. Partial failure keeps finished results', async ({ phone }) => {
  await generateWithOneFailure(phone);
  await expect(phone.text('3 credits charged, 1 refunded')).toBeVisible();
  expect(await phone.ledger()).toEqual([3, -3, 1]);
  await expectBalance(phone, 1);
});

test('5. Retry reruns only the failed result', async ({ phone }) => {
  await generateWithOneFailure(phone);
  const others = async () => ({
    rows: [
      ...(await sql`select * from results where user_id = ${await phone.userId()} and background <> 'marble' order by id`),
    ],
    pictures: await Promise.all(
      ['gradient', 'wood'].map((id) => phone.card(id).locator('img').getAttribute('src')),
    ),
  });
  const before = await others();

  await phone.plan({ marble: { hold: true } });
  await phone.button('Retry · 1 credit').click();
  await phone.expectState('marble', 'Running');
  expect(await others()).toEqual(before);

  await phone.plan({});
  await phone.expectState('marble', 'Done');
  expect(await others()).toEqual(before);
  expect(await phone.ledger()).toEqual([3, -3, 1, -1]);
});

test('6. A task resumes after relaunch', async ({ phone }) => {
  await phone.plan({ wood: { hold: true } });
  await phone.generate(['marble', 'wood']);
  await phone.expectState('wood', 'Running');

  await phone.relaunch();
  await expect(phone.heading('Task')).toBeVisible();
  await phone.expectState('marble', 'Done');
  await phone.expectState('wood', 'Running');

  await phone.plan({});
  await phone.expectState('wood', 'Done');
  expect(await phone.ledger()).toEqual([3, -2]);
});

test('7. Free users get watermarked exports', async ({ phone }) => {
  await phone.generate(['white_studio']);
  await phone.review('white_studio');
  await tickChecklist(phone);

  const { bytes } = await exportAs(phone, 'square');
  expect(await sizeOf(bytes)).toEqual({ width: 1600, height: 1600 });
  expect(await hasWatermark(bytes)).toBe(true);
});

test('8. A pack purchase unlocks clean exports', async ({ phone }) => {
  await phone.generate(['white_studio']);
  await phone.expectState('white_studio', 'Done');
  await expectBalance(phone, 2);

  await openFromAccount(phone, 'Get credits');
  await buy(phone, 'plinth_pack_25');
  await expectBalance(phone, 27);

  await phone.openTab('History');
  await historyRows(phone).click();
  await phone.review('white_studio');
  await tickChecklist(phone);
  const { bytes } = await exportAs(phone, 'portrait');
  expect(await sizeOf(bytes)).toEqual({ width: 1600, height: 2000 });
  expect(await hasWatermark(bytes)).toBe(false);

  // The fake's product is a centered square, seven eighths as wide as its picture.
  const near = (pixels) => expect.closeTo(pixels, -1);
  expect(await productBounds(bytes)).toEqual({
    x: near(100),
    y: near(300),
    width: near(1400),
    height: near(1400),
  });
});

test('9. Export waits for the review checklist', async ({ phone }) => {
  await phone.generate(['wood']);
  await phone.review('wood');
  await tickChecklist(phone, { except: 'edges' });
  await expect(phone.button('Export')).toBeDisabled();

  await checklistBox(phone, 'edges').check();
  await expect(phone.button('Export')).toBeEnabled();
});

test('10. Offline use', async ({ phone, page }) => {
  await phone.generate(['wood']);
  await expect.poll(() => deviceFiles(page)).toContainEqual(expect.stringMatching(/_preview\.jpg$/));
  await phone.back();

  await phone.goOffline();
  await phone.relaunch();
  await expect(phone.text('Offline')).toBeVisible();
  await inspect(page, 'studio-offline');
  await phone.chooseBackgrounds(['marble']);
  await expect(phone.text('Offline')).toBeVisible();
  await expect(phone.button('Generate')).toBeDisabled();
  await inspect(page, 'backgrounds-offline');

  await phone.back();
  await phone.back();
  await phone.openTab('History');
  await historyRows(phone).click();
  await phone.review('wood');
  await tickChecklist(phone);
  const { bytes } = await exportAs(phone, 'square');
  expect(await sizeOf(bytes)).toEqual({ width: 1600, height: 1600 });
});

test('11. Deleting a task cleans up', async ({ phone, page }) => {
  const userId = await phone.userId();
  await phone.generate(['wood']);
  await phone.expectState('wood', 'Done');
  expect(await storedFiles(userId)).not.toEqual([]);

  await phone.back();
  await phone.openTab('History');
  await swipeToDelete(phone);
  await expect(phone.text('No photos yet')).toBeVisible();
  expect(await storedFiles(userId)).toEqual([]);
  await expect.poll(() => deviceFiles(page)).toEqual([]);
});

test('12. Linking carries over to a new device', async ({ phone, browser }) => {
  const address = newAddress();
  await phone.generate(['marble', 'wood']);
  await phone.expectState('wood', 'Done');
  await linkEmail(phone, address);

  const secondPhone = await Phone.install(await browser.newPage());
  await recoverAccount(secondPhone, address);
  await expectBalance(secondPhone, 1);
  await secondPhone.openTab('History');
  await expect(historyRows(secondPhone)).toHaveText([/2 done/]);
  await expect(historyRows(secondPhone).locator('img')).toBeVisible();
  await secondPhone.page.close();
});
