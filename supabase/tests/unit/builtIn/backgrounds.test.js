import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { runResult } from '../../../../scripts/lib/localPipeline.js';
import { BACKGROUNDS, GOALS } from '../../../functions/_shared/catalog.js';
import {
  SCENE_VARIANTS,
  sceneUrl,
  TABLE_EDGE,
} from '../../../functions/_shared/generator/builtIn/sceneList.js';
import { whiteBorderShare } from '../../../functions/_shared/generator/publish/border.js';
import { assertAtLeast, assertAtMost } from '../../support/assertRange.js';
import { drawnMug } from '../../support/drawnMug.js';
import { getColorAtSource, getColorDistance, getMeanColor, renderResult } from './renderedResult.js';

const WHITE = [255, 255, 255];

const { chain, cutout } = await drawnMug();
const { box } = cutout;
const baseCenterX = box.x + 230;
const baseY = box.y + box.height;

Deno.test('White Studio is pure white under the product', async () => {
  const result = await renderResult(chain, 'white_studio');
  assert.deepEqual(getColorAtSource(result, baseCenterX, baseY + 8), WHITE);
});

for (const background of ['white_studio', 'soft_shadow']) {
  Deno.test(`every border pixel of ${background} is pure white`, async () => {
    const { image } = await renderResult(chain, background);
    assert.equal(whiteBorderShare(image), 1);
  });
}

for (const attempt of [1, 2, 3]) {
  Deno.test(`the product fills 85–90% of a marketplace image on attempt ${attempt}`, async () => {
    const { frame } = await renderResult(chain, 'white_studio', { attempt });
    assertAtLeast(box.height / frame.height, 0.85);
    assertAtMost(box.height / frame.height, 0.9);
  });
}

Deno.test('Soft Shadow is darkest at the contact line', async () => {
  const result = await renderResult(chain, 'soft_shadow');
  const [contactLevel] = getColorAtSource(result, baseCenterX, baseY + 2);
  const [falloffLevel] = getColorAtSource(result, baseCenterX, baseY + 25);
  assertAtMost(contactLevel, 170);
  assertAtLeast(falloffLevel, 200);
});

Deno.test('Gradient has no bands of constant color', async () => {
  const { image } = await renderResult(chain, 'gradient');
  const pixels = new Uint32Array(image.data.buffer);
  let longestRun = 0;
  for (let y = 1, run = 0; y < image.height; y++) {
    run = pixels[y * image.width] === pixels[(y - 1) * image.width] ? run + 1 : 0;
    longestRun = Math.max(longestRun, run);
  }
  assertAtMost(longestRun, 24);
});

Deno.test('Marble reflects the color of the product', async () => {
  const blueMug = await drawnMug({ lit: '#2e44d9', shaded: '#121d7c' });
  const [redUnderRedMug] = getColorAtSource(await renderResult(chain, 'marble'), baseCenterX, baseY + 40);
  const [redUnderBlueMug] = getColorAtSource(
    await renderResult(blueMug.chain, 'marble'),
    baseCenterX,
    baseY + 40,
  );
  assertAtLeast(redUnderRedMug - redUnderBlueMug, 8);
});

for (const background of GOALS.catalog.backgrounds) {
  Deno.test(`three attempts at ${background} give three different backdrops`, async () => {
    const backdropColors = [];
    for (const attempt of [1, 2, 3]) {
      const { image } = await renderResult(chain, background, { attempt });
      backdropColors.push(getMeanColor(image, { x: 0, y: 0, width: 200, height: image.height }));
    }
    const [first, second, third] = backdropColors;
    assertAtLeast(
      Math.min(
        getColorDistance(first, second),
        getColorDistance(second, third),
        getColorDistance(first, third),
      ),
      3,
    );
  });
}

for (const background of Object.keys(BACKGROUNDS)) {
  Deno.test(`an unaltered product passes the 5% check on ${background}`, async () => {
    const { errorCode } = await runResult(chain, background, { stopBefore: 'publish' });
    assert.equal(errorCode, null);
  });
}

Deno.test('a scene file exists for every variant and view', () => {
  for (const [background, variants] of Object.entries(SCENE_VARIANTS))
    for (const variant of variants)
      for (const view of Object.keys(TABLE_EDGE)) {
        const url = sceneUrl(background, variant, view);
        assert.ok(existsSync(url), `Missing scene file ${url}.`);
      }
});
