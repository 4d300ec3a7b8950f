// The multipart form of POST /v1/images/edits. It holds pixels and the prompt, and no id of any kind.
import { encode as encodePng } from 'npm:@jsquash/png@4.1.1';
import { HALF } from '../../imaging/regions.js';
import { resizeImage } from '../../imaging/resize.js';
import { productInFrame } from '../fidelity/productInFrame.js';

// Diffusion models work at about a megapixel, in multiples of 64: this gives 1024×1024 or 1024×1280.
const MODEL_WIDTH = 1024;

// stable-diffusion.cpp repaints where a mask is white, and other servers where it is clear.
const REPAINT = [255, 255, 255, 0];
const KEEP = [0, 0, 0, 255];

function backgroundMask(product) {
  const data = new Uint8ClampedArray(product.data.length);
  for (let at = 0; at < data.length; at += 4) {
    const color = product.data[at + 3] >= HALF ? KEEP : REPAINT;
    for (let channel = 0; channel < 4; channel++) data[at + channel] = color[channel];
  }
  return { ...product, data };
}

const pngFile = async (image, name) => new File([await encodePng(image)], name, { type: 'image/png' });

export async function editRequest({ draft, cutout, frame, prompt }) {
  const size = { width: MODEL_WIDTH, height: Math.round((MODEL_WIDTH * draft.height) / draft.width) };
  const form = new FormData();
  form.set('prompt', prompt);
  form.set('image', await pngFile(resizeImage(draft, size), 'image.png'));
  form.set('mask', await pngFile(backgroundMask(productInFrame(cutout, frame, size)), 'mask.png'));
  form.set('size', `${size.width}x${size.height}`);
  return form;
}
