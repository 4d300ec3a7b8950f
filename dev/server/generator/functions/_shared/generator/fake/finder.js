import { imageMeta } from 'npm:image-meta@0.3.1';
import { resizeImage } from '../../imaging/resize.js';
import { cutoutFiles } from '../finder/cutoutFile.js';
import { StepFailure } from '../stepFailure.js';
import { plainImage, PRODUCT_COLOR, PRODUCT_SIDE } from './picture.js';

const MIN_REDNESS = 100;

/** Whatever is strongly red counts as the product. */
function segment(image, size) {
  const { data } = resizeImage(image, { width: size, height: size });
  const mask = new Uint8Array(size * size).map((_, pixel) => {
    const [red, blue] = [data[pixel * 4], data[pixel * 4 + 2]];
    return red - blue > MIN_REDNESS ? 255 : 0;
  });
  return { data: mask, width: size, height: size };
}

/** Finds the red square in the middle of any photo, without looking. */
export const fakeFinder = (plan) => ({
  segment,
  steps: {
    async locate(job) {
      if (plan.cutout?.fail) throw new StepFailure(plan.cutout.fail);
      const { width, height } = imageMeta(await job.read('source.jpg'));
      const side = Math.min(PRODUCT_SIDE, width, height);
      const box = { x: (width - side) >> 1, y: (height - side) >> 1, width: side, height: side };
      return { next: 'refine', state: { sourceWidth: width, sourceHeight: height, box } };
    },
    async refine({ state: { box } }) {
      return {
        state: { area: box.width * box.height, items: 1, touchesEdge: false, confidence: 1 },
        files: cutoutFiles(plainImage(box, PRODUCT_COLOR)),
      };
    },
  },
});
