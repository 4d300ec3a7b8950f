// The built-in generator: frames the cut-out and sets it on a background.
import { encodeJpeg } from '../../imaging/jpeg.js';
import { readCutout } from '../finder/cutoutFile.js';
import { frameProduct } from './framing.js';
import { pasteProduct } from './paste.js';

const WHITE = [255, 255, 255];
const TONES = {
  lifestyle: [226, 218, 204],
  gradient: [200, 218, 236],
  marble: [232, 232, 230],
  wood: [196, 156, 112],
};

function plainBackdrop({ width, height }, color) {
  const data = new Uint8ClampedArray(width * height * 4);
  data.set([...color, 255]);
  const pixels = new Uint32Array(data.buffer);
  pixels.fill(pixels[0]);
  return { data, width, height };
}

async function render(job) {
  const cutout = await readCutout(job);
  const layout = frameProduct(cutout, job.background, job.attempt);
  const image = pasteProduct(plainBackdrop(layout, TONES[job.background] ?? WHITE), cutout, layout.frame);
  return { next: null, state: layout, files: { 'image.jpg': await encodeJpeg(image, { quality: 94 }) } };
}

export const builtInGenerator = { steps: { render } };
