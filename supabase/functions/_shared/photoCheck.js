import { imageMeta } from 'npm:image-meta@0.3.1';
import { PHOTO_LIMITS } from './catalog.js';
import { END_OF_IMAGE, jpegSegments, START_OF_SCAN } from './imaging/jpegSegments.js';

const { minShortSide, sourceLongSide } = PHOTO_LIMITS;
const MIN_PANORAMA_SHORT_SIDE = 16;
// Encoders write about ten. Each costs the decoder a pass over the whole image.
const MAX_SCANS = 100;

function headerOf(bytes) {
  try {
    return imageMeta(bytes);
  } catch {
    return {};
  }
}

function faultInSize({ width, height }) {
  const size = `The photo is ${width}×${height} px.`;
  const longSide = Math.max(width, height);
  if (longSide > sourceLongSide) return `${size} Its long side may be at most ${sourceLongSide} px.`;
  // Downscaling can take a panorama's short side below the limit that it passed on the device.
  const least = longSide === sourceLongSide ? MIN_PANORAMA_SHORT_SIDE : minShortSide;
  return Math.min(width, height) < least ? `${size} Its short side must be at least ${least} px.` : null;
}

/** Walks a JPEG's markers. The decoder would silently fill the rest of a cut-off file with gray. */
export function faultInScans(bytes) {
  let scans = 0;
  for (const { marker } of jpegSegments(bytes)) {
    if (marker === END_OF_IMAGE) return null;
    if (marker === START_OF_SCAN && ++scans > MAX_SCANS) return `The JPEG has over ${MAX_SCANS} scans.`;
  }
  return 'The photo is cut off.';
}

/** Says, without decoding, why these bytes cannot be a task's photo. Null if they can. */
export function faultInPhoto(bytes) {
  const header = headerOf(bytes);
  if (header.type !== 'jpg') return 'The uploaded file is not a JPEG photo.';
  return faultInSize(header) ?? faultInScans(bytes);
}
