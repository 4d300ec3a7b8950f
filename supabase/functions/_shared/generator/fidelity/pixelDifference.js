import { resizeImage } from '../../imaging/resize.js';

const COMPARED_LONG_SIDE = 512;

// The mean absolute difference, 0–255, between the product's opaque pixels in the source and in a result.
export function pixelDifference(image, { image: product, box }, frame) {
  const scale = image.width / frame.width;
  const zoom = Math.min(1, scale, COMPARED_LONG_SIDE / Math.max(box.width, box.height));
  const size = { width: Math.ceil(box.width * zoom), height: Math.ceil(box.height * zoom) };
  const expected = resizeImage(product, size).data;
  const actual = resizeImage(image, size, {
    x: (box.x - frame.x) * scale,
    y: (box.y - frame.y) * scale,
    width: box.width * scale,
    height: box.height * scale,
  }).data;

  let total = 0;
  let count = 0;
  for (let at = 0; at < expected.length; at += 4) {
    if (expected[at + 3] < 255) continue;
    for (let channel = at; channel < at + 3; channel++)
      total += Math.abs(actual[channel] - expected[channel]);
    count += 3;
  }
  return count ? total / count : 0;
}
