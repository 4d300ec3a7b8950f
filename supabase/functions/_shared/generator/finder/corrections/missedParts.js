// Finds what the network missed on a plain backdrop: a thin part, a second item, or a cap of the backdrop's color.
import { findEdges } from '../../../imaging/edges.js';
import {
  all,
  any,
  emptySet,
  grown,
  not,
  partsOf,
  selectLargestPart,
  sizeOf,
} from '../../../imaging/pixelSets.js';
import { wholeRect } from '../../../imaging/regions.js';
import { requireBounds } from '../productBounds.js';
import { reachesBorder } from '../rects.js';
import { EDGE_RESPONSE_RADIUS, findEnclosedRegions } from './enclosedRegions.js';

// Areas are relative to the product's area, and lengths to the square root of that area.
const MIN_PART_AREA = 0.004;
const MIN_ITEM_AREA = 0.04;
const MAX_ITEM_AREA = 1.2;
const MAX_CAP_AREA = 0.3;
// A cast shadow meets the product along its whole base, so it has a longer joint than this.
const MAX_THIN_JOINT_LENGTH = 0.16;
const MIN_CAP_JOINT_LENGTH = 0.3;
// A cap's outline can vanish against the wall, so it needs a ball that closes wide gaps.
const CAP_BALL_RADIUS = 0.08;

// Fractions of a region's perimeter.
const MAX_CAP_JOINT_FRACTION = 0.4;
const MIN_SHARP_FRACTION = 0.55;
// The fraction of the image that other edges may cover. Above it, a region is more likely clutter than product.
const MAX_CLUTTER_FRACTION = 0.015;
const MAX_TEXTURE_FRACTION = 0.12;
// In pixels. The product's own edge response would otherwise connect all the regions around it.
const OUTLINE_WIDTH = EDGE_RESPONSE_RADIUS + 2;

function isThinPartOrItem({ relativeArea, relativeJointLength, isContrasting }) {
  if (!isContrasting || relativeArea > MAX_ITEM_AREA) return false;
  if (relativeJointLength === 0) return relativeArea >= MIN_ITEM_AREA;
  return relativeJointLength <= MAX_THIN_JOINT_LENGTH;
}

function isCap({ bounds, relativeArea, relativeJointLength, jointFraction }, productBounds) {
  const isAttached = relativeJointLength >= MIN_CAP_JOINT_LENGTH && jointFraction <= MAX_CAP_JOINT_FRACTION;
  const isOnTop =
    bounds.y + bounds.height / 2 < productBounds.y &&
    bounds.x >= productBounds.x - OUTLINE_WIDTH &&
    bounds.x + bounds.width <= productBounds.x + productBounds.width + OUTLINE_WIDTH;
  return isAttached && isOnTop && relativeArea <= MAX_CAP_AREA;
}

function selectRegions(scene, enclosed, isProductRegion) {
  const { image, foreground, edges, backdropColored } = scene;
  const productArea = sizeOf(foreground);
  const outlinedProduct = grown(foreground, OUTLINE_WIDTH);
  const candidates = all(enclosed, not(outlinedProduct));
  const backdropBoundary = grown(not(any(candidates, outlinedProduct)), 1);
  const outsideEdgeArea = sizeOf(all(edges, not(outlinedProduct)));

  const regions = partsOf(candidates);
  const edgeAreas = regions.overlapsWith(edges);
  const jointLengths = regions.overlapsWith(grown(outlinedProduct, 1));
  const outlineLengths = regions.overlapsWith(backdropBoundary);
  const sharpLengths = regions.overlapsWith(all(backdropBoundary, grown(edges, 1)));
  const backdropColoredAreas = regions.overlapsWith(backdropColored);

  return regions.where(({ label, area, bounds }) => {
    const isBackdropPlain = outsideEdgeArea - edgeAreas[label] <= MAX_CLUTTER_FRACTION * edges.data.length;
    const isSharp = sharpLengths[label] >= MIN_SHARP_FRACTION * outlineLengths[label];
    if (!isBackdropPlain || !isSharp) return false;
    if (area < MIN_PART_AREA * productArea || reachesBorder(bounds, wholeRect(image))) return false;
    return isProductRegion({
      bounds,
      relativeArea: area / productArea,
      relativeJointLength: jointLengths[label] / Math.sqrt(productArea),
      jointFraction: jointLengths[label] / (jointLengths[label] + outlineLengths[label]),
      isContrasting: backdropColoredAreas[label] < area / 2,
    });
  });
}

// The ball leaves a notch at each gap and a fillet in each corner, so a cap is rebuilt from its edges.
function fillRowSpans(set) {
  for (let start = 0; start < set.data.length; start += set.width) {
    const row = set.data.subarray(start, start + set.width);
    if (row.includes(1)) row.fill(1, row.indexOf(1), row.lastIndexOf(1));
  }
  return set;
}

// The scene's edges adapt to texture and hide it, so texture is measured at the minimum thresholds.
function isBackdropTextured({ image, foreground }) {
  const backdrop = not(grown(foreground, OUTLINE_WIDTH));
  const faintEdges = findEdges(image, emptySet(image), EDGE_RESPONSE_RADIUS);
  return sizeOf(all(faintEdges, backdrop)) > MAX_TEXTURE_FRACTION * sizeOf(backdrop);
}

export function findMissedParts(scene) {
  if (isBackdropTextured(scene)) return emptySet(scene.image);
  const { foreground, edges } = scene;
  const productBounds = requireBounds(foreground);
  const capBallRadius = Math.ceil(CAP_BALL_RADIUS * Math.sqrt(sizeOf(foreground)));
  const capCandidates = findEnclosedRegions(scene, capBallRadius);
  const caps = selectRegions(scene, capCandidates, (region) => isCap(region, productBounds));
  const cap = selectLargestPart(caps);
  const parts = any(fillRowSpans(all(cap, edges)), selectRegions(scene, scene.enclosed, isThinPartOrItem));
  const joints = all(grown(parts, OUTLINE_WIDTH + 1), grown(foreground, OUTLINE_WIDTH));
  return any(parts, joints);
}
