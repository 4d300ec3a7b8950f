// Where the product goes in a result, given as the frame: the rect of the source that the result covers.
import { goalOf } from '../../catalog.js';

const SQUARE = { width: 2000, height: 2000 };
const PORTRAIT = { width: 1600, height: 2000 };

// One entry per attempt, so that a retry is cropped differently.
const MARKETPLACE_FILLS = [0.86, 0.855, 0.87];
const CATALOG_ZOOMS = [1, 0.94, 1.04];

// Shares of a catalog image. The limit on area keeps a boxy product from crowding out the scene.
const CATALOG_LIMITS = { width: 0.76, height: 0.68, area: 0.27 };
const ROOM_ABOVE = 0.6;

function layOut(box, size, scale, roomBefore) {
  const width = size.width / scale;
  const height = size.height / scale;
  const x = box.x - (width - box.width) * roomBefore.x;
  const y = box.y - (height - box.height) * roomBefore.y;
  return { ...size, frame: { x, y, width, height } };
}

function solidArea({ data }) {
  let sum = 0;
  for (let i = 3; i < data.length; i += 4) sum += data[i];
  return sum / 255;
}

/** Returns { width, height, frame }. `centered` suits a product that lies flat and so has no base. */
export function frameProduct(cutout, background, attempt, { centered = false } = {}) {
  const { box } = cutout;
  const forAttempt = (choices) => choices[(attempt - 1) % choices.length];
  if (goalOf(background) === 'marketplace') {
    const scale = (SQUARE.width * forAttempt(MARKETPLACE_FILLS)) / Math.max(box.width, box.height);
    return layOut(box, SQUARE, scale, { x: 0.5, y: 0.5 });
  }

  const size = box.width > box.height ? SQUARE : PORTRAIT;
  const scale = Math.min(
    (size.width * CATALOG_LIMITS.width) / box.width,
    (size.height * CATALOG_LIMITS.height) / box.height,
    Math.sqrt((size.width * size.height * CATALOG_LIMITS.area) / solidArea(cutout.image)),
  );
  return layOut(box, size, scale * forAttempt(CATALOG_ZOOMS), { x: 0.5, y: centered ? 0.5 : ROOM_ABOVE });
}
