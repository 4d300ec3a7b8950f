import { maskBounds, wholeRect } from '../../imaging/regions.js';
import { StepFailure } from '../stepFailure.js';
import { fusePasses } from './inference/fusePasses.js';
import { INPUT_SIZE } from './inference/passes.js';
import { fromGrid } from './rects.js';
import { growByColor } from './shape/growByColor.js';
import { keepItems } from './shape/keepItems.js';
import { viewOf } from './workingPhoto.js';

// Below one half, so an uncertain part is still inside the next crop.
export const CANDIDATE_PROBABILITY = 100;

/** Returns the bounds of the non-zero pixels of `mask`. Throws `no_subject` if there are none. */
export function requireBounds(mask) {
  const bounds = maskBounds(mask, 1);
  if (!bounds) throw new StepFailure('no_subject');
  return bounds;
}

/** Returns the product's bounds within `searchRect`, in source pixels, according to `passes`. */
export function estimateProductBounds(photo, passes, searchRect) {
  const probabilities = growByColor(
    viewOf(photo, searchRect, INPUT_SIZE),
    fusePasses(passes, searchRect, INPUT_SIZE),
  );
  const { mask } = keepItems(probabilities, wholeRect(INPUT_SIZE), CANDIDATE_PROBABILITY);
  return fromGrid(requireBounds(mask), searchRect, INPUT_SIZE);
}
