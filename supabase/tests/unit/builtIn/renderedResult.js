import { runResult } from '../../../../scripts/lib/localPipeline.js';
import { decodeJpeg } from '../../../functions/_shared/imaging/jpeg.js';
import { crop } from '../../../functions/_shared/imaging/pixels.js';

/** Runs the generator on a finished cut-out chain. Returns the decoded `image` and its `frame`. */
export async function renderResult(cutoutChain, background, options) {
  const { state, files } = await runResult(cutoutChain, background, { ...options, stopBefore: 'check' });
  return { image: await decodeJpeg(files['image.jpg']), frame: state.frame };
}

export function getMeanColor(image, rect) {
  const { data } = crop(image, rect);
  const sums = [0, 0, 0];
  for (let offset = 0; offset < data.length; offset += 4)
    for (let channel = 0; channel < 3; channel++) sums[channel] += data[offset + channel];
  return sums.map((sum) => sum / (rect.width * rect.height));
}

/** Returns the result's RGB at a position given in source pixels. */
export function getColorAtSource({ image, frame }, sourceX, sourceY) {
  const scale = image.width / frame.width;
  const x = Math.floor((sourceX - frame.x) * scale);
  const y = Math.floor((sourceY - frame.y) * scale);
  return getMeanColor(image, { x, y, width: 1, height: 1 });
}

export const getColorDistance = (first, second) =>
  Math.max(...first.map((level, channel) => Math.abs(level - second[channel])));
