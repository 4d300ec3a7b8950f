// Where the product goes in a result, given as the frame: the rect of the source that the result covers.
import { goalOf } from '../../catalog.js';

const SQUARE = { width: 2000, height: 2000 };
const PORTRAIT = { width: 1600, height: 2000 };

// One entry per attempt, so that a retry is cropped differently.
const MARKETPLACE_FILLS = [0.86, 0.855, 0.87];
const CATALOG_ZOOMS = [1, 0.94, 1.04];

// Shares of a catalog image. The limit on area keeps a boxy product from crowding out the scene.
const CATALOG_LIMITS = { width: 0.76, height: 0.68, area: 0.27 };
// The share of the free height that is above the product.
const ROOM_ABOVE = { level: 0.56, raised: 0.58, overhead: 0.5 };
// A cut side reaches this many source pixels past the image's edge, so that its faded rim is out of sight.
const OVERHANG = 3;

function layOut(box, size, scale, before) {
  const width = size.width / scale;
  const height = size.height / scale;
  const x = box.x - (width - box.width) * before.x;
  const y = box.y - (height - box.height) * before.y;
  return { size, frame: { x, y, width, height } };
}

function withoutCutRims({ x, y, width, height }, cut) {
  const [left, right, top, bottom] = [cut.left, cut.right, cut.top, cut.bottom].map((isCut) =>
    isCut ? OVERHANG : 0,
  );
  return { x: x + left, y: y + top, width: width - left - right, height: height - top - bottom };
}

// A side that the photo cut off is set against the image's edge, where it reads as a crop and not as damage.
function roomBefore(isCutBefore, isCutAfter, usual) {
  if (isCutBefore === isCutAfter) return usual;
  return isCutBefore ? 0 : 1;
}

/** Returns { size, frame }. `cut` says on which sides the photo's edge cuts the product. */
export function frameProduct(product, { background, attempt, view, cut }) {
  const forAttempt = (choices) => choices[(attempt - 1) % choices.length];
  if (goalOf(background) === 'marketplace') {
    const { box } = product;
    const scale = (SQUARE.width * forAttempt(MARKETPLACE_FILLS)) / Math.max(box.width, box.height);
    return layOut(box, SQUARE, scale, { x: 0.5, y: 0.5 });
  }

  const size = product.box.width > product.box.height ? SQUARE : PORTRAIT;
  const box = withoutCutRims(product.box, cut);
  const scale = Math.min(
    (size.width * CATALOG_LIMITS.width) / box.width,
    (size.height * CATALOG_LIMITS.height) / box.height,
    Math.sqrt((size.width * size.height * CATALOG_LIMITS.area) / product.area),
  );
  return layOut(box, size, scale * forAttempt(CATALOG_ZOOMS), {
    x: roomBefore(cut.left, cut.right, 0.5),
    y: roomBefore(cut.top, cut.bottom, ROOM_ABOVE[view]),
  });
}
