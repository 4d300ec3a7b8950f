// The 5% check: finds the product again in a generator's pixels and compares it with the cut-out.
import { MAX_AREA_DIFFERENCE } from '../../catalog.js';
import { decodeJpeg } from '../../imaging/jpeg.js';
import { resizeMask } from '../../imaging/resize.js';
import { readCutout } from '../finder/cutoutFile.js';
import { clipRect } from '../finder/rects.js';
import { StepFailure } from '../stepFailure.js';
import { findChanges } from './changes.js';
import { sizeOf } from '../../imaging/pixelSets.js';
import { productInFrame } from './productInFrame.js';
import { smallView } from './smallView.js';

const NETWORK_SIZE = 144;

const percent = (share) => `${(100 * share).toFixed(1)}%`;

// The share of the product that the frame leaves out of the image.
function measureCroppedFraction({ image, box }, frame) {
  const visibleRect = clipRect(box, frame);
  if (visibleRect.width === box.width && visibleRect.height === box.height) return 0;
  let whole = 0;
  let cropped = 0;
  for (let y = box.y + 0.5, at = 3; y < box.y + box.height; y++) {
    const isRowShown = y >= frame.y && y <= frame.y + frame.height;
    for (let x = box.x + 0.5; x < box.x + box.width; x++, at += 4) {
      whole += image.data[at];
      if (!(isRowShown && x >= frame.x && x <= frame.x + frame.width)) cropped += image.data[at];
    }
  }
  return cropped / whole;
}

export async function checkSubject(job, finder) {
  // The frame is the generator's word, but a false one only makes the comparison fail.
  const { frame } = job.state;
  const actual = smallView(await decodeJpeg(await job.read('image.jpg')));
  const found = resizeMask(await finder.segment(actual, NETWORK_SIZE), actual);
  // Read last, so the full-size result and the cut-out are not in memory together.
  const cutout = await readCutout(job);
  const changes = findChanges(actual, productInFrame(cutout, frame, actual), found);

  const shareOf = (set) => sizeOf(set) / Math.max(1, sizeOf(changes.product));
  const added = shareOf(changes.added);
  const removed = shareOf(changes.removed) + measureCroppedFraction(cutout, frame);
  if (added + removed > MAX_AREA_DIFFERENCE) {
    throw new StepFailure(
      'subject_changed',
      `The product gained ${percent(added)} and lost ${percent(removed)}.`,
    );
  }
  return { areaDifference: added + removed };
}
