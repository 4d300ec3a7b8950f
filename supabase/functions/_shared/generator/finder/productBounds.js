import { maskBounds, wholeRect } from '../../imaging/regions.js';
import { StepFailure } from '../stepFailure.js';
import { fusePasses } from './inference/fusePasses.js';
import { INPUT_SIZE } from './inference/passes.js';
import { fromGrid } from './rects.js';
import { growByColor } from './shape/growByColor.js';
import { keepItems } from './shape/keepItems.js';
import { viewOf } from './workingPhoto.js';

// Below one half, so an uncertain part is still inside the next crop.
const CANDIDATE_PROBABILITY = 100;

/** Returns the bounds of the non-zero pixels of `mask`. Throws `no_subject` if there are none. */
export function requireBounds(mask) {
  const bounds = maskBounds(mask, 1);
  if (!bounds) throw new StepFailure('no_subject');
  return bounds;
}

/** Returns a 0-or-255 mask of the pixels of `image` that may belong to the product. */
export function findCandidateMask(image, probabilities) {
  return keepItems(growByColor(image, probabilities), wholeRect(image), CANDIDATE_PROBABILITY).mask;
}

/** Returns the product's bounds within `searchRect`, in source pixels, according to `passes`. */
export function estimateProductBounds(photo, passes, searchRect) {
  const image = viewOf(photo, searchRect, INPUT_SIZE);
  const mask = findCandidateMask(image, fusePasses(passes, searchRect, INPUT_SIZE));
  return fromGrid(requireBounds(mask), searchRect, INPUT_SIZE);
}
