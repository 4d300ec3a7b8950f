// Exporting as a seller would, and reading exports of the fake generator's flat red product.
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { EXPORT_FORMATS } from '../../supabase/functions/_shared/catalog.js';
import { pixelsOf } from './pixels.js';

export const formatChoice = ({ page }, format) =>
  page.getByRole('radio', { name: `${EXPORT_FORMATS[format].name},` });

export const downloadButton = ({ page }) => page.getByRole('button', { name: /^Download/ });

/** With the Export sheet open. */
export async function download(phone, format) {
  await formatChoice(phone, format).click();
  const [file] = await Promise.all([phone.page.waitForEvent('download'), downloadButton(phone).click()]);
  return { bytes: await readFile(await file.path()), fileName: file.suggestedFilename() };
}

export async function closeSheet(phone) {
  await phone.button('Close').click();
  await expect(phone.heading('Export')).toBeHidden();
}

/** From Review with its checklist ticked, and back to it. */
export async function exportAs(phone, format) {
  await phone.button('Export').click();
  const file = await download(phone, format);
  await closeSheet(phone);
  return file;
}

export async function sizeOf(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  return { width, height };
}

/** The rect of the product. It is square when all of it is there. */
export async function productBounds(bytes) {
  const { data, width, height } = await pixelsOf(bytes);
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      if (data[at] - data[at + 1] < 75) continue;
      left = Math.min(left, x);
      right = Math.max(right, x + 1);
      top = Math.min(top, y);
      bottom = y + 1;
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Whether anything is drawn across the product. */
export async function hasWatermark(bytes) {
  const { x, y, width, height } = await productBounds(bytes);
  const rim = Math.round(width / 10);
  const inside = { left: x + rim, top: y + rim, width: width - 2 * rim, height: height - 2 * rim };
  const greens = await sharp(bytes).extract(inside).extractChannel('green').raw().toBuffer();
  const median = greens.sort()[greens.length >> 1];
  return greens[Math.floor(greens.length * 0.995)] - median > 15;
}
