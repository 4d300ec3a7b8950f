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

// Runs one horizontal and one vertical box filter for each [radiusX, radiusY] of `passes`.
function applyBoxFilters(plane, passes) {
  const { data, width, height } = plane;
  const scratch = new Float32Array(data.length);
  for (const [radiusX, radiusY] of passes) {
    boxAcross(data, scratch, width, height, radiusX);
    boxDown(scratch, data, width, height, radiusY);
  }
  return plane;
}

/** Box-filters a plane ({ data: Float32Array, width, height }) in place. `radius` is an integer. */
export const boxBlurPlane = (plane, radius) => applyBoxFilters(plane, [[radius, radius]]);

// Three boxes whose variances, r(r + 1) / 3 each, add up most nearly to the Gaussian's.
function boxRadii(sigma) {
  const small = Math.floor(Math.sqrt(sigma * sigma + 0.25) - 0.5);
  const larger = Math.round((3 * (sigma * sigma - small * (small + 1))) / (2 * (small + 1)));
  return [0, 1, 2].map((box) => (box < larger ? small + 1 : small));
}

/** A near-Gaussian blur of a plane, in place. */
export function blurPlane(plane, sigmaX, sigmaY = sigmaX) {
  const radiiY = boxRadii(sigmaY);
  const passes = boxRadii(sigmaX).map((radiusX, index) => [radiusX, radiiY[index]]);
  return applyBoxFilters(plane, passes);
}
