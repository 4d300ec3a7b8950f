// Compares a pixel's color with sure pixels of the product and of the background near it.
import { clamp } from '../../../imaging/ramp.js';

const CELL = 8;
const SAMPLES = 32;
// Colors this close, in RGB levels, count as alike.
const COLOR_SPREAD = 10;
// Asymmetric, because many products have a part in the backdrop's color.
const MIN_EVIDENCE = -0.5;
const MAX_EVIDENCE = 2;

// Offsets on a widening spiral, so that near pixels are sampled densely and far ones only when needed.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPIRAL = Int32Array.from({ length: 1600 }, (_, i) => {
  const turn = i >> 1;
  const radius = 1.8 * Math.sqrt(turn) + 0.15 * turn;
  return Math.round(radius * (i % 2 ? Math.sin : Math.cos)(turn * GOLDEN_ANGLE));
});

function colorsNear({ data, width, height }, sure, centerX, centerY) {
  const colors = [];
  for (let k = 0; k < SPIRAL.length && colors.length < SAMPLES * 3; k += 2) {
    const x = centerX + SPIRAL[k];
    const y = centerY + SPIRAL[k + 1];
    const i = y * width + x;
    if (x >= 0 && y >= 0 && x < width && y < height && sure[i])
      colors.push(data[i * 4], data[i * 4 + 1], data[i * 4 + 2]);
  }
  return colors;
}

function likeness(colors, data, at) {
  let sum = 1e-3;
  for (let k = 0; k < colors.length; k += 3) {
    const red = colors[k] - data[at];
    const green = colors[k + 1] - data[at + 1];
    const blue = colors[k + 2] - data[at + 2];
    const near = 1 / (1 + (red * red + green * green + blue * blue) / (COLOR_SPREAD * COLOR_SPREAD));
    sum += near * near;
  }
  return sum;
}

/** Gives a function from a pixel to the log odds, by color alone, that it is the product. */
export function colorEvidence(image, product, background) {
  const cells = new Map();
  return (x, y) => {
    const centerX = x - (x % CELL) + CELL / 2;
    const centerY = y - (y % CELL) + CELL / 2;
    const key = centerY * image.width + centerX;
    if (!cells.has(key))
      cells.set(
        key,
        [product, background].map((sure) => colorsNear(image, sure, centerX, centerY)),
      );
    const colors = cells.get(key);
    const at = (y * image.width + x) * 4;
    const odds = Math.log(likeness(colors[0], image.data, at) / likeness(colors[1], image.data, at));
    return clamp(odds, MIN_EVIDENCE, MAX_EVIDENCE);
  };
}
