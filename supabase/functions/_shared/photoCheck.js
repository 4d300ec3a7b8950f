import { Buffer } from 'node:buffer';
import { imageMeta } from 'npm:image-meta@0.3.1';
import { PHOTO_LIMITS } from './catalog.js';

const { minShortSide, sourceLongSide } = PHOTO_LIMITS;
const MIN_PANORAMA_SHORT_SIDE = 16;
// Encoders write about ten. Each costs the decoder a pass over the whole image.
const MAX_SCANS = 100;
const START_OF_SCAN = '\xff\xda';
const END_OF_IMAGE = '\xff\xd9';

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

export function faultInScans(bytes) {
  const [, ...scans] = Buffer.from(bytes)
    .toString('latin1')
    .split(START_OF_SCAN, MAX_SCANS + 2);
  if (scans.length > MAX_SCANS) return `The JPEG has over ${MAX_SCANS} scans.`;
  // The decoder would silently fill the rest with gray.
  return scans.at(-1)?.includes(END_OF_IMAGE) ? null : 'The photo is cut off.';
}

/** Says, without decoding, why these bytes cannot be a task's photo. Null if they can. */
export function faultInPhoto(bytes) {
  const header = headerOf(bytes);
  if (header.type !== 'jpg') return 'The uploaded file is not a JPEG photo.';
  return faultInSize(header) ?? faultInScans(bytes);
}
