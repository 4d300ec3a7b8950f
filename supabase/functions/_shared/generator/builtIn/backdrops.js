// Everything in a result but the product. Each background is a function of the staging:
// { size, view, product (a small image of the product as it sits in the result), pick(variants) }.
import { decodeJpeg } from '../../imaging/jpeg.js';
import { alphaOf } from '../../imaging/pixels.js';
import { papersFor } from './papers.js';
import { ramp } from '../../imaging/ramp.js';
import { reflect } from './reflection.js';
import { SCENE_VARIANTS, sceneUrl, TABLE_EDGE } from './sceneList.js';
import { fadeShadow, shade } from './shade.js';
import { shadowOf } from './shadow.js';
import { paintSweep } from './sweep.js';

const white = ({ width, height }) => ({
  data: new Uint8ClampedArray(width * height * 4).fill(255),
  width,
  height,
});

const shadowFor = ({ product, view }) => shadowOf(alphaOf(product), view);

function softShadow(staging) {
  const clearOfBorder = (at) => ramp(0.01, 0.075, Math.min(at, 1 - at));
  const light = fadeShadow(shadowFor(staging), (u, v) => clearOfBorder(u) * clearOfBorder(v));
  return shade(white(staging.size), light, [0.8, 0.8, 0.79]);
}

function gradient(staging) {
  const { size, view, product, pick } = staging;
  const paper = pick(papersFor(product));
  // Light that bounces off the paper fills the shadow with the paper's own color.
  const tint = paper.deep.map((value) => 1.4 - (0.7 * value) / 255);
  return shade(paintSweep(size, paper, view, pick([0.5, 0.38, 0.44])), shadowFor(staging), tint);
}

// In place, since a second copy of a scene would cost a tenth of the worker's memory.
function keepMiddle({ data, width: fullWidth }, { width, height }) {
  for (let y = 0; y < height && width < fullWidth; y++) {
    const start = (y * fullWidth + (fullWidth - width) / 2) * 4;
    data.copyWithin(y * width * 4, start, start + width * 4);
  }
  return { data: data.subarray(0, width * height * 4), width, height };
}

const scene =
  (background, { tint, polished = false }) =>
  async (staging) => {
    const { size, view, product, pick } = staging;
    const file = await Deno.readFile(sceneUrl(background, pick(SCENE_VARIANTS[background]), view));
    const image = keepMiddle(await decodeJpeg(file), size);
    const light = shadowFor(staging);
    if (view === 'level' || background === 'lifestyle')
      fadeShadow(light, (_, v) => ramp(TABLE_EDGE[view], TABLE_EDGE[view] + 0.05, v));
    if (polished) reflect(image, product, view);
    return shade(image, light, tint);
  };

export const BACKDROPS = {
  white_studio: ({ size }) => white(size),
  soft_shadow: softShadow,
  gradient,
  marble: scene('marble', { tint: [0.9, 0.89, 0.86], polished: true }),
  wood: scene('wood', { tint: [1.04, 1.06, 1.05] }),
  lifestyle: scene('lifestyle', { tint: [1, 1.02, 1.02] }),
};
