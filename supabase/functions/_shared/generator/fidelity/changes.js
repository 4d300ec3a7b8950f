// Where a result has gained or lost product. The network alone is too loose for a 5% limit: it takes in
// shadows and misses thin parts. So a pixel counts as changed only when two kinds of evidence agree.
import { alphaOf } from '../../imaging/pixels.js';
import { HALF } from '../../imaging/regions.js';
import { findBackdrop } from './backdrop.js';
import {
  all,
  any,
  atLeast,
  grown,
  not,
  partsOf,
  quantile,
  shrunk,
  withoutHairlines,
} from '../../imaging/pixelSets.js';

const FAINTEST_ALPHA = 13;
// Levels of the network's mask.
const MAYBE_PRODUCT = 24;
const LIKELY_PRODUCT = 64;
// A generative model returns even kept pixels a little off, so a mismatch is judged against the usual one.
const MISMATCH = { least: 8, most: 32, overUsual: 4 };

// Outside the outline, two of: the network finds product there, an edge fences it off, its color is foreign.
function addedPixels({ inside, outside }, found, { fencedOff, alike, alikeInShade }) {
  const suspect = any(all(found, fencedOff), all(found, not(alikeInShade)), all(fencedOff, not(alike)));
  // A vein is too thin to count, and a thing that stands apart is scenery unless the network finds it.
  const things = partsOf(withoutHairlines(any(suspect, not(outside)), 2));
  const anchored = things.overlapsWith(any(inside, found));
  const proven = all(
    outside,
    things.where(({ label }) => anchored[label] > 0),
  );
  // The outline's own soft pixels prove nothing, and follow their neighbors.
  return any(proven, all(grown(proven, 2), not(outside), not(inside)));
}

// How far each pixel is from any color that the product could have over some backdrop.
function mismatchOf(actual, expected) {
  const data = new Uint8Array(actual.width * actual.height);
  for (let pixel = 0, at = 0; pixel < data.length; pixel++, at += 4) {
    const alpha = expected.data[at + 3];
    if (alpha < HALF) continue;
    for (let channel = at; channel < at + 3; channel++) {
      const fromBehind = actual.data[channel] - (((expected.data[channel] * alpha) / 255) | 0);
      data[pixel] = Math.max(data[pixel], -fromBehind, fromBehind - (255 - alpha));
    }
  }
  return { ...actual, data };
}

// Inside the outline: it no longer matches the source, and has the backdrop's color or is not found.
function removedPixels({ inside }, found, { alikeInShade }, mismatch) {
  const core = shrunk(inside, 1);
  const limit = Math.min(MISMATCH.most, MISMATCH.least + MISMATCH.overUsual * quantile(mismatch, core, 0.5));
  const suspect = all(atLeast(mismatch, limit), any(alikeInShade, not(found)));
  // A hairline is softened print or outline, and not a hole.
  const proven = all(core, withoutHairlines(any(suspect, not(inside)), 1));
  return all(suspect, grown(proven, 1));
}

/** Compares a result with the cut-out and with the network's mask of the result, all on one grid. */
export function findChanges(actual, expected, networkMask) {
  const alpha = alphaOf(expected);
  const zones = { inside: atLeast(alpha, HALF), outside: not(grown(atLeast(alpha, FAINTEST_ALPHA), 1)) };
  const found = atLeast(networkMask, LIKELY_PRODUCT);
  const backdrop = findBackdrop(
    actual,
    zones.outside,
    all(zones.outside, not(atLeast(networkMask, MAYBE_PRODUCT))),
  );
  return {
    product: zones.inside,
    added: addedPixels(zones, found, backdrop),
    removed: removedPixels(zones, found, backdrop, mismatchOf(actual, expected)),
  };
}
