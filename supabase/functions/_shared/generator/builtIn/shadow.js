// The product's shadow, as a plane of the share of light that is left. It is built in layers, since a
// shadow is dark and crisp where the product touches, and paler and softer the higher its cause is.
import { blurPlane } from '../../imaging/blur.js';
import { maskArea, maskBounds } from '../../imaging/regions.js';
import { resizeMask } from '../../imaging/resize.js';
import { footprints } from './footprint.js';

// How much shorter the ground looks from front to back than from side to side.
const FORESHORTENING = { level: 0.26, raised: 0.55 };

// Lengths are shares of the product's size, the side of a square of its area. A layer is the shadow of
// everything up to `height`. `lean` is how far right it falls, and `recede` how far back, per unit of height.
const STANDING_LAYERS = [
  { height: 0.012, blur: 0.007, darkness: 0.7, lean: 0, recede: 0 },
  { height: 0.05, blur: 0.024, darkness: 0.42, lean: 0.1, recede: 0 },
  { height: 0.16, blur: 0.06, darkness: 0.25, lean: 0.15, recede: 0 },
  { height: 0.6, blur: 0.14, darkness: 0.15, lean: 0.1, recede: 0 },
  { height: 0.22, blur: 0.022, darkness: 0.1, lean: 0.6, recede: 0.4 },
  { height: 0.5, blur: 0.045, darkness: 0.11, lean: 0.6, recede: 0.4 },
  { height: 1.3, blur: 0.09, darkness: 0.1, lean: 0.55, recede: 0.4 },
];

// A product that lies flat is close to the surface everywhere, so its shadow is its outline, moved.
const LYING_LAYERS = [
  { blur: 0.005, darkness: 0.5, right: 0.002, down: 0.005 },
  { blur: 0.016, darkness: 0.32, right: 0.014, down: 0.02 },
  { blur: 0.05, darkness: 0.22, right: 0.035, down: 0.045 },
];

const emptyPlane = ({ width, height }) => ({ data: new Float32Array(width * height), width, height });

// Each row of an item is taken as a round slice. It reaches no further back than the item can hide.
function project(plane, item, { height, lean, recede, blur }, size, foreshortening) {
  const { bounds, ground, holds } = item;
  const solidAbove = new Int32Array(bounds.width);
  const forward = recede === 0 ? 0.7 * blur * size * foreshortening + 0.5 : 0;
  for (let y = bounds.y; y < bounds.y + bounds.height; y++) {
    for (let column = 0, from = 0, to = 0; column < bounds.width; column++) {
      if (!holds(bounds.x + column, y)) {
        solidAbove[column] = 0;
        continue;
      }
      solidAbove[column]++;
      const lift = Math.max(0, ground[column] - y - 1);
      if (column >= to) for (from = to = column; to < bounds.width && holds(bounds.x + to, y);) to++;
      const x = Math.round(bounds.x + column + lean * lift);
      if (lift > height * size || x >= plane.width) continue;
      const chord = 2 * Math.sqrt((column + 0.5 - from) * (to - column - 0.5));
      const near = ground[column] + forward - recede * foreshortening * lift;
      const far = near - forward - Math.min(1 + chord * foreshortening, solidAbove[column]);
      const end = Math.min(plane.height, Math.round(near));
      for (let row = Math.max(0, Math.floor(far)); row < end; row++) plane.data[row * plane.width + x] = 1;
    }
  }
  return plane;
}

function standingLayers(mask, size, foreshortening) {
  const items = footprints(mask);
  return STANDING_LAYERS.map((layer) => {
    const plane = emptyPlane(mask);
    for (const item of items) project(plane, item, layer, size, foreshortening);
    return { plane: blurLayer(plane, layer.blur * size, layer.blur * size * foreshortening), ...layer };
  });
}

function lyingLayers(mask, size) {
  return LYING_LAYERS.map((layer) => {
    const moved = resizeMask(mask, mask, { ...mask, x: -layer.right * size, y: -layer.down * size });
    const plane = { ...mask, data: new Float32Array(moved.data).map((alpha) => alpha / 255) };
    return { plane: blurLayer(plane, layer.blur * size, layer.blur * size), ...layer };
  });
}

// Most rows of a shadow layer are zero, so only those within the blur's support are filtered.
function blurLayer(plane, sigmaX, sigmaY) {
  const { data, width, height } = plane;
  const bounds = maskBounds(plane, Number.MIN_VALUE);
  if (!bounds) return plane;
  const support = Math.ceil(3 * sigmaY) + 1;
  const top = Math.max(0, bounds.y - support);
  const bottom = Math.min(height, bounds.y + bounds.height + support);
  blurPlane(
    { data: data.subarray(top * width, bottom * width), width, height: bottom - top },
    sigmaX,
    sigmaY,
  );
  return plane;
}

/** `mask` is the product as it sits in the result, at any size. The plane has that size too. */
export function shadowOf(mask, view) {
  const size = Math.sqrt(maskArea(mask));
  const layers =
    view === 'overhead' ? lyingLayers(mask, size) : standingLayers(mask, size, FORESHORTENING[view]);
  const light = emptyPlane(mask);
  light.data.fill(1);
  for (const { plane, darkness } of layers)
    for (let i = 0; i < light.data.length; i++) light.data[i] *= 1 - darkness * plane.data[i];
  return light;
}
