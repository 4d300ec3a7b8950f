import { inspect } from './support/inspect.js';
import { expect, test } from './support/test.js';

test('Continue waits for the rights confirmation, and says so', async ({ phone, page }) => {
  await inspect(page, 'studio-empty');
  await phone.pickPhoto();
  await expect(phone.button('Continue')).toBeDisabled();
  await expect(phone.text('Confirm your rights to the photo to continue.')).toBeVisible();
  await inspect(page, 'studio-photo');

  await page.getByRole('checkbox', { name: 'I own this photo' }).press('Space');
  await phone.button('Continue').click();
  await expect(phone.heading('Goal')).toBeVisible();
  await inspect(page, 'goal');
});

test('the count and cost follow the selection, and a new goal clears it', async ({ phone, page }) => {
  await phone.chooseGoal('catalog');
  await expect(phone.button('Generate')).toBeDisabled();
  await expect(phone.text('Choose at least one background.')).toBeVisible();
  await inspect(page, 'backgrounds-empty');

  await phone.choice('wood').click();
  await expect(phone.text('1/3 · 1 credit')).toBeVisible();
  await phone.choice('marble').click();
  await expect(phone.text('2/3 · 2 credits')).toBeVisible();
  await expect(phone.text('Balance: 3 credits')).toBeVisible();
  await inspect(page, 'backgrounds-chosen');
  await phone.choice('wood').click();
  await expect(phone.text('1/3 · 1 credit')).toBeVisible();

  await phone.back();
  await page.getByRole('radio', { name: 'Marketplace main image' }).click();
  await expect(phone.text('0/2 · 0 credits')).toBeVisible();
  await expect(phone.button('Generate')).toBeDisabled();
});

test('a low balance offers credits, and the draft survives the Store', async ({ phone, page }) => {
  await phone.generate(['white_studio', 'soft_shadow']);
  await phone.expectState('soft_shadow', 'Done');
  await inspect(page, 'task-done');
  await phone.back();
  await inspect(page, 'studio-recent');

  await phone.chooseBackgrounds(['marble', 'wood']);
  await expect(phone.button('Generate')).toBeDisabled();
  await expect(phone.text('You need 1 more credit.')).toBeVisible();
  await inspect(page, 'backgrounds-low-balance');

  await phone.button('Get credits').click();
  await expect(phone.heading('Store')).toBeVisible();
  await phone.back();
  await expect(phone.choice('marble')).toBeChecked();
  await expect(phone.choice('wood')).toBeChecked();
});
