import assert from 'node:assert/strict';
import { halveImage } from '../../../functions/_shared/imaging/halve.js';
import { resizeImage } from '../../../functions/_shared/imaging/resize.js';

const OPAQUE_RED = [200, 0, 0, 255];
const OPAQUE_BLUE = [0, 0, 100, 255];
const TRANSPARENT_GREEN = [0, 255, 0, 0];

const createRow = (...pixels) => ({
  data: new Uint8ClampedArray(pixels.flat()),
  width: pixels.length,
  height: 1,
});

Deno.test('halveImage averages opaque pixels', () => {
  assert.deepEqual(halveImage(createRow(OPAQUE_RED, OPAQUE_BLUE)), createRow([100, 0, 50, 255]));
});

Deno.test('halveImage ignores the color of a transparent pixel', () => {
  assert.deepEqual(halveImage(createRow(OPAQUE_RED, TRANSPARENT_GREEN)), createRow([200, 0, 0, 128]));
});

Deno.test('halveImage keeps an odd last column', () => {
  assert.deepEqual(
    halveImage(createRow(OPAQUE_RED, OPAQUE_RED, OPAQUE_BLUE)),
    createRow(OPAQUE_RED, OPAQUE_BLUE),
  );
});

Deno.test('resizeImage ignores the color of a transparent pixel', () => {
  const resized = resizeImage(createRow(OPAQUE_RED, TRANSPARENT_GREEN), { width: 1, height: 1 });
  assert.deepEqual(resized, createRow([200, 0, 0, 128]));
});
