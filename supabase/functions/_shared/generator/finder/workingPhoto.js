// A smaller, uncompressed copy of the photo, which spares the middle steps from decoding the source.
import { halveImage } from '../../imaging/halve.js';
import { crop, wrapRgbaBytes } from '../../imaging/pixels.js';
import { resizeImage } from '../../imaging/resize.js';
import { toGrid } from './rects.js';

const FILE = 'working.rgba';
const MAX_PIXELS = 1200 * 1200;

function halvePhoto({ image, frame }) {
  const half = halveImage(image);
  const [width, height] = ['width', 'height'].map((side) => (frame[side] * 2 * half[side]) / image[side]);
  return { image: half, frame: { ...frame, width, height } };
}

/** A `rect` of the source at `size`, from a photo: { image, frame (the rect of the source it shows) }. */
export const viewOf = (photo, rect, size) =>
  resizeImage(photo.image, size, toGrid(rect, photo.frame, photo.image));

/** The state and files that keep a whole-pixel rect of the source for readWorkingPhoto. */
export function storeWorkingPhoto(source, rect) {
  const isWholeSource = rect.width === source.width && rect.height === source.height;
  const whole = { image: isWholeSource ? source : crop(source, rect), frame: rect };
  const { image, frame } = rect.width * rect.height > MAX_PIXELS ? halvePhoto(whole) : whole;
  const { data, ...size } = image;
  return { state: { working: { frame, size } }, files: { [FILE]: new Uint8Array(data.buffer) } };
}

export async function readWorkingPhoto(job) {
  const { frame, size } = job.state.working;
  return { image: wrapRgbaBytes(await job.read(FILE), size), frame };
}
