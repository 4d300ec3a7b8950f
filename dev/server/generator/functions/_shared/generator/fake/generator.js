import { setTimeout as sleep } from 'node:timers/promises';
import { goalOf } from '../../catalog.js';
import { encodeJpeg } from '../../imaging/jpeg.js';
import { StepFailure } from '../stepFailure.js';
import { paint, plainImage, PRODUCT_COLOR, PRODUCT_SIDE } from './picture.js';
import { planOf } from './plan.js';

const SIZES = { marketplace: { width: 320, height: 320 }, catalog: { width: 352, height: 440 } };
const WHITE = [255, 255, 255];
const SCENE_COLORS = {
  lifestyle: [214, 226, 214],
  gradient: [204, 216, 236],
  marble: [228, 228, 232],
  wood: [216, 200, 180],
};
const CHANGED_PRODUCT_SIDE = 316;
const HOLD_POLL_MS = 200;

/** Waits as the plan says, and returns what the plan asks for by then. */
async function wait(job, order, signal) {
  await sleep(order.delayMs ?? 0, undefined, { signal });
  while (order.hold) {
    await sleep(HOLD_POLL_MS, undefined, { signal });
    order = (await planOf(job.taskId))[job.background] ?? {};
  }
  return order;
}

function draw(background, side) {
  const size = SIZES[goalOf(background)];
  const product = { x: (size.width - side) / 2, y: (size.height - side) / 2, width: side, height: side };
  return paint(plainImage(size, SCENE_COLORS[background] ?? WHITE), product, PRODUCT_COLOR);
}

function frameAround(box, image) {
  const scale = PRODUCT_SIDE / box.width;
  const [width, height] = [image.width / scale, image.height / scale];
  return { x: box.x + (box.width - width) / 2, y: box.y + (box.height - height) / 2, width, height };
}

export const fakeGenerator = (plan) => ({
  steps: {
    async render(job) {
      let order = plan[job.background] ?? {};
      if (order.delayMs || order.hold) order = await job.whileWaiting((signal) => wait(job, order, signal));
      if (order.fail) throw new StepFailure(order.fail);
      const image = draw(job.background, order.changeSubject ? CHANGED_PRODUCT_SIDE : PRODUCT_SIDE);
      return {
        state: { width: image.width, height: image.height, frame: frameAround(job.cutout.box, image) },
        files: { 'image.jpg': await encodeJpeg(image) },
      };
    },
  },
});
