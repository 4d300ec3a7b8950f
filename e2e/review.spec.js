import { sql } from '../supabase/tests/support/index.js';
import { deviceFiles } from './support/deviceFiles.js';
import { inspect } from './support/inspect.js';
import { breakCall, drop } from './support/network.js';
import { checklistBox, rejectResult, tickChecklist } from './support/review.js';
import { expect, test } from './support/test.js';
import { openTestCard, seedTestCard } from './support/testCard.js';

test('checks inform, ticks outlast a relaunch, and Reject asks first', async ({ phone, page }) => {
  await seedTestCard(phone, { touchesEdge: true, items: 2 });
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.relaunch();
  await openTestCard(phone);
  const findings = page.getByRole('group', { name: /^(Warning|Passed|Look at):/ });

  await expect(findings).toHaveText([/^Part of the product is outside your photo/, /^2 separate items/]);
  await expect(phone.text('Tick 7 more checklist items to export.')).toBeVisible();
  await page.getByRole('button', { name: 'White-background checks' }).click();
  await expect(findings).toHaveCount(13);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await inspect(page, 'review-checks');

  await tickChecklist(phone, { except: 'edges' });
  await expect(page.getByTestId('stage')).toBeInViewport({ ratio: 1 });
  await expect(phone.text('Tick “Edges” to export.')).toBeVisible();

  await phone.relaunch();
  await phone.review('white_studio');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(6);
  await checklistBox(phone, 'edges').check();
  await phone.button('Reject').click();
  await phone.button('Cancel').click();
  await expect(phone.button('Export')).toBeEnabled();

  await rejectResult(phone);
  await expect(phone.button('Export')).toBeDisabled();
  await expect(phone.text('You rejected this result')).toBeInViewport();
  await expect(page.getByRole('slider')).toBeVisible();
  await inspect(page, 'review-rejected');
  const userId = await phone.userId();
  await expect
    .poll(async () => [...(await sql`select status from results where user_id = ${userId}`)])
    .toEqual([{ status: 'rejected' }]);

  await phone.button('Start again and mark the product').click();
  await expect(phone.heading('Mark the product')).toBeVisible();
});

test('pictures that are slow, fail or are out of reach say so, and come back', async ({ phone, page }) => {
  await seedTestCard(phone);
  let giveUp;
  const patience = new Promise((resolve) => (giveUp = resolve));
  const result = await breakCall(page, /\/object\/sign\/previews\//, (route) =>
    patience.then(() => drop(route)),
  );
  const photo = await breakCall(page, /\/object\/sign\/sources\//, drop);
  await phone.relaunch();
  await openTestCard(phone);
  await expect(page.getByRole('progressbar', { name: 'Loading the pictures' })).toBeVisible();
  await inspect(page, 'review-loading');

  giveUp();
  await expect(phone.text('This result didn’t load.')).toBeVisible();
  await expect(phone.button('Zoom in')).toBeDisabled();
  await inspect(page, 'review-failed');

  await phone.goOffline();
  await expect(page.getByText('This result isn’t saved on this device.')).toBeVisible();
  await inspect(page, 'review-offline');

  // It ends as a JPEG does, so only decoding shows the damage.
  const damaged = { body: Buffer.from([0, 0xff, 0xd9]), headers: { 'access-control-allow-origin': '*' } };
  const download = await breakCall(page, /\/previews\/.*\?token=/, (route) => route.fulfill(damaged));
  result.mend();
  await phone.goOnline();
  await expect.poll(() => deviceFiles(page)).toHaveLength(1);

  download.mend();
  await expect(phone.text('This result didn’t load.')).toBeVisible();
  await page.getByTestId('viewer').getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('stage').locator('img')).toHaveJSProperty('naturalWidth', 2000);
  await expect(page.getByText('Your photo didn’t load')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
  await inspect(page, 'review-no-photo');

  photo.mend();
  await phone.button('Try again').click();
  await expect(page.getByRole('slider')).toBeVisible();
});
