// What the device has saved of the next task.
import { expect } from '@playwright/test';
import { readDeviceFile } from './deviceFiles.js';

export const savedDraft = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('plinth.draft'))?.state);

/** Picks `buffer`, always under a .jpg name, and returns the JPEG that the app made of it. */
export async function prepareInApp(phone, buffer) {
  const photoName = async () => (await savedDraft(phone.page))?.photo?.name;
  const earlier = await photoName();
  await phone.pickPhoto({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect.poll(photoName, { intervals: [50], timeout: 60_000 }).not.toBe(earlier);
  return readDeviceFile(phone.page, await photoName());
}
