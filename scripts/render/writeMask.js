import sharp from 'sharp';
import { readCutout } from '../../supabase/functions/_shared/generator/finder/cutoutFile.js';

const NO_PRODUCT = { data: new Uint8Array(1), width: 1, height: 1 };

async function maskOf({ state, files }) {
  const { image, box } = await readCutout({ cutout: state, read: (name) => files[name] });
  const { sourceWidth: width, sourceHeight: height } = state;
  const data = new Uint8Array(width * height);
  for (let y = 0, alpha = 3; y < box.height; y++) {
    for (let x = 0; x < box.width; x++, alpha += 4) data[(box.y + y) * width + box.x + x] = image.data[alpha];
  }
  return { data, width, height };
}

/** Writes the mask of a cut-out chain at `size`, white for the product. It is all black if the chain failed. */
export async function writeMask(path, size, cutout) {
  const { data, width, height } = cutout.errorCode ? NO_PRODUCT : await maskOf(cutout);
  await sharp(data, { raw: { width, height, channels: 1 } })
    .resize({ ...size, fit: 'fill' })
    .toColorspace('b-w')
    .toFile(path);
}
