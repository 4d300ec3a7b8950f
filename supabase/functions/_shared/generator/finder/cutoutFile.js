// The cut-out is stored as raw RGBA: lossless, and it costs the steps that read it no CPU.
import { wrapRgbaBytes } from '../../imaging/pixels.js';

const FILE = 'cutout.rgba';

export const cutoutFiles = ({ data }) => ({
  [FILE]: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
});

/** The product as a box-sized image with straight alpha, and where that box lies in the source. */
export async function readCutout(job) {
  const { box } = job.cutout;
  return { image: wrapRgbaBytes(await job.read(FILE), box), box };
}
