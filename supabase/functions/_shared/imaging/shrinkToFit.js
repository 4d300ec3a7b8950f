import { resizeImage } from './resize.js';

/** A copy of the image, no longer than `longSide`. */
export function shrinkToFit(image, longSide) {
  const scale = Math.min(1, longSide / Math.max(image.width, image.height));
  return resizeImage(image, {
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  });
}
