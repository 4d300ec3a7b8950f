// Turns the network's probabilities into a yes or no for each pixel, by a graph cut that weighs those probabilities,
// the colors nearby and the edges in the photo. No part of a product is left half see-through.
import { boxBlurPlane } from '../../../imaging/blur.js';
import { colorEvidence } from './colorEvidence.js';
import { LINKS, minCut } from './minCut.js';

const SURE_PRODUCT = 235;
const SURE_BACKGROUND = 8;
const SAMPLE_PRODUCT = 200;
const SAMPLE_BACKGROUND = 20;
// How far the network's outline may be off, in pixels.
const SLACK = 4;
const SAMPLE_SLACK = 1;
const COLOR_WEIGHT = 0.7;
// What a pixel's length of outline costs where the photo shows no edge, and at least.
const FLAT_CUT_COST = 8;
const LEAST_CUT_COST = 0.7;
const EDGE_CONTRAST = 12;
const COST_UNITS = 64;

const ACROSS = [1, -1, 0, 0, 1, -1, 1, -1];
const DOWN = [0, 0, 1, -1, 1, -1, -1, 1];
const LOG_ODDS = Float32Array.from({ length: 256 }, (_, probability) =>
  Math.log((probability + 3) / (258 - probability)),
);

// The pixels whose whole neighborhood has a probability from `low` to `high`.
function allAround({ data, width, height }, low, high, radius) {
  const outside = new Float32Array(data.length);
  for (let i = 0; i < data.length; i++) if (data[i] < low || data[i] > high) outside[i] = 1;
  boxBlurPlane({ data: outside, width, height }, radius);
  const sure = new Uint8Array(data.length);
  for (let i = 0; i < data.length; i++) if (outside[i] < 1e-3) sure[i] = 1;
  return sure;
}

function cutCost({ data }, a, b, diagonal) {
  const red = data[a * 4] - data[b * 4];
  const green = data[a * 4 + 1] - data[b * 4 + 1];
  const blue = data[a * 4 + 2] - data[b * 4 + 2];
  const contrast = (red * red + green * green + blue * blue) / (EDGE_CONTRAST * EDGE_CONTRAST);
  const cost = LEAST_CUT_COST + FLAT_CUT_COST / (1 + contrast);
  return Math.round(cost * COST_UNITS * (diagonal ? Math.SQRT1_2 : 1));
}

/** Gives a mask of only 0 and 255, from an image and the probabilities for its pixels. */
export function decideShape(image, probabilities) {
  const { width, height } = image;
  const product = allAround(probabilities, SURE_PRODUCT, 255, SLACK);
  const background = allAround(probabilities, 0, SURE_BACKGROUND, SLACK);
  const evidenceAt = colorEvidence(
    image,
    allAround(probabilities, SAMPLE_PRODUCT, 255, SAMPLE_SLACK),
    allAround(probabilities, 0, SAMPLE_BACKGROUND, SAMPLE_SLACK),
  );

  const open = [];
  const nodeOf = new Int32Array(width * height);
  for (let i = 0; i < nodeOf.length; i++) nodeOf[i] = product[i] || background[i] ? -1 : open.push(i) - 1;

  const pull = new Int32Array(open.length);
  const neighbors = new Int32Array(open.length * LINKS).fill(-1);
  const capacity = new Int32Array(open.length * LINKS);
  open.forEach((i, node) => {
    const x = i % width;
    const y = (i - x) / width;
    pull[node] = (LOG_ODDS[probabilities.data[i]] + COLOR_WEIGHT * evidenceAt(x, y)) * COST_UNITS;
    for (let k = 0; k < LINKS; k++) {
      if (x + ACROSS[k] < 0 || x + ACROSS[k] >= width || y + DOWN[k] < 0 || y + DOWN[k] >= height) continue;
      const other = i + DOWN[k] * width + ACROSS[k];
      const cost = cutCost(image, i, other, k >= 4);
      if (nodeOf[other] < 0) pull[node] += product[other] ? cost : -cost;
      neighbors[node * LINKS + k] = nodeOf[other];
      capacity[node * LINKS + k] = cost;
    }
  });

  const kept = minCut({ pull, neighbors, capacity });
  open.forEach((i, node) => (product[i] = kept[node]));
  return { data: product.map((inside) => inside * 255), width, height };
}
