// Runs the real finder on an SVG drawing and measures its output.
import assert from 'node:assert/strict';
import { localJob, runCutout } from '../../../../scripts/lib/localPipeline.js';
import { productInFrame } from '../../../functions/_shared/generator/fidelity/productInFrame.js';
import { readCutout } from '../../../functions/_shared/generator/finder/cutoutFile.js';
import { encodeJpeg } from '../../../functions/_shared/imaging/jpeg.js';
import { wholeRect } from '../../../functions/_shared/imaging/regions.js';
import { drawMask, drawPhoto } from './drawing.js';

/** Returns the chain's `state`, and the cut-out as an `image` of the photo's size. */
export async function cutOutDrawing(shapes, options) {
  const photo = await drawPhoto(shapes);
  const { state, files, errorCode } = await runCutout(await encodeJpeg(photo), options);
  assert.equal(errorCode, null);
  const cutout = await readCutout(localJob(files, { cutout: state }));
  return { state, image: productInFrame(cutout, wholeRect(photo), photo) };
}

/** Returns the mean alpha of `image`, from 0 to 1, over the pixels that `shapes` fully cover. */
export async function measureOpacity(image, shapes) {
  const region = await drawMask(shapes);
  let alphaSum = 0;
  let pixelCount = 0;
  for (let index = 0; index < region.data.length; index++) {
    if (region.data[index] < 255) continue;
    alphaSum += image.data[index * 4 + 3];
    pixelCount++;
  }
  return alphaSum / (255 * pixelCount);
}

/** Returns the largest per-channel difference between `expectedColor` and the mean color of the translucent pixels. */
export function measureEdgeColorError({ data }, expectedColor) {
  const weightedSums = [0, 0, 0];
  let alphaSum = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3];
    if (alpha === 255) continue;
    alphaSum += alpha;
    for (let channel = 0; channel < 3; channel++) weightedSums[channel] += alpha * data[offset + channel];
  }
  return Math.max(...weightedSums.map((sum, channel) => Math.abs(sum / alphaSum - expectedColor[channel])));
}
