// Finds holes that the network filled, such as the inside of a ring.
import { all, atLeast, grown, not, partsOf, sizeOf } from '../../../imaging/pixelSets.js';
import { wholeRect } from '../../../imaging/regions.js';
import { reachesBorder } from '../rects.js';
import { EDGE_RESPONSE_RADIUS } from './enclosedRegions.js';

// Relative to the product's area.
const MIN_HOLE_AREA = 0.01;
// A label or a screen can match the backdrop too, but the network is certain of those.
const CERTAIN_PROBABILITY = 240;
const MIN_FILLED_FRACTION = 0.25;
const MIN_MATCHING_FRACTION = 0.9;
// In pixels from a region: the band in which the material around a hole is sampled.
const RIM_START = 6;
const RIM_END = 8;

function hasContrastingRim(region, { foreground, backdropColored }) {
  const rim = all(grown(region, RIM_END), not(grown(region, RIM_START)));
  return sizeOf(all(rim, foreground, not(backdropColored))) >= MIN_MATCHING_FRACTION * sizeOf(rim);
}

/** Returns the edge-free regions of the foreground that have the backdrop's colors and a rim that does not. */
export function findMissedHoles(scene) {
  const { probabilities, foreground, edges, backdropColored } = scene;
  const minArea = MIN_HOLE_AREA * sizeOf(foreground);
  const regions = partsOf(not(grown(edges, 1)));
  const foregroundAreas = regions.overlapsWith(foreground);
  const matchingAreas = regions.overlapsWith(backdropColored);
  const certainAreas = regions.overlapsWith(atLeast(probabilities, CERTAIN_PROBABILITY));
  const holes = regions.where(
    ({ label, area, bounds }) =>
      !reachesBorder(bounds, wholeRect(foreground)) &&
      foregroundAreas[label] >= Math.max(minArea, MIN_FILLED_FRACTION * area) &&
      matchingAreas[label] >= MIN_MATCHING_FRACTION * area &&
      certainAreas[label] < area / 2 &&
      hasContrastingRim(
        regions.where((region) => region.label === label),
        scene,
      ),
  );
  return grown(holes, EDGE_RESPONSE_RADIUS + 2);
}
