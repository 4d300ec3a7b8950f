// Finds small holes that the network opened in a solid product, such as a toy's dark eye.
import { atLeast, grown, not, partsOf, sizeOf } from '../../../imaging/pixelSets.js';
import { wholeRect } from '../../../imaging/regions.js';
import { reachesBorder } from '../rects.js';

// Relative to the product's area.
const MAX_HOLE_AREA = 0.01;
const UNCERTAIN_PROBABILITY = 24;

/** Returns the holes in the foreground that the network is uncertain of and that lack the backdrop's colors. */
export function findFalseHoles({ probabilities, foreground, backdropColored }) {
  const maxArea = MAX_HOLE_AREA * sizeOf(foreground);
  const holes = partsOf(not(foreground));
  const uncertainAreas = holes.overlapsWith(atLeast(probabilities, UNCERTAIN_PROBABILITY));
  const backdropColoredAreas = holes.overlapsWith(backdropColored);
  const falseHoles = holes.where(
    ({ label, area, bounds }) =>
      area <= maxArea &&
      !reachesBorder(bounds, wholeRect(foreground)) &&
      uncertainAreas[label] > area / 2 &&
      backdropColoredAreas[label] < area / 2,
  );
  return grown(falseHoles, 1);
}
