import assert from 'node:assert/strict';
import sharp from 'sharp';
import { decodeJpeg } from '../../../functions/_shared/imaging/jpeg.js';

const SAMPLES = Deno.env.get('PLINTH_SAMPLES');

const swatch = ([r, g, b]) =>
  sharp({ create: { width: 16, height: 16, channels: 3, background: { r, g, b } } }).jpeg({ quality: 100 });
const firstPixel = async (jpeg) => [...(await decodeJpeg(jpeg)).data.subarray(0, 3)];
const distance = (one, other) => Math.max(...one.map((value, at) => Math.abs(value - other[at])));

Deno.test('a Display P3 photo keeps its colors', async () => {
  for (const color of [
    [220, 50, 40],
    [60, 180, 70],
    [240, 200, 50],
  ]) {
    const jpeg = await swatch(color).withIccProfile('p3').toBuffer();
    const stored = await sharp(jpeg, { ignoreIcc: true }).raw().toBuffer();
    assert.ok(distance(color, stored) > 10);
    assert.ok(distance(color, await firstPixel(jpeg)) <= 3, `${color}`);
  }
});

Deno.test('an sRGB profile, or a damaged one, changes no pixel', async () => {
  const plain = await firstPixel(await swatch([220, 50, 40]).toBuffer());
  const tagged = await swatch([220, 50, 40]).withIccProfile('srgb').toBuffer();
  assert.deepEqual(await firstPixel(tagged), plain);

  const redOffset = tagged.indexOf('rXYZ') + 4;
  assert.deepEqual(await firstPixel(tagged.fill(0x7f, redOffset, redOffset + 4)), plain);
});

Deno.test('real wide-gamut files decode as a color engine shows them', { ignore: !SAMPLES }, async () => {
  for (const name of ['colour_adobe_rgb.jpg', 'colour_display_p3.jpg']) {
    const jpeg = await Deno.readFile(`${SAMPLES}/photos/formats/${name}`);
    const expected = await sharp(jpeg).ensureAlpha().raw().toBuffer();
    const { data } = await decodeJpeg(jpeg);
    const meanError = data.reduce((sum, value, at) => sum + Math.abs(value - expected[at]), 0) / data.length;
    assert.ok(meanError < 0.5, `${name} is off by ${meanError}`);
  }
});
