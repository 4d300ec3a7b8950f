import { seedTasks, sql } from '../supabase/tests/support/index.js';
import { deviceFiles } from './support/deviceFiles.js';
import { historyRows, swipeRow } from './support/history.js';
import { inspect } from './support/inspect.js';
import { breakCall, drop, watchCall } from './support/network.js';
import { expect, test } from './support/test.js';
import { seedTestCard } from './support/testCard.js';

const LIST_TASKS = /\/rpc\/list_tasks/;

test('History looks empty only when the server says that it is', async ({ phone, page }) => {
  let giveUp;
  const patience = new Promise((resolve) => (giveUp = resolve));
  await phone.kill();
  const list = await breakCall(page, LIST_TASKS, (route) => patience.then(() => drop(route)));
  await phone.open();
  await phone.openTab('History');
  await expect(page.getByRole('progressbar', { name: 'Loading tasks' })).toBeVisible();
  await inspect(page, 'history-loading');

  giveUp();
  await expect(phone.heading('History didn’t load')).toBeVisible();
  await inspect(page, 'history-failed');

  await phone.goOffline();
  await expect(phone.heading('Offline')).toBeVisible();

  list.mend();
  await phone.goOnline();
  await expect(phone.heading('No photos yet')).toBeVisible();
  await inspect(page, 'history-empty');
  await phone.button('Start').click();
  await expect(phone.button('Gallery')).toBeVisible();
});

test('older tasks load page by page, and paging resumes after being offline', async ({ phone, page }) => {
  const userId = await phone.userId();
  await phone.kill();
  await seedTasks(userId, 65);
  await sql`update tasks set created_at = '2020-06-15 12:00Z'
            where id = (select id from tasks where user_id = ${userId} limit 1)`;
  const list = await watchCall(page, LIST_TASKS);
  await phone.open();
  await phone.openTab('History');
  await expect(historyRows(phone).first()).toContainText('2 done');
  expect(list.times).toHaveLength(1);

  const scrollUntil = (text) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 5000);
      await expect(page.getByText(text)).toBeInViewport({ timeout: 500 });
    }).toPass();

  await phone.goOffline();
  await expect(phone.text('Offline')).toBeVisible();
  await inspect(page, 'history-offline');
  await scrollUntil('Older tasks load when you’re back online.');

  await phone.goOnline();
  await scrollUntil('Jun 15, 2020');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(await historyRows(phone).count(), 'rows are recycled').toBeLessThan(40);
});

test('deleting asks first, needs no swipe, reports a failure and clears the device', async ({
  phone,
  page,
}) => {
  await seedTestCard(phone);
  await phone.relaunch();
  await phone.openTab('History');
  const row = historyRows(phone).getByRole('button', { name: 'Marketplace main image' });
  const question = phone.heading('Delete this task?');
  const closedRow = await row.boundingBox();
  async function cancel() {
    await phone.button('Cancel').click();
    await expect(question).toBeHidden();
    await expect.poll(() => row.boundingBox()).toEqual(closedRow);
  }

  await swipeRow(phone);
  await cancel();

  await page.mouse.move(300, closedRow.y + 30);
  await page.mouse.down();
  await page.mouse.move(220, closedRow.y + 30, { steps: 8 });
  await page.mouse.up();
  await cancel();
  await row.click();
  await phone.review('white_studio');
  await page.getByRole('slider').waitFor();
  await phone.back();
  await phone.back();

  const deletion = await breakCall(page, /\/functions\/v1\/delete-task/, drop);
  await phone.button('Edit').click();
  await inspect(page, 'history-editing');
  await page.getByRole('button', { name: 'Delete the task of' }).click();
  await phone.button('Delete').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await inspect(page, 'history-delete-failed');
  expect(await deviceFiles(page)).toHaveLength(2);

  deletion.mend();
  await phone.button('Delete').click();
  await expect(phone.heading('No photos yet')).toBeVisible();
  await expect.poll(() => deviceFiles(page)).toEqual([]);
});
