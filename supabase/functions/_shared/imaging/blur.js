// Blurs whose cost does not depend on the radius. Pixels past the border repeat the border.

function boxAcross(from, to, width, height, radius) {
  const share = 1 / (2 * radius + 1);
  const last = width - 1;
  for (let row = 0; row < width * height; row += width) {
    let sum = from[row] * (radius + 1);
    for (let x = 1; x <= radius; x++) sum += from[row + Math.min(x, last)];
    for (let x = 0; x < width; x++) {
      to[row + x] = sum * share;
      sum += from[row + Math.min(x + radius + 1, last)] - from[row + Math.max(x - radius, 0)];
    }
  }
}

function boxDown(from, to, width, height, radius) {
  const share = 1 / (2 * radius + 1);
  const rowAt = (y) => Math.min(Math.max(y, 0), height - 1) * width;
  const sums = new Float64Array(width);
  for (let y = -radius; y <= radius; y++)
    for (let x = 0, row = rowAt(y); x < width; x++) sums[x] += from[row + x];
  for (let y = 0; y < height; y++) {
    const entering = rowAt(y + radius + 1);
    const leaving = rowAt(y - radius);
    for (let x = 0, row = y * width; x < width; x++) {
      to[row + x] = sums[x] * share;
      sums[x] += from[entering + x] - from[leaving + x];
    }
  }
}

/** Averages a plane ({ data: Float32Array, width, height }) in place, once for each whole-pixel radius. */
export function boxBlurPlane(plane, ...radii) {
  const { data, width, height } = plane;
  const scratch = new Float32Array(data.length);
  for (const radius of radii.filter(Boolean)) {
    boxAcross(data, scratch, width, height, radius);
    boxDown(scratch, data, width, height, radius);
  }
  return plane;
}

// Three boxes whose variances, r(r + 1) / 3 each, add up most nearly to the Gaussian's.
function boxRadii(sigma) {
  const small = Math.floor(Math.sqrt(sigma * sigma + 0.25) - 0.5);
  const larger = Math.round((3 * (sigma * sigma - small * (small + 1))) / (2 * (small + 1)));
  return [0, 1, 2].map((box) => (box < larger ? small + 1 : small));
}

/** A near-Gaussian blur of a plane, in place. */
export const blurPlane = (plane, sigma) => boxBlurPlane(plane, ...boxRadii(sigma));

export function blurMask({ data, width, height }, sigma) {
  const plane = blurPlane({ data: new Float32Array(data), width, height }, sigma);
  return { data: new Uint8Array(new Uint8ClampedArray(plane.data).buffer), width, height };
}
