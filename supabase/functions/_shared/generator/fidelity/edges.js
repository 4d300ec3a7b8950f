// Finds the outlines of things, and passes over shadows, reflections and the backdrop's own grain.
import { pixelsWhere, quantile } from './pixelSets.js';

// Added to a pixel's brightness, so that noise in the dark does not read as a change of tint.
const DARK_FLOOR = 30;
const GRAIN_QUANTILE = 0.9;

// A shadow darkens steeply but evenly, so an edge in light is a bend, and not a slope.
const LIGHT = { weights: [1, -2, 1], minEdge: 5, overGrain: 1.5 };
const TINT = { weights: [-1, 0, 1], minEdge: 6, overGrain: 2 };

function lightAndTints({ data, width, height }) {
  const [light, red, blue] = [0, 1, 2].map(() => new Uint8ClampedArray(width * height));
  for (let pixel = 0, at = 0; pixel < light.length; pixel++, at += 4) {
    light[pixel] = (data[at] + data[at + 1] + data[at + 2]) / 3;
    const gain = 100 / (light[pixel] + DARK_FLOOR);
    red[pixel] = 128 + (data[at] - data[at + 1]) * gain;
    blue[pixel] = 128 + (data[at + 2] - data[at + 1]) * gain;
  }
  return { light, red, blue };
}

function edgesInPlane(plane, { weights: [before, middle, after], minEdge, overGrain }, within, plain) {
  const strengths = new Uint8ClampedArray(plane.length);
  for (const step of [1, within.width]) {
    for (let pixel = step; pixel < plane.length - step; pixel++) {
      if (!within.data[pixel - step] || !within.data[pixel + step]) continue;
      const strength = Math.abs(
        before * plane[pixel - step] + middle * plane[pixel] + after * plane[pixel + step],
      );
      if (strength > strengths[pixel]) strengths[pixel] = strength;
    }
  }
  // These were compared across the end of a row.
  for (let row = 0; row < plane.length; row += within.width)
    strengths[row] = strengths[row + within.width - 1] = 0;
  return { strengths, limit: Math.max(minEdge, overGrain * quantile(strengths, plain, GRAIN_QUANTILE)) };
}

/** The pixels of `within` that lie on an edge. The grain is measured on `plain`. */
export function findEdges(image, within, plain) {
  const planes = lightAndTints(image);
  const light = edgesInPlane(planes.light, LIGHT, within, plain);
  const red = edgesInPlane(planes.red, TINT, within, plain);
  const blue = edgesInPlane(planes.blue, TINT, within, plain);
  const isOver = ({ strengths, limit }, pixel) => strengths[pixel] > limit;
  return pixelsWhere(
    image,
    (pixel) => within.data[pixel] && (isOver(light, pixel) || isOver(red, pixel) || isOver(blue, pixel)),
  );
}
