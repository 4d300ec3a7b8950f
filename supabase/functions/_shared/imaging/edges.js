// Finds the outlines of things, and passes over shadows, reflections and the backdrop's own grain.
import { any, atLeast, quantile } from './pixelSets.js';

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

function computeEdgeStrengths(plane, { width, height }, [before, middle, after], radius) {
  const data = new Uint8Array(plane.length);
  for (let y = 0, pixel = 0; y < height; y++) {
    const down = y >= radius && y < height - radius ? radius * width : 0;
    for (let x = 0; x < width; x++, pixel++) {
      const across = x >= radius && x < width - radius ? radius : 0;
      const own = middle * plane[pixel];
      const inRow = Math.abs(before * plane[pixel - across] + own + after * plane[pixel + across]);
      const inColumn = Math.abs(before * plane[pixel - down] + own + after * plane[pixel + down]);
      data[pixel] = Math.min(255, Math.max(inRow, inColumn));
    }
  }
  return { data, width, height };
}

function thresholdEdges(plane, { weights, minEdge, overGrain }, textureSample, radius) {
  const strengths = computeEdgeStrengths(plane, textureSample, weights, radius);
  return atLeast(
    strengths,
    Math.ceil(Math.max(minEdge, overGrain * quantile(strengths, textureSample, GRAIN_QUANTILE))),
  );
}

/**
 * Returns the set of edge pixels. Thresholds adapt to the texture within `textureSample`. A larger `kernelRadius`
 * detects fainter edges and gives a wider response.
 */
export function findEdges(image, textureSample, kernelRadius) {
  const { light, red, blue } = lightAndTints(image);
  return any(
    thresholdEdges(light, LIGHT, textureSample, kernelRadius),
    thresholdEdges(red, TINT, textureSample, kernelRadius),
    thresholdEdges(blue, TINT, textureSample, kernelRadius),
  );
}
