// Tells the backdrop from things that stand on it. Shadows and reflections fade into the backdrop, while a
// thing has an outline, so the backdrop is whatever can be reached without crossing an edge.
import { connectedParts } from '../../imaging/regions.js';
import { findEdges } from './edges.js';
import { paletteOf } from './palette.js';
import { grown, pixelsWhere } from './pixelSets.js';

// Edges are thickened by this many pixels, to close the gaps where an outline is faint.
const EDGE_REACH = 2;
// Relative to the largest patch.
const WIDE_PATCH = 0.15;

// The inside of a handle or ring cannot be reached, so it is judged by its colors.
function patchesSeenThroughProduct({ labels, parts }, outside, colors) {
  const gaps = connectedParts(outside, 1);
  const familiar = new Int32Array(parts.length + 1);
  for (let pixel = 0; pixel < labels.length; pixel++) {
    const isInGap = labels[pixel] && gaps.labels[pixel] !== gaps.parts[0].label;
    if (isInGap && colors.hasInShade(pixel)) familiar[labels[pixel]]++;
  }
  return parts.filter(({ label, area }) => familiar[label] >= area / 2);
}

/** `outside` is all that lies outside the product, and `plain` the part of it where nothing is suspected. */
export function findBackdrop(image, outside, plain) {
  const walls = grown(findEdges(image, outside, plain), EDGE_REACH);
  const patches = connectedParts(
    pixelsWhere(image, (pixel) => outside.data[pixel] && !walls.data[pixel]),
    1,
  );
  const { labels, parts } = patches;

  const isBackdrop = new Uint8Array(parts.length + 1);
  for (const { label, area } of parts) isBackdrop[label] = area >= WIDE_PATCH * parts[0].area;
  const colors = paletteOf(
    image,
    pixelsWhere(image, (pixel) => isBackdrop[labels[pixel]] && plain.data[pixel]),
  );
  for (const { label } of patchesSeenThroughProduct(patches, outside, colors)) isBackdrop[label] = 1;

  return {
    colors,
    pixels: grown(
      pixelsWhere(image, (pixel) => isBackdrop[labels[pixel]]),
      EDGE_REACH + 1,
    ),
  };
}
