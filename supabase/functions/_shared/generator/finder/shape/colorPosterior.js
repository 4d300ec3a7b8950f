import { HALF } from '../../../imaging/regions.js';

const BITS_PER_CHANNEL = 4;
const DROPPED_BITS = 8 - BITS_PER_CHANNEL;
const BIN_COUNT = 1 << (3 * BITS_PER_CHANNEL);
// A background pseudo-count, as a fraction of the image, so a rare color is never attributed to the foreground.
const PSEUDO_COUNT_FRACTION = 1e-4;

function getBin(data, offset) {
  const red = data[offset] >> DROPPED_BITS;
  const green = data[offset + 1] >> DROPPED_BITS;
  const blue = data[offset + 2] >> DROPPED_BITS;
  return (red << (2 * BITS_PER_CHANNEL)) | (green << BITS_PER_CHANNEL) | blue;
}

/** Returns P(foreground | color) for each pixel, from histograms of the foreground and background of `probabilities`. */
export function computeColorPosterior({ data, width, height }, probabilities) {
  const posterior = new Float32Array(width * height);
  const foregroundCounts = new Float32Array(BIN_COUNT);
  const backgroundCounts = new Float32Array(BIN_COUNT).fill(PSEUDO_COUNT_FRACTION * posterior.length);
  for (let i = 0; i < posterior.length; i++) {
    if (probabilities.data[i] >= HALF) foregroundCounts[getBin(data, i * 4)]++;
    else backgroundCounts[getBin(data, i * 4)]++;
  }
  for (let i = 0; i < posterior.length; i++) {
    const bin = getBin(data, i * 4);
    posterior[i] = foregroundCounts[bin] / (foregroundCounts[bin] + backgroundCounts[bin]);
  }
  return posterior;
}
