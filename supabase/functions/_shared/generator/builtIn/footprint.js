// Where a standing product meets the ground, judged from its outline.
// A string pulled tight under the outline touches its feet, wheels or base, and spans the gaps between.
import { connectedParts } from '../../imaging/regions.js';

const SMALLEST_ITEM = 0.03;
// Where the string climbs more steeply than this, it has left the ground for a belly, handle or spout.
const STEEPEST_BASE = 0.72;
// A long straight edge may climb faster and still be on the ground, as the side of a box does.
const STEEPEST_STRAIGHT_BASE = 1.35;
const LONG_EDGE = 0.2;
const STRAIGHT_WITHIN = 0.02;
const LEVELS_OUT_WITHIN = 0.06;

function undersideOf(holds, { x, y, width, height }) {
  return Array.from({ length: width }, (_, column) => {
    let row = y + height;
    while (!holds(x + column, row - 1)) row--;
    return row;
  });
}

function stringUnder(underside) {
  const slope = (from, to) => (underside[to] - underside[from]) / (to - from);
  const corners = [];
  underside.forEach((_, column) => {
    while (corners.length > 1 && slope(corners.at(-2), corners.at(-1)) <= slope(corners.at(-1), column))
      corners.pop();
    corners.push(column);
  });
  return corners.slice(1).map((to, i) => ({ from: corners[i], to, slope: slope(corners[i], to) }));
}

function isGrounded({ from, to, slope }, underside) {
  if (Math.abs(slope) <= STEEPEST_BASE) return true;
  if (Math.abs(slope) > STEEPEST_STRAIGHT_BASE || to - from < LONG_EDGE * underside.length) return false;
  const gaps = underside.slice(from, to).reduce((sum, y, i) => sum + underside[from] + slope * i - y, 0);
  return gaps / (to - from) < STRAIGHT_WITHIN * underside.length;
}

function groundUnder(underside) {
  const string = stringUnder(underside);
  const grounded = string.filter((stretch) => isGrounded(stretch, underside));
  const lowest = underside.indexOf(Math.max(...underside));
  const base = {
    from: Math.min(lowest, ...grounded.map(({ from }) => from)),
    to: Math.max(lowest, ...grounded.map(({ to }) => to)),
  };
  const reach = LEVELS_OUT_WITHIN * underside.length;
  const beyond = (end, distance) =>
    underside[end] - STEEPEST_BASE * reach * (1 - Math.exp(-distance / reach));
  const ground = underside.map((_, column) => {
    if (column <= base.from) return beyond(base.from, base.from - column);
    if (column >= base.to) return beyond(base.to, column - base.to);
    const { from, slope } = string.find(({ to }) => column <= to);
    return underside[from] + slope * (column - from);
  });
  return { base, ground };
}

/**
 * The separate items in a mask, largest first, each as { area, bounds, holds(x, y), underside, ground, base }.
 * For each column of `bounds`, `underside` gives the y where the item ends and `ground` the y of the surface
 * below it. `base` is the range of those columns, { from, to }, on which it rests.
 */
export function footprints(mask) {
  const { labels, parts } = connectedParts(mask);
  return parts
    .filter(({ area }) => area >= SMALLEST_ITEM * parts[0].area)
    .map(({ label, area, bounds }) => {
      const holds = (x, y) => labels[y * mask.width + x] === label;
      const underside = undersideOf(holds, bounds);
      return { area, bounds, holds, underside, ...groundUnder(underside) };
    });
}
