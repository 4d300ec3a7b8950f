// Trapped-ball segmentation: the backdrop is what a disk can reach from the image border without crossing an edge.
import { all, any, grown, not, partsOf } from '../../../imaging/pixelSets.js';
import { clamp } from '../../../imaging/ramp.js';
import { wholeRect } from '../../../imaging/regions.js';
import { reachesBorder } from '../rects.js';

export const EDGE_RESPONSE_RADIUS = 2;

// Horizontal, vertical and the two diagonals, each long enough to span an edge response.
const PROBE_OFFSETS = [
  [10, 0],
  [0, 10],
  [7, 7],
  [7, -7],
];
const COLOR_TOLERANCE = 8;

function isColorBetween({ data }, index, firstIndex, secondIndex) {
  for (let channel = 0; channel < 3; channel++) {
    const value = data[index * 4 + channel];
    const first = data[firstIndex * 4 + channel];
    const second = data[secondIndex * 4 + channel];
    if (value < Math.min(first, second) - COLOR_TOLERANCE) return false;
    if (value > Math.max(first, second) + COLOR_TOLERANCE) return false;
  }
  return true;
}

// A table's edge is a step between two backdrop colors, while an antenna differs from both of its sides.
function removeStepEdges(image, enclosed, backdrop) {
  const { width, height } = image;
  const getIndex = (x, y) => clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1);
  function isStepEdge(x, y) {
    return PROBE_OFFSETS.some(([offsetX, offsetY]) => {
      const firstIndex = getIndex(x - offsetX, y - offsetY);
      const secondIndex = getIndex(x + offsetX, y + offsetY);
      return (
        backdrop.data[firstIndex] &&
        backdrop.data[secondIndex] &&
        isColorBetween(image, getIndex(x, y), firstIndex, secondIndex)
      );
    });
  }
  for (let y = 0, index = 0; y < height; y++)
    for (let x = 0; x < width; x++, index++)
      if (enclosed.data[index] && isStepEdge(x, y)) enclosed.data[index] = 0;
  return enclosed;
}

/** Returns the pixels outside `foreground` that `edges` enclose. Gaps up to twice `ballRadius` count as closed. */
export function findEnclosedRegions({ image, foreground, edges }, ballRadius) {
  const ballCenters = partsOf(not(grown(any(foreground, edges), ballRadius)));
  const reachable = ballCenters.where(({ bounds }) => reachesBorder(bounds, wholeRect(image)));
  const backdrop = grown(reachable, ballRadius);
  return removeStepEdges(image, all(not(backdrop), not(foreground)), backdrop);
}
