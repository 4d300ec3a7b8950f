import { createNoise2D } from 'simplex-noise';
import { seededRandom } from '../../supabase/functions/_shared/generator/builtIn/random.js';

/** `noise(x, y)` in about ±1, and `fractal(x, y, octaves, roughness)`, which adds ever finer noise to it. */
export function seededNoise(seed) {
  const noise = createNoise2D(seededRandom(seed));
  function fractal(x, y, octaves, roughness = 0.5) {
    let sum = 0;
    for (let i = 0, weight = 0.6, frequency = 1; i < octaves; i++, weight *= roughness, frequency *= 2.07) {
      sum += weight * noise(x * frequency + 17.3 * i, y * frequency - 9.1 * i);
    }
    return sum;
  }
  return { noise, fractal };
}

/** A fixed number in 0–1 for three whole numbers. */
export function hash(a, b, c) {
  let bits = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b, 0x165667b1) ^ Math.imul(c, 0x3c6ef373);
  bits = Math.imul(bits ^ (bits >>> 15), 0x2c1b3c6d);
  bits = Math.imul(bits ^ (bits >>> 12), 0x297a2d39);
  return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
}
