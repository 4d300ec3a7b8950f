// Moves an outline sideways onto the strongest unbroken edge near it in the full-size photo.
import { blurAround, moveLoop, outwardNormals, smoothLoop } from './loops.js';
import { sampleColors } from './sampleColors.js';

// A lane is the outline moved outward by a fixed distance.
const LANE_WIDTH = 0.5;
const LANE_CHANGE_COST = 0.25;
const STRAY_COST = 0.4;
const INWARD = 0.1;
const ALONG = 2;
// A change of color smaller than this, in levels a pixel, is noise.
const NOISE = 4;
// The path is run this many points past both ends, so that it closes.
const OVERLAP = 32;

// For each lane and point, how fast the color changes across it. Averaging along the lane quiets texture.
function edgeStrengths(image, loop, normals, reach) {
  const colorsAt = (lane) =>
    sampleColors(image, loop, normals, () => lane * LANE_WIDTH).map((channel) => blurAround(channel, ALONG));
  const recent = [colorsAt(-reach - 1), colorsAt(-reach)];
  return Array.from({ length: 2 * reach + 1 }, (_, lane) => {
    recent.push(colorsAt(lane - reach + 1));
    const [inner, outer] = [recent.shift(), recent[1]];
    const strengths = new Float32Array(loop.x.length);
    for (let c = 0; c < 3; c++)
      for (let i = 0; i < strengths.length; i++) strengths[i] += (outer[c][i] - inner[c][i]) ** 2;
    return strengths.map(Math.sqrt);
  });
}

function strongestPath(strengths, reach) {
  const [lanes, count] = [strengths.length, strengths[0].length];
  const steps = count + 2 * OVERLAP;
  const cameFrom = new Uint8Array(steps * lanes);
  let [scores, next] = [new Float64Array(lanes), new Float64Array(lanes)];
  for (let step = 0; step < steps; step++) {
    const i = step % count;
    let peak = 0;
    for (let lane = 0; lane < lanes; lane++) peak = Math.max(peak, strengths[lane][i]);
    for (let lane = 0; lane < lanes; lane++) {
      let best = -Infinity;
      for (let from = Math.max(0, lane - 3); from <= Math.min(lanes - 1, lane + 3); from++) {
        const score = scores[from] - LANE_CHANGE_COST * Math.abs(from - lane);
        if (score <= best) continue;
        best = score;
        cameFrom[step * lanes + lane] = from;
      }
      const stray = lane / reach - 1;
      next[lane] = best + strengths[lane][i] / (peak + NOISE) - STRAY_COST * stray * stray - INWARD * stray;
    }
    [scores, next] = [next, scores];
  }
  const path = new Float32Array(count);
  for (let step = steps - 1, lane = scores.indexOf(Math.max(...scores)); step >= OVERLAP; step--) {
    path[step % count] = lane;
    lane = cameFrom[step * lanes + lane];
  }
  return path;
}

/** Gives the moved `loop`, and for each point the edge's `strength` and its `blur`: how many pixels inward it reaches. */
export function snapToEdge(image, loop, distance) {
  const reach = Math.ceil(distance / LANE_WIDTH);
  const normals = outwardNormals(smoothLoop(loop, 4));
  const strengths = edgeStrengths(image, loop, normals, reach);
  const path = strongestPath(strengths, reach);
  const strength = path.map((lane, i) => strengths[lane][i]);
  const blur = path.map((lane, i) => {
    let inner = lane;
    while (inner > 0 && strengths[inner][i] > strength[i] / 2) inner--;
    return (lane - inner) * LANE_WIDTH;
  });
  const distances = blurAround(
    path.map((lane) => (lane - reach) * LANE_WIDTH),
    1,
  );
  return { loop: moveLoop(loop, normals, distances), strength, blur };
}
