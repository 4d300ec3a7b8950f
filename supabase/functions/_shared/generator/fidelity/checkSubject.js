// The 5% check: finds the product again in the generator's pixels and compares it with the cut-out.
import { MAX_AREA_DIFFERENCE } from '../../catalog.js';
import { decodeJpeg } from '../../imaging/jpeg.js';
import { resizeMask } from '../../imaging/resize.js';
import { readCutout } from '../finder/cutoutFile.js';
import { StepFailure } from '../stepFailure.js';
import { alignedViews } from './alignedViews.js';

const NETWORK_SIZE = 128;
const SAME_COLOR = 24;

export async function checkSubject(job, finder) {
  const image = await decodeJpeg(await job.read('image.jpg'));
  const { actual, expected } = alignedViews(image, await readCutout(job), job.state.frame);
  const found = resizeMask(await finder.segment(actual, NETWORK_SIZE), actual);

  let area = 0;
  let changed = 0;
  for (let pixel = 0; pixel < found.data.length; pixel++) {
    const at = pixel * 4;
    const isFound = found.data[pixel] >= 128;
    if (expected.data[at + 3] < 128) {
      if (isFound && expected.data[at + 3] === 0) changed++;
      continue;
    }
    area++;
    const differs = [0, 1, 2].some((c) => Math.abs(actual.data[at + c] - expected.data[at + c]) > SAME_COLOR);
    if (!isFound && differs) changed++;
  }

  const areaDifference = Math.min(1, changed / area);
  if (areaDifference > MAX_AREA_DIFFERENCE) throw new StepFailure('subject_changed');
  return { areaDifference };
}
