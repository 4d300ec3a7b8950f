import { resizeMask } from '../../../imaging/resize.js';
import { toGrid } from '../rects.js';

// Keeps one confident pass from outweighing all the others.
const UNCERTAINTY_OFFSET = 0.02;

/** Returns 0 when every probability is 0 or 255, and 1 when none is above 127. */
export function measureUncertainty({ data }) {
  let uncertainMass = 1;
  let totalMass = 1;
  for (let i = 0; i < data.length; i++) {
    uncertainMass += Math.min(data[i], 255 - data[i]);
    totalMass += data[i];
  }
  return uncertainMass / totalMass;
}

/** Averages `passes` over `rect` of the source, weighted by inverse uncertainty. Returns a mask of `size`. */
export function fusePasses(passes, rect, size) {
  const sums = new Float32Array(size.width * size.height);
  const weights = new Float32Array(sums.length);
  for (const pass of passes) {
    const weight = 1 / (measureUncertainty(pass.mask) + UNCERTAINTY_OFFSET);
    const { data } = resizeMask(pass.mask, size, toGrid(rect, pass.rect, pass.mask));
    const covered = toGrid(pass.rect, rect, size);
    const right = Math.min(size.width, Math.round(covered.x + covered.width));
    const bottom = Math.min(size.height, Math.round(covered.y + covered.height));
    for (let y = Math.max(0, Math.round(covered.y)); y < bottom; y++)
      for (let x = Math.max(0, Math.round(covered.x)), i = y * size.width + x; x < right; x++, i++) {
        sums[i] += data[i] * weight;
        weights[i] += weight;
      }
  }
  const data = new Uint8Array(sums.length);
  for (let i = 0; i < data.length; i++) if (weights[i] > 0) data[i] = sums[i] / weights[i] + 0.5;
  return { data, ...size };
}
