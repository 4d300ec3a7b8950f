import { resizeImage } from '../../imaging/resize.js';

/** The cut-out alone, where it belongs in an image of `size` that covers `frame`. The rest is clear. */
export const productInFrame = ({ image, box }, frame, size) =>
  resizeImage(image, size, { ...frame, x: frame.x - box.x, y: frame.y - box.y });
