import { decodeJpeg } from '../../imaging/jpeg.js';
import { crop } from '../../imaging/pixels.js';
import { connectedParts, maskArea, maskBounds } from '../../imaging/regions.js';
import { resizeImage, resizeMask } from '../../imaging/resize.js';
import { StepFailure } from '../stepFailure.js';
import { cutoutFiles } from './cutoutFile.js';
import { runNetwork } from './network.js';

const SIZE = 256;

const segment = (image, size) => runNetwork(resizeImage(image, { width: size, height: size }));

async function readSource(job) {
  const bytes = await job.read('source.jpg');
  return decodeJpeg(bytes).catch(() => Promise.reject(new StepFailure('bad_photo')));
}

async function locate(job) {
  const mask = await segment(await readSource(job), SIZE);
  if (maskArea(mask) < 0.002 * mask.data.length) throw new StepFailure('no_subject');
  return { next: 'refine', state: {}, files: { 'located.mask': mask.data } };
}

async function refine(job) {
  const source = await readSource(job);
  const coarse = { data: await job.read('located.mask'), width: SIZE, height: SIZE };
  const mask = resizeMask(coarse, source);
  for (let i = 0; i < mask.data.length; i++)
    mask.data[i] = Math.min(255, Math.max(0, (mask.data[i] - 128) * 6 + 128));
  const box = maskBounds(mask, 1);
  const image = crop(source, box);
  crop(mask, box).data.forEach((alpha, i) => (image.data[i * 4 + 3] = alpha));
  const state = {
    sourceWidth: source.width,
    sourceHeight: source.height,
    box,
    area: maskArea(mask),
    items: connectedParts(coarse).parts.length,
    touchesEdge:
      box.x === 0 ||
      box.y === 0 ||
      box.x + box.width === source.width ||
      box.y + box.height === source.height,
    confidence: maskArea(coarse, 230) / maskArea(coarse, 25),
  };
  return { next: null, state, files: cutoutFiles(image) };
}

export const finder = { steps: { locate, refine }, segment };
