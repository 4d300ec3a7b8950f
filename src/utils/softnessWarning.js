import { PHOTO_LIMITS } from '../../supabase/functions/_shared/catalog.js';

// A product ends up about this long in a marketplace image.
const PRODUCT_LENGTH = 1750;
export const MAX_SHARP_ENLARGEMENT = 2;
// Even a close shot leaves room around the product.
const LIKELY_SHARE_OF_PHOTO = 0.8;

const looksSoft = (length) => PRODUCT_LENGTH / length > MAX_SHARP_ENLARGEMENT;

/** Why the result may not be sharp, or null. */
export function softnessWarning({ width, height }, productBox) {
  if (productBox) {
    const length = Math.round(Math.max(productBox.width * width, productBox.height * height));
    return looksSoft(length)
      ? `The product is only ${length} px long, so it may look soft. Try a closer photo.`
      : null;
  }
  if (Math.min(width, height) < PHOTO_LIMITS.minShortSide) {
    return `This panorama shrank to ${width} × ${height} px, so the product may look soft. Crop it first.`;
  }
  return looksSoft(Math.max(width, height) * LIKELY_SHARE_OF_PHOTO)
    ? `This photo is only ${width} × ${height} px, so the product may look soft. Try a larger one.`
    : null;
}
