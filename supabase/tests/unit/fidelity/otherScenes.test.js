// The check on scenes that the built-in generator never draws, but another model might.
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { runResult } from '../../../../scripts/lib/localPipeline.js';
import { pasteProduct } from '../../../functions/_shared/generator/builtIn/paste.js';
import { finder } from '../../../functions/_shared/generator/finder/index.js';
import { encodeJpeg } from '../../../functions/_shared/imaging/jpeg.js';
import { drawnMug } from '../../support/drawnMug.js';

const SIZE = { width: 800, height: 800 };
// Puts the mug's body between (240, 280) and (470, 630).
const FRAME = { x: -180, y: -320, width: 1600, height: 1600 };
const TABLE =
  '<rect width="800" height="800" fill="#e4e0d8"/><rect y="480" width="800" height="320" fill="#b89a74"/>';

const mug = await drawnMug();

async function errorCodeOf(scenery, { frame = FRAME, frames = [frame] } = {}) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">${TABLE}${scenery}</svg>`;
  const image = { ...SIZE, data: new Uint8ClampedArray(await sharp(Buffer.from(drawing)).raw().toBuffer()) };
  for (const place of frames) pasteProduct(image, mug.cutout, place);
  const render = async () => ({ state: { ...SIZE, frame }, files: { 'image.jpg': await encodeJpeg(image) } });
  const engine = { finder, generatorFor: () => ({ steps: { render } }) };
  return (await runResult(mug.chain, 'lifestyle', { engine, stopBefore: 'publish' })).errorCode;
}

Deno.test('a tiled wall and a sharp table edge pass', async () => {
  const tiles = `<pattern id="tile" width="80" height="60" patternUnits="userSpaceOnUse">
    <rect width="80" height="60" fill="#7fa8a0" stroke="#fff" stroke-width="5"/></pattern>
    <rect width="800" height="480" fill="url(#tile)"/>`;
  assert.equal(await errorCodeOf(tiles), null);
});

Deno.test('a hard shadow passes', async () => {
  const shadow = `<filter id="sun"><feGaussianBlur stdDeviation="3"/></filter>
    <path d="M260 630h210l260-110h-230z" opacity="0.4" filter="url(#sun)"/>`;
  assert.equal(await errorCodeOf(shadow), null);
});

Deno.test('a saucer added under the product fails', async () => {
  assert.equal(
    await errorCodeOf('<ellipse cx="355" cy="625" rx="190" ry="40" fill="#24406e"/>'),
    'subject_changed',
  );
});

Deno.test('a filled handle fails', async () => {
  assert.equal(
    await errorCodeOf('<ellipse cx="475" cy="445" rx="72" ry="85" fill="#7c1d12"/>'),
    'subject_changed',
  );
});

Deno.test('a second copy of the product fails', async () => {
  const beside = { x: 240, y: -1400, width: 3200, height: 3200 };
  assert.equal(await errorCodeOf('', { frames: [FRAME, beside] }), 'subject_changed');
});

Deno.test('a frame that crops the product fails', async () => {
  assert.equal(await errorCodeOf('', { frame: { ...FRAME, x: 380 } }), 'subject_changed');
});
