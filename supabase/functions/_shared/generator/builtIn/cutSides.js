import { HALF } from '../../imaging/regions.js';

// A mask fades over its last few pixels, so a side is read a little way in.
const INSET = 3;
// As a share of the product's longer side.
const SHORTEST_CUT = 0.15;

/** The sides on which the photo's edge cuts through the product, rather than just grazing it. */
export function cutSides({ image, box }, { sourceWidth, sourceHeight }) {
  const { data, width, height } = image;
  function isCut(gap, first, stride, length) {
    let solid = 0;
    for (let i = 0; i < length; i++) if (data[(first + i * stride) * 4 + 3] >= HALF) solid++;
    return Math.abs(gap) <= INSET && solid >= SHORTEST_CUT * Math.max(width, height);
  }
  return {
    left: isCut(box.x, INSET, width, height),
    right: isCut(sourceWidth - box.x - width, width - 1 - INSET, width, height),
    top: isCut(box.y, INSET * width, 1, width),
    bottom: isCut(sourceHeight - box.y - height, (height - 1 - INSET) * width, 1, width),
  };
}
