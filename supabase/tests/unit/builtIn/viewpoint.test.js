import assert from 'node:assert/strict';
import { viewpointOf } from '../../../functions/_shared/generator/builtIn/viewpoint.js';
import { crop } from '../../../functions/_shared/imaging/pixels.js';
import { maskBounds } from '../../../functions/_shared/imaging/regions.js';
import { drawMask } from '../finder/drawing.js';

async function classifyView(shapes) {
  const mask = await drawMask(shapes);
  return viewpointOf(crop(mask, maskBounds(mask)), {});
}

Deno.test('a bottle with a flat base is seen level', async () => {
  assert.equal(await classifyView('<path d="M470 150h60v200l70 80v420H400V430l70-80z"/>'), 'level');
});

Deno.test('a can with an elliptical base is seen from a raised view', async () => {
  assert.equal(await classifyView('<path d="M350 300h300v400a150 90 0 0 1-300 0z"/>'), 'raised');
});

Deno.test('a diagonal pen, which could not stand, is seen from overhead', async () => {
  assert.equal(
    await classifyView('<path d="M300 850L650 150" stroke="#000" stroke-width="50"/>'),
    'overhead',
  );
});

Deno.test('a low handle does not count as part of the base', async () => {
  const pot = '<path d="M300 350h440l-60 350H360z"/>';
  const handle = '<circle cx="230" cy="500" r="90" fill="none" stroke="#000" stroke-width="36"/>';
  assert.equal(await classifyView(pot + handle), 'level');
});

Deno.test('a book beside an upright pencil is seen from overhead', async () => {
  const book = '<rect x="200" y="200" width="400" height="600"/>';
  const pencil = '<rect x="680" y="260" width="30" height="520"/>';
  assert.equal(await classifyView(book + pencil), 'overhead');
});
