import { decode, encode } from 'npm:@jsquash/jpeg@2.2.0';
import { readColorProfile } from './colorProfile.js';
import { convertToSrgb } from './convertToSrgb.js';

// MozJPEG's default trellis search takes ten times as long, for a slightly smaller file.
const FAST_BASELINE = { baseline: true, progressive: false, optimize_coding: false };

/** Gives sRGB, whatever color space the file is tagged with. */
export async function decodeJpeg(bytes) {
  const { data, width, height } = await decode(bytes);
  const profile = readColorProfile(bytes);
  if (profile) convertToSrgb({ data }, profile);
  return { data, width, height };
}

/** Color stays at full resolution unless `halveChroma` is set, since halving smears small red or blue text. */
export async function encodeJpeg(image, { quality = 92, halveChroma = false } = {}) {
  const chroma = { auto_subsample: false, chroma_subsample: halveChroma ? 2 : 1 };
  return new Uint8Array(await encode(image, { ...FAST_BASELINE, ...chroma, quality }));
}
