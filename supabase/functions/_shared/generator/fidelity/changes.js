// Where a result has gained or lost product. The network alone is too loose for a 5% limit: it takes in
// shadows and misses thin parts. So a pixel counts as changed only when two kinds of evidence agree.
import { alphaOf } from '../../imaging/pixels.js';
import { HALF } from '../../imaging/regions.js';
import { findBackdrop } from './backdrop.js';
import { grown, partsTouching, pixelsWhere, quantile, shrunk } from './pixelSets.js';

const CLEAR_ALPHA = 12;
// Levels of the network's mask.
const SURELY_EMPTY = 24;
const LIKELY_PRODUCT = 64;
// A generative model returns even kept pixels a little off, so a mismatch is judged against the usual one.
const MISMATCH = { least: 7, most: 32, overUsual: 4 };

function zonesOf(expected) {
  const alpha = alphaOf(expected).data;
  const inside = pixelsWhere(expected, (pixel) => alpha[pixel] >= HALF);
  const outside = shrunk(pixelsWhere(expected, (pixel) => alpha[pixel] <= CLEAR_ALPHA));
  return { inside, core: shrunk(inside), outside };
}

// Outside the outline, two of: the network sees product, an edge fences it off, its color is foreign.
function addedPixels({ inside, outside }, found, backdrop) {
  const suspect = pixelsWhere(outside, (pixel) => {
    if (!outside.data[pixel]) return true;
    const isFound = found.data[pixel] >= LIKELY_PRODUCT;
    return backdrop.pixels.data[pixel]
      ? isFound && !backdrop.colors.hasInShade(pixel)
      : isFound || !backdrop.colors.has(pixel);
  });
  // A vein is too thin to count, and a thing that stands apart is scenery unless the network sees it.
  const anchors = pixelsWhere(outside, (pixel) => !outside.data[pixel] || found.data[pixel] >= HALF);
  const proven = partsTouching(grown(shrunk(suspect, 2), 2), anchors);
  // The outline's own soft pixels prove nothing, and follow their neighbors.
  const near = grown(
    pixelsWhere(outside, (pixel) => proven.data[pixel] && outside.data[pixel]),
    2,
  );
  return pixelsWhere(outside, (pixel) =>
    outside.data[pixel] ? proven.data[pixel] : near.data[pixel] && !inside.data[pixel],
  );
}

// How far each pixel is from any color that the product could have over some backdrop.
function mismatches(actual, expected) {
  const levels = new Uint8ClampedArray(actual.width * actual.height);
  for (let pixel = 0, at = 0; pixel < levels.length; pixel++, at += 4) {
    const alpha = expected.data[at + 3];
    if (alpha < HALF) continue;
    for (let channel = at; channel < at + 3; channel++) {
      const fromBehind = actual.data[channel] - (expected.data[channel] * alpha) / 255;
      levels[pixel] = Math.max(levels[pixel], -fromBehind, fromBehind - (255 - alpha));
    }
  }
  return levels;
}

// Inside the outline: it no longer matches the source, and has the backdrop's color or is not found.
function removedPixels({ inside, core }, found, backdrop, levels) {
  const limit = Math.min(MISMATCH.most, MISMATCH.least + MISMATCH.overUsual * quantile(levels, core, 0.5));
  const suspect = pixelsWhere(
    inside,
    (pixel) => levels[pixel] > limit && (backdrop.colors.hasInShade(pixel) || found.data[pixel] < HALF),
  );
  // A hairline of mismatch is softened print or outline, and not a hole.
  const wide = grown(shrunk(pixelsWhere(inside, (pixel) => suspect.data[pixel] || !inside.data[pixel])));
  const deep = grown(pixelsWhere(inside, (pixel) => wide.data[pixel] && core.data[pixel]));
  return pixelsWhere(inside, (pixel) => deep.data[pixel] && suspect.data[pixel]);
}

/** Compares a result with the cut-out on the same grid. `found` is the network's mask of the result. */
export function findChanges(actual, expected, found) {
  const zones = zonesOf(expected);
  const plain = pixelsWhere(actual, (pixel) => zones.outside.data[pixel] && found.data[pixel] < SURELY_EMPTY);
  const backdrop = findBackdrop(actual, zones.outside, plain);
  return {
    product: zones.inside,
    added: addedPixels(zones, found, backdrop),
    removed: removedPixels(zones, found, backdrop, mismatches(actual, expected)),
  };
}
