// The network scores saliency, so it drops thin or pale parts and second items, and fills rings.
// These corrections come from the photo's edges instead.
import { findEdges } from '../../../imaging/edges.js';
import { coloredLike } from '../../../imaging/palette.js';
import { any, atLeast, not, partsOf, PIXELS_A_WORD } from '../../../imaging/pixelSets.js';
import { HALF } from '../../../imaging/regions.js';
import { resizeMask } from '../../../imaging/resize.js';
import { fusePasses } from '../inference/fusePasses.js';
import { findCandidateMask, requireBounds } from '../productBounds.js';
import { fromGrid, gridFor, toGrid } from '../rects.js';
import { viewOf } from '../workingPhoto.js';
import { EDGE_RESPONSE_RADIUS, findEnclosedRegions } from './enclosedRegions.js';
import { findFalseHoles } from './falseHoles.js';
import { findMissedHoles } from './missedHoles.js';
import { findMissedParts } from './missedParts.js';

const GRID_SIDE = 480;
// In pixels. Smaller edge components are sensor noise or texture.
const MIN_EDGE_AREA = 24;
// Below certainty, so the graph cut can still trim a correction to the edges.
const PART_PROBABILITY = 220;

function analyzeScene(image, probabilities) {
  const foreground = atLeast(findCandidateMask(image, probabilities), HALF);
  const allEdges = partsOf(findEdges(image, not(foreground), EDGE_RESPONSE_RADIUS));
  const edges = allEdges.where(({ area }) => area >= MIN_EDGE_AREA);
  const enclosed = findEnclosedRegions({ image, foreground, edges }, EDGE_RESPONSE_RADIUS);
  const backdropColored = coloredLike(image, not(any(foreground, enclosed, edges))).alike;
  return { image, probabilities, foreground, edges, enclosed, backdropColored };
}

/**
 * Analyzes `rect` of the source. Returns the pixel sets `parts` and `holes`, which cover `rect`, and the `bounds`
 * of the corrected product in source pixels.
 */
export function findCorrections(photo, passes, rect) {
  const size = gridFor(rect, GRID_SIDE);
  size.width = PIXELS_A_WORD * Math.ceil(size.width / PIXELS_A_WORD);
  const scene = analyzeScene(viewOf(photo, rect, size), fusePasses(passes, rect, size));
  const parts = any(findMissedParts(scene), findFalseHoles(scene));
  const holes = findMissedHoles(scene);
  const bounds = fromGrid(requireBounds(any(scene.foreground, parts)), rect, size);
  return { rect, parts, holes, bounds };
}

/** Returns a corrected copy of `probabilities`, a mask that covers `frame` of the source. */
export function applyCorrections(probabilities, frame, { rect, parts, holes }) {
  function resampleToFrame(set, value) {
    const mask = { ...set, data: set.data.map((isMember) => isMember * value) };
    return resizeMask(mask, probabilities, toGrid(frame, rect, set)).data;
  }
  const partProbabilities = resampleToFrame(parts, PART_PROBABILITY);
  const holeProbabilities = resampleToFrame(holes, 255);
  const data = probabilities.data.map((probability, index) =>
    Math.min(Math.max(probability, partProbabilities[index]), 255 - holeProbabilities[index]),
  );
  return { ...probabilities, data };
}
