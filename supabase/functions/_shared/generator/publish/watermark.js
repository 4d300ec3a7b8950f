// Repeats the wordmark on a diagonal over the whole image, so that no crop of the product avoids it.
// Each word is a pale veil with a fine dark rim: one or the other shows on any color, and a label
// can be read through both.
import { WORDMARK } from './wordmark.js';

const TILT = (-30 * Math.PI) / 180;
// As a share of the image's longer side.
const WORD_WIDTH = 0.15;
// In word widths.
const WORD_PITCH = 1.8;
const ROW_PITCH = 1.1;
// In the wordmark's units.
const RIM_WIDTH = 2.2;
const FILL_TONE = 225;
const FILL_OPACITY = 0.34;
const RIM_OPACITY = 0.18;

const COS = Math.cos(TILT);
const SIN = Math.sin(TILT);
const tilted = (x, y) => [x * COS - y * SIN, x * SIN + y * COS];
const clamp01 = (value) => Math.min(1, Math.max(0, value));

// Lowers each nearby pixel's distance to its distance from one segment.
function traceSegment(distances, side, [fromX, fromY], [toX, toY], reach) {
  const runX = toX - fromX;
  const runY = toY - fromY;
  const lengthSquared = runX * runX + runY * runY;
  for (let y = Math.floor(Math.min(fromY, toY) - reach); y <= Math.max(fromY, toY) + reach; y++) {
    for (let x = Math.floor(Math.min(fromX, toX) - reach); x <= Math.max(fromX, toX) + reach; x++) {
      const along = clamp01(((x - fromX) * runX + (y - fromY) * runY) / lengthSquared);
      const distance = Math.hypot(x - fromX - along * runX, y - fromY - along * runY);
      distances[y * side + x] = Math.min(distances[y * side + x], distance);
    }
  }
}

// One tilted word, as the pixels it touches: offset from its center, and the opacity of fill and rim.
function drawWord(wordWidth) {
  const scale = wordWidth / WORDMARK.width;
  const penRadius = (WORDMARK.penWidth / 2) * scale;
  const rimRadius = penRadius + RIM_WIDTH * scale;
  const center = Math.ceil((Math.hypot(WORDMARK.width, WORDMARK.height) / 2) * scale + rimRadius) + 2;
  const side = 2 * center + 1;

  const distances = new Float32Array(side * side).fill(Infinity);
  for (const stroke of WORDMARK.strokes) {
    const points = stroke.map(([x, y]) =>
      tilted(x - WORDMARK.width / 2, y - WORDMARK.height / 2).map((value) => center + value * scale),
    );
    points
      .slice(1)
      .forEach((point, index) => traceSegment(distances, side, points[index], point, rimRadius + 1));
  }

  const pixels = [];
  distances.forEach((distance, index) => {
    const withinRim = clamp01(rimRadius + 0.5 - distance);
    if (withinRim === 0) return;
    const withinPen = clamp01(penRadius + 0.5 - distance);
    pixels.push({
      x: (index % side) - center,
      y: Math.floor(index / side) - center,
      fill: withinPen * FILL_OPACITY,
      rim: (withinRim - withinPen) * RIM_OPACITY,
    });
  });
  return pixels;
}

function stampWord({ data, width, height }, word, centerX, centerY) {
  for (const pixel of word) {
    const x = centerX + pixel.x;
    const y = centerY + pixel.y;
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const kept = 1 - pixel.fill - pixel.rim;
    const at = (y * width + x) * 4;
    for (let channel = at; channel < at + 3; channel++)
      data[channel] = data[channel] * kept + FILL_TONE * pixel.fill;
  }
}

// Draws on the image itself: a copy would cost 16 MB.
export function drawWatermark(image) {
  const wordWidth = WORD_WIDTH * Math.max(image.width, image.height);
  const word = drawWord(wordWidth);
  const reach = Math.hypot(image.width, image.height) / 2 / wordWidth;
  const rows = Math.ceil(reach / ROW_PITCH);
  const columns = Math.ceil(reach / WORD_PITCH);
  for (let row = -rows; row <= rows; row++) {
    for (let column = -columns; column <= columns; column++) {
      const [x, y] = tilted((column + (row & 1) / 2) * WORD_PITCH * wordWidth, row * ROW_PITCH * wordWidth);
      stampWord(image, word, Math.round(image.width / 2 + x), Math.round(image.height / 2 + y));
    }
  }
}
