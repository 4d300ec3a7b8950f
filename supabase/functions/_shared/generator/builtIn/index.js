// The built-in generator: frames the cut-out and sets it on a background.
import { encodeJpeg } from '../../imaging/jpeg.js';
import { readCutout } from '../finder/cutoutFile.js';
import { BACKDROPS } from './backdrops.js';
import { pasteProduct } from './paste.js';
import { stage } from './staging.js';

async function render(job) {
  const cutout = await readCutout(job);
  const staging = stage(cutout, job);
  const { size, frame } = staging;
  const image = pasteProduct(await BACKDROPS[job.background](staging), cutout, frame);
  return {
    next: null,
    state: { ...size, frame },
    files: { 'image.jpg': await encodeJpeg(image, { quality: 94 }) },
  };
}

export const builtInGenerator = { steps: { render } };
