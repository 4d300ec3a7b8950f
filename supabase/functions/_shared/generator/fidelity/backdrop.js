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
// Relative to the image.
const WIDE_SCENERY = 0.04;
// In pixels: how far the network's mask spills past an outline.
const SPILL = 10;

function pixelsOfParts(size, labels, parts) {
  const isChosen = new Uint8Array(labels.length);
  for (const { label } of parts) isChosen[label] = 1;
  return pixelsWhere(size, (pixel) => isChosen[labels[pixel]]);
}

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

// Tiles or coarse grain are all edges. They run out of the image, and the network sees nothing in them.
function busyScenery(plain, reached) {
  const { width, height } = plain;
  const { labels, parts } = connectedParts(
    pixelsWhere(plain, (pixel) => plain.data[pixel] && !reached.data[pixel]),
    1,
  );
  const runsOut = (bounds) =>
    !bounds.x || !bounds.y || bounds.x + bounds.width === width || bounds.y + bounds.height === height;
  return pixelsOfParts(
    plain,
    labels,
    parts.filter(({ area, bounds }) => area >= WIDE_SCENERY * width * height && runsOut(bounds)),
  );
}

/** `outside` is all that lies outside the product, and `plain` the part of it where nothing is suspected. */
export function findBackdrop(image, outside, plain) {
  const walls = grown(findEdges(image, outside, plain), EDGE_REACH);
  const patches = connectedParts(
    pixelsWhere(image, (pixel) => outside.data[pixel] && !walls.data[pixel]),
    1,
  );
  const { labels, parts } = patches;

  const wide = pixelsOfParts(
    image,
    labels,
    parts.filter(({ area }) => area >= WIDE_PATCH * parts[0].area),
  );
  const reached = grown(wide, EDGE_REACH + 1);
  const busy = busyScenery(plain, reached);
  const colors = paletteOf(
    image,
    pixelsWhere(image, (pixel) => (wide.data[pixel] || busy.data[pixel]) && plain.data[pixel]),
  );
  const nearBusy = grown(busy, SPILL);
  const seenThrough = grown(
    pixelsOfParts(image, labels, patchesSeenThroughProduct(patches, outside, colors)),
    EDGE_REACH + 1,
  );

  const pixels = pixelsWhere(
    image,
    (pixel) =>
      reached.data[pixel] || seenThrough.data[pixel] || (nearBusy.data[pixel] && colors.hasInShade(pixel)),
  );
  return { colors, pixels };
}
