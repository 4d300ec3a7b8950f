// A look is one pass of the network over a rect of the source: { rect, mask }.
import { resizeMask } from '../../../imaging/resize.js';
import { runNetwork } from '../network.js';
import { toGrid } from '../rects.js';
import { viewOf } from '../workingPhoto.js';

const SIDE = 256;
export const LOOK_SIZE = { width: SIDE, height: SIDE };
const DOUBT_FLOOR = 0.02;
const DOUBT_POWER = 1;
const FIRST_WEIGHT = 1;

function mirror({ data, width, height }) {
  const pixels = data.length === width * height ? data : new Uint32Array(data.buffer);
  for (let row = 0; row < pixels.length; row += width) pixels.subarray(row, row + width).reverse();
}

export async function takeLook(photo, rect, { mirrored }) {
  const view = viewOf(photo, rect, LOOK_SIZE);
  if (mirrored) mirror(view);
  const mask = await runNetwork(view);
  if (mirrored) mirror(mask);
  return { rect, mask };
}

const fileOf = (place) => `look${place}.mask`;

/** The state and file that add the last of `looks` to those that readLooks gives. */
export const storeLooks = (looks) => ({
  state: { lookRects: looks.map(({ rect }) => rect) },
  files: { [fileOf(looks.length - 1)]: looks.at(-1).mask.data },
});

export const readLooks = (job) =>
  Promise.all(
    job.state.lookRects.map(async (rect, place) => ({
      rect,
      mask: { data: await job.read(fileOf(place)), ...LOOK_SIZE },
    })),
  );

/** From 0, when every pixel is clearly in or out, to 1, when none is clearly in. */
export function doubtOf({ data }) {
  let unsure = 1;
  let total = 1;
  for (let i = 0; i < data.length; i++) {
    unsure += Math.min(data[i], 255 - data[i]);
    total += data[i];
  }
  return unsure / total;
}

/** The looks' mean over a rect of the source, as a mask of `size`. A look counts for less the more it doubts. */
export function combineLooks(looks, rect, size) {
  const sums = new Float32Array(size.width * size.height);
  const weights = new Float32Array(sums.length);
  for (const look of looks) {
    const weight = (look === looks[0] ? FIRST_WEIGHT : 1) / (doubtOf(look.mask) + DOUBT_FLOOR) ** DOUBT_POWER;
    const { data } = resizeMask(look.mask, size, toGrid(rect, look.rect, LOOK_SIZE));
    const seen = toGrid(look.rect, rect, size);
    const right = Math.min(size.width, Math.round(seen.x + seen.width));
    const bottom = Math.min(size.height, Math.round(seen.y + seen.height));
    for (let y = Math.max(0, Math.round(seen.y)); y < bottom; y++)
      for (let x = Math.max(0, Math.round(seen.x)), i = y * size.width + x; x < right; x++, i++) {
        sums[i] += data[i] * weight;
        weights[i] += weight;
      }
  }
  const data = new Uint8Array(sums.length);
  for (let i = 0; i < data.length; i++) if (weights[i] > 0) data[i] = sums[i] / weights[i] + 0.5;
  return { data, ...size };
}
