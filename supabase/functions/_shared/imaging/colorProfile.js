// Reads the kind of ICC profile that phones and cameras embed: three primaries and their tone curves.
import { jpegSegments, START_OF_SCAN } from './jpegSegments.js';

const APP2 = 0xe2;
const LABEL = 'ICC_PROFILE';
const LABEL_AND_NUMBERING = 14;
const TAG_TABLE = 128;

const textAt = (bytes, at, length) => String.fromCharCode(...bytes.subarray(at, at + length));
const fixedPoints = (view, at, count) =>
  Array.from({ length: count }, (_, index) => view.getInt32(at + 4 * index) / 65536);

function sampledCurve(view, at) {
  const count = view.getUint32(at + 8);
  const entry = (index) => view.getUint16(at + 12 + 2 * index);
  if (count < 2) return (value) => value ** (count === 0 ? 1 : entry(0) / 256);
  return (value) => {
    const place = value * (count - 1);
    const below = entry(Math.floor(place));
    return (below + (entry(Math.ceil(place)) - below) * (place % 1)) / 65535;
  };
}

function parametricCurve(view, at) {
  const kind = view.getUint16(at + 8);
  // The letters are those of the ICC specification.
  const [g, a = 1, b = 0, c = 0, d, e = 0, f = 0] = fixedPoints(view, at + 12, [1, 3, 4, 5, 7][kind]);
  const power = (value) => Math.max(0, a * value + b) ** g;
  return kind < 3 ? (value) => power(value) + c : (value) => (value >= d ? power(value) + e : c * value + f);
}

function channelsOf(profile) {
  const view = new DataView(profile.buffer, profile.byteOffset, profile.length);
  const offsets = new Map();
  for (let index = 0, at = TAG_TABLE + 4; index < view.getUint32(TAG_TABLE); index++, at += 12) {
    offsets.set(textAt(profile, at, 4), view.getUint32(at + 4));
  }
  if (![...'rgb'].every((name) => offsets.has(`${name}XYZ`) && offsets.has(`${name}TRC`))) return null;

  return [...'rgb'].map((name) => {
    const at = offsets.get(`${name}TRC`);
    const curve = (textAt(profile, at, 4) === 'para' ? parametricCurve : sampledCurve)(view, at);
    return {
      xyz: fixedPoints(view, offsets.get(`${name}XYZ`) + 8, 3),
      light: Float32Array.from({ length: 256 }, (_, level) => curve(level / 255)),
    };
  });
}

/** A JPEG's red, green and blue as `{ xyz, light }`, with the linear light of each level. Null if it names none. */
export function readColorProfile(jpeg) {
  for (const { marker, body } of jpegSegments(jpeg)) {
    if (marker === START_OF_SCAN) break;
    if (marker !== APP2 || textAt(body, 0, LABEL.length) !== LABEL) continue;
    try {
      return channelsOf(body.subarray(LABEL_AND_NUMBERING));
    } catch (error) {
      // Viewers ignore a damaged profile, so that is how the seller has seen this photo.
      if (error instanceof RangeError) break;
      throw error;
    }
  }
  return null;
}
