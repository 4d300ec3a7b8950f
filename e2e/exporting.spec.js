import { dataOf, givePurchase, serverClient, sql } from '../supabase/tests/support/index.js';
import { deviceFiles, removeDeviceFile } from './support/deviceFiles.js';
import {
  closeSheet,
  download,
  downloadButton,
  exportAs,
  formatChoice,
  hasWatermark,
  productBounds,
  sizeOf,
} from './support/exports.js';
import { inspect } from './support/inspect.js';
import { breakCall, drop } from './support/network.js';
import { tickChecklist } from './support/review.js';
import { expect, test } from './support/test.js';

async function productInFractions(bytes) {
  const [product, { width, height }] = await Promise.all([productBounds(bytes), sizeOf(bytes)]);
  return [product.x / width, product.y / height, product.width / width, product.height / height];
}

async function exportRecords(phone) {
  const rows = await sql`select format, watermarked from export_records join results on results.id = result_id
    where user_id = ${await phone.userId()} order by at`;
  return rows.map(({ format, watermarked }) => `${format} ${watermarked ? 'watermarked' : 'clean'}`);
}

test.beforeEach(async ({ phone }) => {
  await phone.generate(['wood']);
  await phone.review('wood');
  await tickChecklist(phone);
});

test('each format matches its preview offline, and is recorded once back online', async ({ phone, page }) => {
  await expect(page.getByTestId('stage')).toBeVisible();
  await phone.goOffline();
  await phone.button('Export').click();
  await expect(page.getByText('A watermarked JPEG')).toBeVisible();
  await inspect(page, 'export-free');

  const sizes = { original: [352, 440], square: [1600, 1600], portrait: [1600, 2000] };
  for (const [format, [width, height]] of Object.entries(sizes)) {
    const { bytes, fileName } = await download(phone, format);
    expect(await sizeOf(bytes)).toEqual({ width, height });
    expect(fileName).toMatch(new RegExp(`^plinth-[\\d-]+-wood-${width}x${height}-watermarked\\.jpg$`));
    await expect(phone.text('Downloaded')).toBeVisible();
    await expect(formatChoice(phone, format)).toContainText(`${width} × ${height}`);

    const preview = await formatChoice(phone, format).getByTestId('format-preview').screenshot();
    expect(await productInFractions(preview)).toEqual(
      (await productInFractions(bytes)).map((fraction) => expect.closeTo(fraction, 1)),
    );
  }
  await inspect(page, 'export-done');

  await closeSheet(phone);
  const preview = (await deviceFiles(page)).find((name) => name.endsWith('_preview.jpg'));
  await removeDeviceFile(page, preview);
  await phone.button('Export').click();
  await expect(page.getByRole('dialog')).toContainText('Go online to get it.');
  await expect(downloadButton(phone)).toBeDisabled();
  await inspect(page, 'export-missing');

  await phone.goOnline();
  await expect(downloadButton(phone)).toBeEnabled();
  await expect
    .poll(() => exportRecords(phone))
    .toEqual(['original watermarked', 'square watermarked', 'portrait watermarked']);
  await phone.button('Remove watermark').click();
  await expect(phone.heading('Store')).toBeVisible();
  await expect(phone.heading('Export')).toBeHidden();
});

test('a paying seller is told while only the watermarked preview is here', async ({ phone, page }) => {
  let giveUp;
  const givenUp = new Promise((resolve) => (giveUp = resolve));
  const cleanFiles = await breakCall(page, /\/object\/sign\/clean\//, (route) =>
    givenUp.then(() => drop(route)),
  );
  await givePurchase(await phone.userId());
  await phone.relaunch();
  await phone.review('wood');
  await phone.button('Export').click();
  await expect(page.getByRole('dialog')).toContainText('Getting your image…');
  await expect(downloadButton(phone)).toBeDisabled();
  await inspect(page, 'export-loading');

  giveUp();
  await expect(phone.text('Only the watermarked preview is on this device')).toBeVisible();
  await expect(phone.button('Remove watermark')).toBeHidden();
  await expect(downloadButton(phone)).toHaveText('Download with watermark');
  await inspect(page, 'export-stand-in');
  const standIn = await download(phone, 'square');
  expect(standIn.fileName).toContain('-watermarked');
  expect(await hasWatermark(standIn.bytes)).toBe(true);

  cleanFiles.mend();
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('A clean JPEG')).toBeVisible();
  expect(await hasWatermark((await download(phone, 'square')).bytes)).toBe(false);
  await closeSheet(phone);

  const [result] = await sql`select image_key from results where user_id = ${await phone.userId()}`;
  const stored = await dataOf(serverClient.storage.from('clean').download(result.image_key));
  expect((await exportAs(phone, 'original')).bytes).toEqual(Buffer.from(await stored.arrayBuffer()));
  await expect
    .poll(() => exportRecords(phone))
    .toEqual(['square watermarked', 'square clean', 'original clean']);
});
