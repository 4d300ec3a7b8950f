import { resizeImage } from '../../imaging/resize.js';
import { PIXELS_A_WORD } from '../../imaging/pixelSets.js';

const LONG_SIDE = 640;

/** A result at the size at which it is measured, which is also its thumbnail's. */
export function smallView(image) {
  const scale = Math.min(1, LONG_SIDE / Math.max(image.width, image.height));
  return resizeImage(image, {
    width: PIXELS_A_WORD * Math.round((image.width * scale) / PIXELS_A_WORD),
    height: Math.round(image.height * scale),
  });
}
