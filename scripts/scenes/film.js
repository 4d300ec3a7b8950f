// Pictures in linear light: { data: Float32Array of RGB, width, height }.
import { blurPlane } from '../../supabase/functions/_shared/imaging/blur.js';
import { clamp } from '../../supabase/functions/_shared/imaging/ramp.js';
import { toLinear, toSrgb } from '../../supabase/functions/_shared/imaging/srgb.js';
import { mix } from './vector.js';

const SHOULDER = 0.72;

// Highlights roll off as they do in a camera, instead of clipping.
const rollOff = (light) =>
  light < SHOULDER ? light : SHOULDER + (1 - SHOULDER) * Math.tanh((light - SHOULDER) / (1 - SHOULDER));

export const color = (hex) => [1, 3, 5].map((at) => toLinear(parseInt(hex.slice(at, at + 2), 16) / 255));

/** Fills a film from `lightAt(u, v)`, where u and v run 0–1 from the top left. */
export function expose({ width, height }, lightAt) {
  const data = new Float32Array(width * height * 3);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const light = lightAt((x + 0.5) / width, (y + 0.5) / height);
      for (let channel = 0; channel < 3; channel++) data[at++] = light[channel];
    }
  }
  return { data, width, height };
}

export function soften(film, sigma) {
  for (let channel = 0; channel < 3; channel++) {
    const plane = blurPlane({ ...film, data: film.data.filter((_, at) => at % 3 === channel) }, sigma);
    plane.data.forEach((light, at) => (film.data[at * 3 + channel] = light));
  }
  return film;
}

export function lookUp({ data, width, height }, u, v) {
  const x = clamp(u * width - 0.5, 0, width - 1.001);
  const y = clamp(v * height - 0.5, 0, height - 1.001);
  const across = (at) =>
    mix(
      [data[at], data[at + 1], data[at + 2]],
      [data[at + 3], data[at + 4], data[at + 5]],
      x - Math.floor(x),
    );
  const corner = (Math.floor(y) * width + Math.floor(x)) * 3;
  return mix(across(corner), across(corner + width * 3), y - Math.floor(y));
}

/** Depth of field for a flat surface, whose distance depends only on the row. `sigmaAt(v)` is in pixels. */
export function defocusRows({ data, width, height }, sigmaAt) {
  const stride = width * 3;
  const blurred = new Float32Array(data.length);
  const row = new Float32Array(stride);
  for (let y = 0; y < height; y++) {
    const sigma = sigmaAt((y + 0.5) / height);
    const reach = Math.ceil(2.5 * sigma);
    const bell = Array.from({ length: 2 * reach + 1 }, (_, i) => Math.exp(-0.5 * ((i - reach) / sigma) ** 2));
    const total = bell.reduce((sum, weight) => sum + weight);
    row.fill(0);
    bell.forEach((weight, i) => {
      const from = clamp(y + i - reach, 0, height - 1) * stride;
      for (let at = 0; at < stride; at++) row[at] += data[from + at] * (weight / total);
    });
    bell.forEach((weight, i) => {
      for (let x = 0, to = y * stride; x < width; x++) {
        const from = clamp(x + i - reach, 0, width - 1) * 3;
        for (let channel = 0; channel < 3; channel++) blurred[to++] += row[from + channel] * (weight / total);
      }
    });
  }
  return { data: blurred, width, height };
}

/** The film as an sRGB image. */
export function develop({ data, width, height }) {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  data.forEach((light, at) => (pixels[at + Math.floor(at / 3)] = 255 * toSrgb(rollOff(light))));
  return { data: pixels, width, height };
}
