import assert from 'node:assert/strict';
import { localJob } from '../../../../scripts/lib/localPipeline.js';
import { pasteProduct } from '../../../functions/_shared/generator/builtIn/paste.js';
import { publish } from '../../../functions/_shared/generator/publish/publish.js';
import { drawWatermark } from '../../../functions/_shared/generator/publish/watermark.js';
import { decodeJpeg, encodeJpeg } from '../../../functions/_shared/imaging/jpeg.js';
import { crop } from '../../../functions/_shared/imaging/pixels.js';
import { drawnMug } from '../../support/drawnMug.js';

const SIZE = { width: 800, height: 1000 };
const FRAME = { x: 120, y: -35, width: 1000, height: 1250 };

const mug = await drawnMug();

function backdrop(colorOfRow) {
  const data = new Uint8ClampedArray(SIZE.width * SIZE.height * 4).fill(255);
  for (let at = 0; at < data.length; at += 4) data.set(colorOfRow(Math.floor(at / 4 / SIZE.width)), at);
  return { ...SIZE, data };
}

async function published(background, colorOfRow, drawn = mug.cutout) {
  const bytes = await encodeJpeg(pasteProduct(backdrop(colorOfRow), drawn, FRAME));
  const fields = { background, cutout: mug.chain.state, state: { frame: FRAME, areaDifference: 0.01 } };
  return { bytes, ...(await publish(localJob({ ...mug.chain.files, 'image.jpg': bytes }, fields))) };
}

// The share of pixels whose green differs visibly.
function markedShare(marked, clean) {
  const differing = marked.data.filter((value, at) => at % 4 === 1 && Math.abs(value - clean.data[at]) > 20);
  return differing.length / (marked.width * marked.height);
}

Deno.test('hands out the checked file untouched, and marks only the preview and its thumbnail', async () => {
  const output = await published('wood', () => [90, 60, 40]);
  assert.deepEqual(output.clean, output.bytes);
  for (const [cleanFile, previewFile, size] of [
    [output.clean, output.preview, [800, 1000]],
    [output.cleanThumbnail, output.previewThumbnail, [512, 640]],
  ]) {
    const [clean, preview] = [await decodeJpeg(cleanFile), await decodeJpeg(previewFile)];
    for (const image of [clean, preview]) assert.deepEqual([image.width, image.height], size);
    assert.ok(markedShare(preview, clean) > 0.02);
    const aboveProduct = { x: 0, y: 0, width: clean.width, height: 100 };
    assert.equal(
      markedShare(
        crop(clean, aboveProduct),
        backdrop(() => [90, 60, 40]),
      ),
      0,
    );
  }
});

Deno.test('measures a faithful marketplace image', async () => {
  const { checks, edgeColor, frame } = await published('white_studio', () => [255, 255, 255]);
  const { pixelDifference, ...exact } = checks;
  assert.ok(pixelDifference < 1.5, `pixels differ by ${pixelDifference}`);
  assert.deepEqual(exact, {
    areaDifference: 0.01,
    borderWhite: 1,
    fill: 0.64,
    items: 1,
    touchesEdge: false,
    enlargement: 0.8,
    confidence: 0.9,
  });
  assert.deepEqual({ edgeColor, frame }, { edgeColor: '#ffffff', frame: FRAME });
});

Deno.test('measures a recolored product, and a shadow that reaches the border', async () => {
  const paler = await drawnMug({ lit: '#f06a54', shaded: '#a04030' });
  const { checks } = await published(
    'soft_shadow',
    (y) => (y < 496 ? [255, 255, 255] : [250, 250, 250]),
    paler.cutout,
  );
  assert.ok(checks.pixelDifference > 15);
  assert.ok(Math.abs(checks.borderWhite - 0.5) < 0.01);
});

Deno.test("a scene's edge color is its border's median, and not the mean", async () => {
  const { edgeColor, checks } = await published('gradient', (y) =>
    y < 800 ? [64, 64, 64] : [250, 250, 250],
  );
  assert.equal(edgeColor, '#404040');
  assert.equal(checks.borderWhite, null);
});

for (const tone of [0, 128, 225, 255]) {
  Deno.test(`the watermark shows in every sixteenth of an image of tone ${tone}, and hides nothing`, () => {
    const [clean, marked] = [0, 1].map(() => backdrop(() => [tone, tone, tone]));
    drawWatermark(marked);
    for (let y = 0; y <= 750; y += 125) {
      for (let x = 0; x <= 600; x += 100) {
        const part = { x, y, width: 200, height: 250 };
        assert.ok(markedShare(crop(marked, part), crop(clean, part)) > 0.005, `no mark at ${x}, ${y}`);
      }
    }
    assert.ok(marked.data.every((value, at) => Math.abs(value - clean.data[at]) < 90));
  });
}
