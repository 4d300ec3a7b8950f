// Takes a traced outline to a clean curve on the photo's real edge, and describes the edge along it.
import { blurAround, moveLoop, outwardNormals, smoothLoop, spaceEvenly, squaredGaps } from './loops.js';
import { sampleColors } from './sampleColors.js';
import { snapToEdge } from './snapToEdge.js';

const SNAP_CELLS = 1.5;
const SNAP_PIXELS = 1.5;
const SMOOTHING_REACHES = [2, 4, 8, 16, 32];
const PRE_TOLERANCE = 0.6;
const CLEAR_TOLERANCE = 0.4;
const FAINT_TOLERANCE = 1.5;
const FAINT_EDGE = 6;
const INSET = 0.2;
const FUR_FROM = 0.35;
const FUR_TO = 0.6;
const FUR_CELLS = 2.5;

const ramp = (value, from, to) => Math.min(1, Math.max(0, (value - from) / (to - from)));

// Each stretch takes the widest smoothing that stays within tolerance, so sides straighten and corners stay.
function removeWobble(loop, toleranceAt) {
  const fitted = { x: loop.x.slice(), y: loop.y.slice() };
  const trust = new Float32Array(loop.x.length).fill(1);
  for (const reach of SMOOTHING_REACHES) {
    const smooth = smoothLoop(loop, reach);
    const gaps = blurAround(squaredGaps(loop, smooth), reach);
    const fits = blurAround(
      gaps.map((gap, i) => trust[i] * ramp(gap / toleranceAt(i) ** 2, 2, 0.5)),
      reach / 2,
    );
    for (let i = 0; i < trust.length; i++) {
      trust[i] *= fits[i];
      fitted.x[i] += (smooth.x[i] - fitted.x[i]) * trust[i];
      fitted.y[i] += (smooth.y[i] - fitted.y[i]) * trust[i];
    }
  }
  return fitted;
}

const squaredDistances = (a, b) =>
  a[0].map((red, i) => (red - b[0][i]) ** 2 + (a[1][i] - b[1][i]) ** 2 + (a[2][i] - b[2][i]) ** 2);

// The mean color on one side of the edge, and the variance around it.
function sideColors(image, loop, normals, distanceAt) {
  const colors = sampleColors(image, loop, normals, distanceAt);
  const mean = colors.map((channel) => blurAround(channel, 4));
  return { mean, variance: blurAround(squaredDistances(colors, mean), 12) };
}

// 1 where the edge is ragged for a long way, and color tells the product from what is behind it.
function furriness(loop, inside, outside, cell) {
  const gaps = squaredGaps(loop, smoothLoop(loop, 8)).map((gap) =>
    Math.min(1, Math.sqrt(gap) / (0.5 + 0.25 * cell)),
  );
  const ragged = blurAround(gaps, 40);
  const contrast = squaredDistances(inside.mean, outside.mean);
  const distinct = contrast.map((value, i) =>
    ramp(Math.sqrt(value / (outside.variance[i] + inside.variance[i] + 200)), 1.5, 3),
  );
  return blurAround(distinct, 10).map((share, i) => share * ramp(ragged[i], FUR_FROM, FUR_TO));
}

/**
 * `cell` is the size, in the image's pixels, of a pixel of the traced mask. Gives the fitted `loop` and, for each
 * point, the colors `inside` and `outside`, how furry the edge is (`fur`, 0–1) and the `depth` to which they mix.
 */
export function fitOutline(image, traced, { cell, spacing }) {
  const rough = removeWobble(spaceEvenly(smoothLoop(traced, 1), spacing), () => PRE_TOLERANCE * cell);
  const snapped = snapToEdge(image, rough, SNAP_PIXELS + SNAP_CELLS * cell);
  const faintness = blurAround(
    snapped.strength.map((strength) => 1 / (1 + (strength / FAINT_EDGE) ** 2)),
    8,
  );
  const edge = removeWobble(
    snapped.loop,
    (i) => CLEAR_TOLERANCE * Math.sqrt(Math.max(1, cell)) + FAINT_TOLERANCE * cell * faintness[i],
  );

  const normals = outwardNormals(smoothLoop(edge, 2));
  const blur = blurAround(snapped.blur, 16);
  const inside = sideColors(image, edge, normals, (i) => -0.5 - 1.5 * blur[i]);
  const outside = sideColors(image, edge, normals, (i) => 1 + cell + 2 * blur[i]);
  const fur = furriness(snapped.loop, inside, outside, cell);
  // The edge's own pixels are half background, so the cut is made a little inside it.
  const loop = moveLoop(
    edge,
    normals,
    blur.map((pixels, i) => -INSET * pixels * (1 - fur[i])),
  );
  const depth = blur.map((pixels, i) => 1 + pixels + fur[i] * FUR_CELLS * cell);
  return { loop, inside: inside.mean, outside: outside.mean, fur, depth };
}
