import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import which from 'which';
import { prepareInApp, savedDraft } from './support/draft.js';
import { inspect } from './support/inspect.js';
import { colorCard, DRAWN_PHOTOS, faultsOf, isTooSmall, SAMPLE_PHOTOS } from './support/photoCases.js';
import { expect, test } from './support/test.js';

// colorCard() in Display P3. It is kept as a file, since sharp can neither write nor decode HEIC.
const HEIC = readFileSync(new URL('fixtures/colorCardP3.heic', import.meta.url));

const IMAGE_MAGICK = which.sync('convert', { nothrow: true });

async function heicAsJpeg(heic) {
  // ImageMagick 6 drops a HEIC's color profile.
  const { icc } = await sharp(heic).metadata();
  const profile = test.info().outputPath('profile.icc');
  if (icc) writeFileSync(profile, icc);
  const options = ['-strip', ...(icc ? ['-profile', profile] : []), '-quality', '100'];
  return execFileSync(IMAGE_MAGICK, ['heic:-[0]', ...options, 'jpg:-'], { input: heic, maxBuffer: Infinity });
}

const named = (name, buffer) => ({ name, mimeType: 'application/octet-stream', buffer });

test('photos come out upright, in sRGB, on white and with no metadata', async ({ phone }) => {
  const photos = { ...DRAWN_PHOTOS, '48 MP': () => colorCard(8000, 6000).jpeg().toBuffer() };
  for (const [name, make] of Object.entries(photos)) {
    const original = await make();
    expect.soft(await faultsOf(await prepareInApp(phone, original), original), name).toEqual([]);
  }
});

test('a HEIC named .jpg keeps its wide-gamut colors, once its decoder can be fetched', async ({
  phone,
  page,
}) => {
  const asked = new Promise((resolve) => page.route('**/heic-to*', resolve, { times: 1 }));
  await phone.pickPhoto(named('photo.heic', HEIC));
  await expect(phone.text('Preparing your photo…')).toBeVisible();
  await inspect(page, 'photo-preparing');
  await (await asked).abort();
  await expect(page.getByRole('alert')).toContainText('needs a connection');

  const prepared = await prepareInApp(phone, HEIC);
  expect(await faultsOf(prepared, await colorCard().png().toBuffer())).toEqual([]);
});

test('files as phones and editors save them give the right picture', async ({ phone, page }) => {
  test.skip(!process.env.PLINTH_SAMPLES, 'Set PLINTH_SAMPLES to a folder that holds photos/formats.');
  test.slow();

  for (const [name, read] of Object.entries(SAMPLE_PHOTOS)) {
    const original = read();
    const isHeic = name.endsWith('.heic');
    if (await isTooSmall(original)) {
      await phone.pickPhoto(named(name, original));
      await expect(page.getByRole('alert')).toContainText(/\d+ × \d+ px.*at least 600 px/);
    } else if (!isHeic || IMAGE_MAGICK) {
      const reference = isHeic ? await heicAsJpeg(original) : original;
      expect.soft(await faultsOf(await prepareInApp(phone, original), reference), name).toEqual([]);
    }
  }
});

test('a refused file says why, and never replaces the photo or its box', async ({ phone, page }) => {
  await phone.pickPhoto(named('notes.txt', Buffer.from('Blue teapot, no chips')));
  await expect(page.getByRole('alert')).toHaveText('This file isn’t a photo. Choose a JPEG, PNG or HEIC.');
  await inspect(page, 'photo-refused');

  const good = await colorCard().jpeg().toBuffer();
  await prepareInApp(phone, good);
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByText('This photo is only 800 × 600 px')).toBeVisible();
  await expect(phone.button('Continue')).toBeInViewport({ ratio: 1 });
  for (const step of ['Mark the product', 'Add a box', 'Done']) await phone.button(step).click();
  const draft = await savedDraft(page);

  await phone.pickPhoto(named('half.jpg', good.subarray(0, good.length / 2)));
  await expect(page.getByRole('alert')).toContainText('This photo is cut off or damaged.');
  await inspect(page, 'photo-not-replaced');
  expect(await savedDraft(page)).toEqual(draft);

  await phone.button('Remove photo').click();
  await expect(phone.text('Take a photo')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await savedDraft(page)).toMatchObject({ photo: null, productBox: null });
});

test('Camera asks for the rear camera, and Gallery works though it never answers', async ({
  phone,
  page,
}) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.button('Camera').click()]);
  expect(await chooser.element().getAttribute('capture')).toBe('environment');

  await phone.pickPhoto();
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
});
