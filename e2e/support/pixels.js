// Reads images with sharp, which shares no code with the app's decoders.
import sharp from 'sharp';

/** `{ data, width, height }` in RGB, from bytes or a sharp pipeline. */
export async function pixelsOf(image) {
  const pipeline = ArrayBuffer.isView(image) ? sharp(Buffer.from(image), { ignoreIcc: true }) : image;
  const { data, info } = await pipeline
    .removeAlpha()
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function colorAt({ data, width }, x, y) {
  const at = 3 * (Math.floor(y) * width + Math.floor(x));
  return [...data.subarray(at, at + 3)];
}

export const colorDistance = (one, other) => Math.max(...one.map((value, at) => Math.abs(value - other[at])));

/** Per channel, 0–255. */
export function meanDifference({ data: one }, { data: other }) {
  if (one.length !== other.length) throw new Error('The images differ in size.');
  let total = 0;
  for (let at = 0; at < one.length; at++)
    total += one[at] > other[at] ? one[at] - other[at] : other[at] - one[at];
  return total / one.length;
}
