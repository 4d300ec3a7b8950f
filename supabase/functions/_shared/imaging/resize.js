// Separable resampling. `sourceRect` may be fractional and may reach outside the source, which reads as empty.
import { halveImage } from './halve.js';
import { wholeRect } from './regions.js';

const CATMULL_ROM = {
  reach: 2,
  weight: (t) => (t < 1 ? (1.5 * t - 2.5) * t * t + 1 : ((2.5 - 0.5 * t) * t - 4) * t + 2),
};
const TRIANGLE = { reach: 1, weight: (t) => 1 - t };
// From this reduction factor, a box filter first removes three quarters of the work with no visible aliasing.
const MIN_FACTOR_TO_HALVE = 3;

// For each output position along one axis: the first source position, how many follow, and their weights.
function tapsFor(kernel, sourceLength, start, span, length) {
  const step = span / length;
  const stretch = Math.max(1, step);
  const reach = kernel.reach * stretch;
  const stride = Math.ceil(2 * reach) + 1;
  const first = new Int32Array(length);
  const count = new Int32Array(length);
  const weights = new Float32Array(length * stride);
  let [from, to] = [sourceLength, 0];
  for (let i = 0; i < length; i++) {
    const center = start + (i + 0.5) * step - 0.5;
    if (center < -0.5 || center > sourceLength - 0.5) continue;
    first[i] = Math.max(0, Math.floor(center - reach) + 1);
    count[i] = Math.min(sourceLength, Math.ceil(center + reach)) - first[i];
    let total = 0;
    for (let k = 0; k < count[i]; k++)
      total += weights[i * stride + k] = kernel.weight(Math.abs(first[i] + k - center) / stretch);
    for (let k = 0; k < count[i]; k++) weights[i * stride + k] /= total;
    from = Math.min(from, first[i]);
    to = Math.max(to, first[i] + count[i]);
  }
  return { first, count, weights, stride, from, to };
}

// The vertical pass for output row `y`. It fills `row` with alpha-premultiplied sums.
function filterImageColumns(row, { data, width }, { first, count, weights, stride }, y, { from, to }) {
  const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
  const firstTap = y * stride;
  const tapEnd = firstTap + count[y];
  const firstRowStart = first[y] * width;
  for (let x = from; x < to; x++) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let alpha = 0;
    for (let tap = firstTap, index = firstRowStart + x; tap < tapEnd; tap++, index += width) {
      const pixel = pixels[index];
      const weight = (pixel >>> 24) * weights[tap];
      red += (pixel & 255) * weight;
      green += ((pixel >> 8) & 255) * weight;
      blue += ((pixel >> 16) & 255) * weight;
      alpha += weight;
    }
    row[x * 4] = red;
    row[x * 4 + 1] = green;
    row[x * 4 + 2] = blue;
    row[x * 4 + 3] = alpha;
  }
}

function writeImageRow(row, out, offset, { first, count, weights, stride }) {
  for (let x = 0; x < first.length; x++, offset += 4) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let alpha = 0;
    for (let k = x * stride, end = k + count[x], i = first[x] * 4; k < end; k++, i += 4) {
      const weight = weights[k];
      red += row[i] * weight;
      green += row[i + 1] * weight;
      blue += row[i + 2] * weight;
      alpha += row[i + 3] * weight;
    }
    if (alpha < 0.5) continue;
    const share = 1 / alpha;
    out[offset] = red * share;
    out[offset + 1] = green * share;
    out[offset + 2] = blue * share;
    out[offset + 3] = alpha;
  }
}

function filterMaskColumns(row, { data, width }, { first, count, weights, stride }, y, { from, to }) {
  row.fill(0);
  for (let tap = 0; tap < count[y]; tap++) {
    const rowStart = (first[y] + tap) * width;
    const weight = weights[y * stride + tap];
    for (let x = from; x < to; x++) row[x] += data[rowStart + x] * weight;
  }
}

function writeMaskRow(row, out, offset, { first, count, weights, stride }) {
  for (let x = 0; x < first.length; x++) {
    let sum = 0.5;
    for (let k = x * stride, end = k + count[x], i = first[x]; k < end; k++, i++) sum += row[i] * weights[k];
    out[offset + x] = sum;
  }
}

function resampler({ kernel, channels, Pixels, filterColumns, writeRow }) {
  return (source, { width, height }, sourceRect = wholeRect(source)) => {
    const across = tapsFor(kernel, source.width, sourceRect.x, sourceRect.width, width);
    const down = tapsFor(kernel, source.height, sourceRect.y, sourceRect.height, height);
    const data = new Pixels(width * height * channels);
    const row = new Float32Array(source.width * channels);
    for (let y = 0; y < height; y++) {
      if (down.count[y] === 0) continue;
      filterColumns(row, source, down, y, across);
      writeRow(row, data, y * width * channels, across);
    }
    return { data, width, height };
  };
}

const resampleImage = resampler({
  kernel: CATMULL_ROM,
  channels: 4,
  Pixels: Uint8ClampedArray,
  filterColumns: filterImageColumns,
  writeRow: writeImageRow,
});

/** Resamples `sourceRect` of `image` to `size`. Colors are weighted by alpha, so transparent pixels do not bleed. */
export function resizeImage(image, size, sourceRect = wholeRect(image)) {
  const { x, y, width, height } = sourceRect;
  const factor = Math.min(width / size.width, height / size.height);
  if (factor < MIN_FACTOR_TO_HALVE) return resampleImage(image, size, sourceRect);
  return resizeImage(halveImage(image), size, { x: x / 2, y: y / 2, width: width / 2, height: height / 2 });
}

/** `(mask, { width, height }, sourceRect?)` */
export const resizeMask = resampler({
  kernel: TRIANGLE,
  channels: 1,
  Pixels: Uint8Array,
  filterColumns: filterMaskColumns,
  writeRow: writeMaskRow,
});
