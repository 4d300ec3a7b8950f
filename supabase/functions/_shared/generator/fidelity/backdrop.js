// Tells the backdrop from things that stand on it. Shadows and reflections fade into the backdrop, while a
// thing has an outline, so the backdrop is whatever can be reached without crossing an edge.
import { findEdges } from '../../imaging/edges.js';
import { coloredLike } from '../../imaging/palette.js';
import { all, any, grown, not, partsOf, selectLargestPart, shrunk } from '../../imaging/pixelSets.js';

const EDGE_KERNEL_RADIUS = 1;
// Edges are thickened by this many pixels, to close the gaps where an outline is faint.
const EDGE_REACH = 2;
// Relative to the largest patch.
const WIDE_PATCH = 0.15;
// Relative to the image.
const WIDE_SCENERY = 0.04;
// In pixels: how far the network's mask spills past an outline.
const SPILL = 10;
const CONCAVITY_RADIUS = 28;

// Holes and narrow concavities are cut off from the backdrop by the product itself, so only color can classify them.
function findConcavities(outside) {
  const openArea = selectLargestPart(shrunk(outside, CONCAVITY_RADIUS));
  return all(outside, not(grown(openArea, CONCAVITY_RADIUS)));
}

// Tiles or coarse grain are all edges, but they are wide and run out of the image.
function busyScenery(unreached) {
  const { width, height } = unreached;
  const runsOut = (bounds) =>
    !bounds.x || !bounds.y || bounds.x + bounds.width === width || bounds.y + bounds.height === height;
  return partsOf(unreached).where(
    ({ area, bounds }) => area >= WIDE_SCENERY * width * height && runsOut(bounds),
  );
}

/**
 * `outside` is all that lies outside the product, and `plain` the part of it where the network sees nothing.
 * Gives the pixels that an edge fences off from the backdrop, and those with the backdrop's colors.
 */
export function findBackdrop(image, outside, plain) {
  const edges = all(shrunk(outside, 1), findEdges(image, plain, EDGE_KERNEL_RADIUS));
  const patches = partsOf(all(outside, not(grown(edges, EDGE_REACH))));
  const wide = patches.where(({ area }) => area >= WIDE_PATCH * patches.parts[0].area);
  const upToEdges = (set) => grown(set, EDGE_REACH + 1);

  const busy = busyScenery(all(plain, not(upToEdges(wide))));
  const colors = coloredLike(image, all(plain, any(wide, busy)));
  const reached = any(
    upToEdges(wide),
    all(any(grown(busy, SPILL), findConcavities(outside)), colors.alikeInShade),
  );
  return { fencedOff: not(reached), ...colors };
}
