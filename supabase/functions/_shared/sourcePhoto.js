import { imageMeta } from 'npm:image-meta@0.3.1';
import { PHOTO_LIMITS } from './catalog.js';
import { StepFailure } from './generator/stepFailure.js';
import { download } from './storage.js';

const { minShortSide, sourceLongSide } = PHOTO_LIMITS;
const MIN_PANORAMA_SHORT_SIDE = 16;

export const sourceKeyOf = ({ userId, taskId }) => `${userId}/${taskId}/source.jpg`;

function headerOf(bytes) {
  try {
    return imageMeta(bytes);
  } catch {
    return {};
  }
}

function faultIn(bytes) {
  const { type, width, height } = headerOf(bytes);
  if (type !== 'jpg') return 'The uploaded file is not a JPEG photo.';
  const size = `The photo is ${width}×${height} px.`;
  const longSide = Math.max(width, height);
  if (longSide > sourceLongSide) return `${size} Its long side may be at most ${sourceLongSide} px.`;
  // Downscaling can take a panorama's short side below the limit that it passed on the device.
  const least = longSide === sourceLongSide ? MIN_PANORAMA_SHORT_SIDE : minShortSide;
  if (Math.min(width, height) < least) return `${size} Its short side must be at least ${least} px.`;
  return null;
}

/** The uploaded JPEG, once its header shows that it is safe to decode. */
export async function readSourcePhoto(folder) {
  const bytes = await download('sources', sourceKeyOf(folder));
  const fault = faultIn(bytes);
  if (fault) throw new StepFailure('bad_photo', fault);
  return bytes;
}
