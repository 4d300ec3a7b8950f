// Boards sawn from a log: the figure is where the board's face cuts through the growth rings.
import { ramp } from '../../../supabase/functions/_shared/imaging/ramp.js';
import { color } from '../film.js';
import { hash, seededNoise } from '../noise.js';
import { turned } from '../vector.js';

/** A tabletop of glued boards. Lengths are in meters; `pores` and `seams` are strengths of about 0–1. */
export function wood({ seed, light, dark, angle, boardWidth, ringWidth, pores, seams }) {
  const { noise, fractal } = seededNoise(seed);
  const toGrain = turned(angle);
  const pale = color(light);
  const density = color(dark).map((channel, i) => Math.log(channel / pale[i]));
  const salt = Math.floor(noise(0.3, 0.7) * 1e6);

  function colorAt(x, z) {
    const [length, width] = toGrain(x, z);
    const board = Math.floor(width / boardWidth + 0.35);
    const trait = (index) => hash(board, index, salt);
    const across = width - (board + 0.15) * boardWidth;
    const along = length + 40 * trait(0);
    const drift =
      across + 0.011 * fractal(along * 1.7, across * 5, 3, 0.42) + 0.0004 * noise(along * 28, across * 40);

    const fromPith = drift + (trait(1) - 0.5) * boardWidth * 1.15;
    const depth = 0.075 + 0.05 * trait(2) + (trait(3) > 0.5 ? 0.026 : -0.026) * length;
    const fibers = fractal(along * 16, drift * 520, 3, 0.8);
    const radius =
      Math.sqrt(fromPith ** 2 * 1.5 + depth ** 2) +
      0.003 * fractal(along * 2.6, drift * 20, 4, 0.42) +
      0.00032 * fibers;
    const years = radius / ringWidth + 1.1 * noise((0.17 * radius) / ringWidth, board * 3.1);
    const year = Math.floor(years);
    const season = years - year;
    const ring = ramp(0, 0.1, season) * ramp(0.75, 0.12, season) * (0.45 + 0.55 * hash(year, board, salt));

    const pore = ramp(0.72 - 0.8 * ring, 1.0 - 0.55 * ring, noise(along * 105, drift * 1500));
    const fleck = ramp(0.66, 0.9, noise(along * 42 + 50, drift * 1150));
    const toSeam = boardWidth / 2 - Math.abs(across);
    const darkness =
      0.2 +
      0.26 * (trait(4) - 0.5) +
      0.3 * fractal(along * 1.3, drift * 17 + 30, 4, 0.62) +
      0.1 * noise(years * 0.21, board + 0.5) +
      0.05 * fractal(along * 22, drift * 36 + 70, 2) +
      0.36 * ring +
      0.15 * fibers +
      0.06 * noise(along * 700, drift * 1900) +
      pores * (0.55 * pore + 0.28 * fleck) +
      seams * (2.2 * ramp(0.0009, 0.0002, toSeam) + 0.2 * ramp(0.005, 0, toSeam));
    return [0, 1, 2].map((i) => pale[i] * Math.exp(density[i] * darkness));
  }

  return { colorAt, roughness: 0.24, sheen: 0.42 };
}
