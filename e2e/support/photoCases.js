// Photos that every platform must prepare alike, and sharp's idea of what each should become.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { meanDifference, pixelsOf } from './pixels.js';

const QUARTERS = Buffer.from([220, 30, 30, 30, 180, 60, 30, 60, 210, 240, 200, 20]);

/** Four strong colors, so that any turn, flip or shift of color shows. */
export const colorCard = (width = 800, height = 600) =>
  sharp(QUARTERS, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    kernel: 'nearest',
    fit: 'fill',
  });

const LOCATION = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
const CLEAR_MARGIN = { left: 200, background: '#00000000' };

export const DRAWN_PHOTOS = {
  'on its side, with a location': () =>
    colorCard().withExif(LOCATION).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  'in Display P3': () => colorCard().withIccProfile('p3').jpeg({ quality: 95 }).toBuffer(),
  'partly transparent': () => colorCard().ensureAlpha(0.5).extend(CLEAR_MARGIN).png().toBuffer(),
  'a long panorama': () => colorCard(12_000, 600).jpeg().toBuffer(),
};

const samples = process.env.PLINTH_SAMPLES && join(process.env.PLINTH_SAMPLES, 'photos', 'formats');

/** Files as phones and editors save them. Empty unless PLINTH_SAMPLES is set. */
export const SAMPLE_PHOTOS = Object.fromEntries(
  (samples ? readdirSync(samples) : []).map((name) => [name, () => readFileSync(join(samples, name))]),
);

export async function isTooSmall(original) {
  const { width, height } = await sharp(original).metadata();
  return Math.min(width, height) < 600;
}

// Mean differences, 0–255. Detail allows for JPEG noise and other filters, which shrinking averages out.
// A lost Display P3 profile moves the color card by 17.
const TOLERANCE = { detail: 3.5, color: 2 };

const shrunk = ({ data, width, height }) =>
  pixelsOf(sharp(data, { raw: { width, height, channels: 3 } }).resize(100));

/** What is wrong with a prepared photo, in words. */
export async function faultsOf(prepared, original) {
  const { format, exif, xmp } = await sharp(Buffer.from(prepared)).metadata();
  const actual = await pixelsOf(prepared);
  const expected = await pixelsOf(
    sharp(original, { autoOrient: true })
      .flatten({ background: 'white' })
      .resize(2048, 2048, { fit: 'inside', withoutEnlargement: true }),
  );
  const [size, expectedSize] = [actual, expected].map(({ width, height }) => `${width}×${height}`);
  if (size !== expectedSize) return [`is ${size}, not ${expectedSize}`];

  const detail = meanDifference(actual, expected);
  const color = meanDifference(await shrunk(actual), await shrunk(expected));
  return [
    (format !== 'jpeg' || prepared.at(-2) !== 0xff || prepared.at(-1) !== 0xd9) && 'is not a whole JPEG',
    (exif || xmp) && 'still holds metadata',
    detail > TOLERANCE.detail && `differs in detail by ${detail.toFixed(2)}`,
    color > TOLERANCE.color && `differs in color by ${color.toFixed(2)}`,
  ].filter(Boolean);
}
