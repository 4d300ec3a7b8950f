// A set of pixels is a mask that holds only 0 and 1.
import { connectedParts } from '../../imaging/regions.js';

export function pixelsWhere({ width, height }, isMember) {
  const data = new Uint8Array(width * height);
  for (let pixel = 0; pixel < data.length; pixel++) if (isMember(pixel)) data[pixel] = 1;
  return { data, width, height };
}

function spread({ data, width, height }, value) {
  const result = data.slice();
  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      if (x > 0 && data[pixel] !== data[pixel - 1]) result[pixel] = result[pixel - 1] = value;
      if (y > 0 && data[pixel] !== data[pixel - width]) result[pixel] = result[pixel - width] = value;
    }
  }
  return { data: result, width, height };
}

export const grown = (set, pixels = 1) => spread(pixels > 1 ? grown(set, pixels - 1) : set, 1);
export const shrunk = (set, pixels = 1) => spread(pixels > 1 ? shrunk(set, pixels - 1) : set, 0);

/** The connected parts of `set` that have a pixel in `anchors`. */
export function partsTouching(set, anchors) {
  const { labels, parts } = connectedParts(set, 1);
  const touches = new Uint8Array(parts.length + 1);
  for (let pixel = 0; pixel < labels.length; pixel++) touches[labels[pixel]] |= anchors.data[pixel];
  return pixelsWhere(set, (pixel) => set.data[pixel] && touches[labels[pixel]]);
}

/** The level, 0–255, that `share` of the set's pixels do not exceed in `levels`. */
export function quantile(levels, { data }, share) {
  const counts = new Int32Array(256);
  for (let pixel = 0; pixel < data.length; pixel++) counts[levels[pixel]] += data[pixel];
  let remaining = share * counts.reduce((sum, count) => sum + count);
  return counts.findIndex((count) => (remaining -= count) <= 0);
}
