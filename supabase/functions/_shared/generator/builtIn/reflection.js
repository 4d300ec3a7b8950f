// A standing product's faint mirror image in a polished surface.
import { alphaOf, crop } from '../../imaging/pixels.js';
import { maskBounds, wholeRect } from '../../imaging/regions.js';
import { resizeImage } from '../../imaging/resize.js';
import { footprints } from './footprint.js';
import { pasteProduct } from './paste.js';

// Stone mirrors more, and further, the lower it is seen from. `reach` is a share of the item's size.
const MIRRORING = { level: { strength: 0.24, reach: 0.5 }, raised: { strength: 0.15, reach: 0.3 } };
// Downsampling by this factor blurs the reflection, which hides the aliasing between its columns.
const BLUR_FACTOR = 4;

function mirror(reflection, product, { area, bounds, ground, holds }, { strength, reach }) {
  const { width, height, data } = product;
  const length = reach * Math.sqrt(area);
  ground.forEach((level, column) => {
    const [x, y] = [bounds.x + column, Math.round(level)];
    for (let depth = -1; depth < length && y + depth < height; depth++) {
      const sourceY = y - 1 - Math.max(0, depth);
      if (!holds(x, sourceY)) continue;
      const [from, to] = [(sourceY * width + x) * 4, ((y + depth) * width + x) * 4];
      for (let channel = 0; channel < 3; channel++) reflection.data[to + channel] = data[from + channel];
      reflection.data[to + 3] = data[from + 3] * strength * (1 - depth / length) ** 2;
    }
  });
}

/** `product` is a small image of the product as it sits in `image`. */
export function reflect(image, product, view) {
  if (!MIRRORING[view]) return;
  const reflection = { ...product, data: new Uint8ClampedArray(product.data.length) };
  for (const item of footprints(alphaOf(product))) mirror(reflection, product, item, MIRRORING[view]);
  const blurred = resizeImage(reflection, {
    width: product.width / BLUR_FACTOR,
    height: product.height / BLUR_FACTOR,
  });
  const box = maskBounds(alphaOf(blurred), 1);
  if (box) pasteProduct(image, { image: crop(blurred, box), box }, wholeRect(blurred));
}
