import { CHECKLIST_ITEMS } from '../supabase/functions/_shared/catalog.js';
import { sql } from '../supabase/tests/support/index.js';
import { cutDeviceFile, deviceFiles, readDeviceFile, removeDeviceFile } from './support/deviceFiles.js';
import { exportAs } from './support/exports.js';
import { rejectResult, tickChecklist } from './support/review.js';
import { expect, test } from './support/test.js';

async function cachedPreviews(page, count) {
  const previews = async () => (await deviceFiles(page)).filter((name) => name.endsWith('_preview.jpg'));
  await expect.poll(previews).toHaveLength(count);
  return previews();
}

test('a checklist, an export and a rejection made offline reach the server after a relaunch', async ({
  phone,
  page,
}) => {
  const userId = await phone.userId();
  const onServer = async () => [
    ...(await sql`select background, status, items, format from results
                  left join review_checklists on review_checklists.result_id = results.id
                  left join export_records on export_records.result_id = results.id
                  where results.user_id = ${userId} order by ordinal`),
  ];
  await phone.generate(['marble', 'wood']);
  await cachedPreviews(page, 2);

  await phone.goOffline();
  await phone.review('marble');
  await tickChecklist(phone);
  await exportAs(phone, 'portrait');
  await phone.back();
  await phone.review('wood');
  await rejectResult(phone);
  await phone.relaunch();
  await phone.expectState('wood', 'Rejected');

  await phone.goOnline();
  const items = Object.fromEntries(CHECKLIST_ITEMS.map((item) => [item, true]));
  await expect.poll(onServer).toEqual([
    { background: 'marble', status: 'done', items, format: 'portrait' },
    { background: 'wood', status: 'rejected', items: null, format: null },
  ]);
  await phone.expectState('wood', 'Rejected');
});

test('a missing and a half-written file are fetched again', async ({ phone, page }) => {
  await phone.generate(['marble', 'wood']);
  const names = await cachedPreviews(page, 2);
  const sizes = () => Promise.all(names.map(async (name) => (await readDeviceFile(page, name)).length));
  const wholeSizes = await sizes();

  await phone.goOffline();
  await removeDeviceFile(page, names[0]);
  await cutDeviceFile(page, names[1], 1000);
  await phone.relaunch();
  await phone.expectState('wood', 'Done');

  await phone.goOnline();
  await cachedPreviews(page, 2);
  await expect.poll(sizes).toEqual(wholeSizes);
});
