// Finds the outlines of things, and passes over shadows, reflections and the backdrop's own grain.
import { all, any, atLeast, quantile, shrunk } from './pixelSets.js';

// Added to a pixel's brightness, so that noise in the dark does not read as a change of tint.
const DARK_FLOOR = 30;
const GRAIN_QUANTILE = 0.9;

// A shadow darkens steeply but evenly, so an edge in light is a bend, and not a slope.
const LIGHT = { weights: [1, -2, 1], minEdge: 6, overGrain: 1.6 };
const TINT = { weights: [-1, 0, 1], minEdge: 7, overGrain: 2.1 };

function lightAndTints({ data, width, height }) {
  const [light, red, blue] = [0, 1, 2].map(() => new Int16Array(width * height));
  for (let pixel = 0, at = 0; pixel < light.length; pixel++, at += 4) {
    light[pixel] = (data[at] + data[at + 1] + data[at + 2]) / 3;
    const gain = 100 / (light[pixel] + DARK_FLOOR);
    red[pixel] = (data[at] - data[at + 1]) * gain;
    blue[pixel] = (data[at + 2] - data[at + 1]) * gain;
  }
  return { light, red, blue };
}

function edgeStrengths(plane, { width, height }, [before, middle, after]) {
  const data = new Uint8Array(plane.length);
  for (let y = 0, pixel = 0; y < height; y++) {
    const down = y > 0 && y < height - 1 ? width : 0;
    for (let x = 0; x < width; x++, pixel++) {
      const across = x > 0 && x < width - 1 ? 1 : 0;
      const own = middle * plane[pixel];
      const inRow = Math.abs(before * plane[pixel - across] + own + after * plane[pixel + across]);
      const inColumn = Math.abs(before * plane[pixel - down] + own + after * plane[pixel + down]);
      data[pixel] = Math.min(255, Math.max(inRow, inColumn));
    }
  }
  return { data, width, height };
}

function edgesIn(plane, { weights, minEdge, overGrain }, plain) {
  const strengths = edgeStrengths(plane, plain, weights);
  return atLeast(
    strengths,
    Math.ceil(Math.max(minEdge, overGrain * quantile(strengths, plain, GRAIN_QUANTILE))),
  );
}

/** The pixels of `within` that lie on an edge, its own border aside. The grain is measured on `plain`. */
export function findEdges(image, within, plain) {
  const { light, red, blue } = lightAndTints(image);
  return all(
    shrunk(within, 1),
    any(edgesIn(light, LIGHT, plain), edgesIn(red, TINT, plain), edgesIn(blue, TINT, plain)),
  );
}
