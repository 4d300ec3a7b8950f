// From where the product was photographed. "raised" looks right for nearly any photo, so the other
// two views are chosen only on clear signs.
import { footprints } from './footprint.js';

// How far a base's ends may lie above its lowest point, as a share of its width, when seen from the side.
const LEVEL_BASE_RISE = 0.13;
// These are shares of the product's height.
const LEVEL_DEPTH = 0.16;
const OVERHEAD_DEPTH = 0.62;
// Height over width. A more slender item, such as a pen, is lying down.
const MAX_STANDING_ASPECT_RATIO = 7;

function balancePoint({ area, bounds, holds }) {
  let sum = 0;
  for (let y = bounds.y; y < bounds.y + bounds.height; y++)
    for (let column = 0; column < bounds.width; column++) if (holds(bounds.x + column, y)) sum += column;
  return sum / area;
}

function wouldTopple(item) {
  const column = balancePoint(item);
  const slack = 0.08 * item.bounds.width;
  return column < item.base.from - slack || column > item.base.to + slack;
}

const isTooSlenderToStand = ({ bounds }) => bounds.height > MAX_STANDING_ASPECT_RATIO * bounds.width;

const farEnd = ({ ground, base }) => Math.min(ground[base.from], ground[base.to]);

function hasFlatBase(item) {
  const { bounds, base } = item;
  return bounds.y + bounds.height - farEnd(item) <= LEVEL_BASE_RISE * (base.to - base.from);
}

/** 'level', 'raised' or 'overhead', for a mask of the product's box. */
export function viewpointOf(mask, cut) {
  const items = footprints(mask);
  if (items.length === 0 || cut.bottom) return 'raised';
  const depth = 1 - Math.min(...items.map(farEnd)) / mask.height;
  if (depth > OVERHEAD_DEPTH || wouldTopple(items[0]) || items.some(isTooSlenderToStand)) return 'overhead';
  return depth < LEVEL_DEPTH && hasFlatBase(items[0]) ? 'level' : 'raised';
}
