import { alphaOf } from '../../imaging/pixels.js';
import { atLeast, shrunk } from '../../imaging/pixelSets.js';
import { productInFrame } from './productInFrame.js';

/** The mean absolute difference, 0–255, between the product's opaque pixels in the source and in `image`. */
export function pixelDifference(image, cutout, frame) {
  const expected = productInFrame(cutout, frame, image);
  const opaque = shrunk(atLeast(alphaOf(expected), 255), 1).data;
  let total = 0;
  let count = 0;
  for (let pixel = 0; pixel < opaque.length; pixel++) {
    if (!opaque[pixel]) continue;
    for (let at = pixel * 4; at < pixel * 4 + 3; at++) total += Math.abs(image.data[at] - expected.data[at]);
    count += 3;
  }
  return count ? total / count : 0;
}
