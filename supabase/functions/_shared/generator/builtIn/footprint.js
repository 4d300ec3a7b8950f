// Where a standing product meets the ground, judged from its outline.
// The lower convex hull of the outline touches its feet, wheels or base, and spans the gaps between.
import { connectedParts } from '../../imaging/regions.js';

const SMALLEST_ITEM = 0.03;
// Where the hull climbs more steeply than this, it has left the ground for a belly, handle or spout.
const STEEPEST_BASE = 0.72;
// A long straight edge may climb faster and still be on the ground, as the side of a box does.
const STEEPEST_STRAIGHT_BASE = 1.35;
const LONG_EDGE = 0.2;
const STRAIGHT_WITHIN = 0.02;
const LEVELS_OUT_WITHIN = 0.06;
const MAX_HORIZONTAL_SLOPE = 0.12;
// The fraction of the width that may lie on each side of a central base.
const MAX_BASE_INSET = 0.4;

function undersideOf(holds, { x, y, width, height }) {
  return Array.from({ length: width }, (_, column) => {
    let row = y + height;
    while (!holds(x + column, row - 1)) row--;
    return row;
  });
}

function computeLowerHull(underside) {
  const slope = (from, to) => (underside[to] - underside[from]) / (to - from);
  const corners = [];
  underside.forEach((_, column) => {
    while (corners.length > 1 && slope(corners.at(-2), corners.at(-1)) <= slope(corners.at(-1), column))
      corners.pop();
    corners.push(column);
  });
  return corners.slice(1).map((to, i) => ({ from: corners[i], to, slope: slope(corners[i], to) }));
}

function touchesUnderside({ from, to, slope }, underside) {
  const gapSum = underside.slice(from, to).reduce((sum, y, i) => sum + underside[from] + slope * i - y, 0);
  return gapSum / (to - from) < STRAIGHT_WITHIN * underside.length;
}

function isGrounded(segment, underside) {
  const { from, to, slope } = segment;
  if (Math.abs(slope) <= STEEPEST_BASE) return true;
  if (Math.abs(slope) > STEEPEST_STRAIGHT_BASE || to - from < LONG_EDGE * underside.length) return false;
  return touchesUnderside(segment, underside);
}

const isHorizontal = ({ slope }) => Math.abs(slope) <= MAX_HORIZONTAL_SLOPE;

function hasCentralBase(hull, width) {
  const horizontalSegments = hull.filter(isHorizontal);
  if (horizontalSegments.length === 0) return false;
  return (
    horizontalSegments[0].from <= MAX_BASE_INSET * width &&
    horizontalSegments.at(-1).to >= (1 - MAX_BASE_INSET) * width
  );
}

// A product that stands on a central base does not also rest on a handle or a spout.
function findGroundedSegments(hull, underside) {
  const grounded = hull.filter((segment) => isGrounded(segment, underside));
  if (!hasCentralBase(hull, underside.length)) return grounded;
  const center = underside.length / 2;
  const gaps = hull.filter((segment) => !isHorizontal(segment) && !touchesUnderside(segment, underside));
  const leftLimit = gaps.findLast(({ to }) => to <= center)?.to ?? 0;
  const rightLimit = gaps.find(({ from }) => from >= center)?.from ?? underside.length;
  return grounded.filter(({ from, to }) => from >= leftLimit && to <= rightLimit);
}

function estimateGround(underside) {
  const hull = computeLowerHull(underside);
  const grounded = findGroundedSegments(hull, underside);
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
    const { from, slope } = hull.find(({ to }) => column <= to);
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
      return { area, bounds, holds, underside, ...estimateGround(underside) };
    });
}
