// A smaller, uncompressed copy of the photo, which spares the middle steps from decoding the source.
import { crop } from '../../imaging/pixels.js';
import { resizeImage } from '../../imaging/resize.js';
import { toGrid } from './rects.js';

const FILE = 'working.rgba';
const MAX_PIXELS = 1200 * 1200;

// Averages blocks of four opaque pixels, two channels at a time. An odd last row or column is repeated.
function halve({ data, width, height }) {
  const pixels = new Uint32Array(data.buffer, data.byteOffset, width * height);
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const halved = new Uint32Array(size.width * size.height);
  const mean = (a, b, c, d) =>
    (((a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff) + 0x20002) >> 2) & 0xff00ff;
  for (let y = 0, out = 0; y < height; y += 2) {
    const below = y + 1 < height ? width : 0;
    for (let x = 0, i = y * width; x < width; x += 2, i += 2) {
      const beside = x + 1 < width ? 1 : 0;
      const a = pixels[i];
      const b = pixels[i + beside];
      const c = pixels[i + below];
      const d = pixels[i + below + beside];
      halved[out++] = mean(a, b, c, d) | (mean(a >> 8, b >> 8, c >> 8, d >> 8) << 8);
    }
  }
  return { data: new Uint8ClampedArray(halved.buffer), ...size };
}

function halvePhoto({ image, frame }) {
  const half = halve(image);
  const [width, height] = ['width', 'height'].map((side) => (frame[side] * 2 * half[side]) / image[side]);
  return { image: half, frame: { ...frame, width, height } };
}

/** A `rect` of the source at `size`, from a photo: { image, frame (the rect of the source it shows) }. */
export function viewOf(photo, rect, size) {
  const part = toGrid(rect, photo.frame, photo.image);
  const farLarger = part.width >= 3 * size.width && part.height >= 3 * size.height;
  return farLarger ? viewOf(halvePhoto(photo), rect, size) : resizeImage(photo.image, size, part);
}

/** The state and files that keep a whole-pixel rect of the source for readWorkingPhoto. */
export function storeWorkingPhoto(source, rect) {
  const whole = { image: crop(source, rect), frame: rect };
  const { image, frame } = rect.width * rect.height > MAX_PIXELS ? halvePhoto(whole) : whole;
  const { data, ...size } = image;
  return { state: { working: { frame, size } }, files: { [FILE]: new Uint8Array(data.buffer) } };
}

export async function readWorkingPhoto(job) {
  const { frame, size } = job.state.working;
  return { image: { data: new Uint8ClampedArray(await job.read(FILE)), ...size }, frame };
}
