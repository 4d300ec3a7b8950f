// Marble is rock that broke and healed: its veins are the walls between fragments, sheared and crumpled.
import { ramp } from '../../../supabase/functions/_shared/imaging/ramp.js';
import { color } from '../film.js';
import { hash, seededNoise } from '../noise.js';
import { turned } from '../vector.js';

/** How far a point is from the wall of its fragment, and fixed numbers for that fragment and that wall. */
function fragmentAt(x, y, salt) {
  let nearest = { distance: Infinity, x: 0.5, y: 0.5, tone: 0.5 };
  let second = nearest;
  for (let row = Math.floor(y) - 1; row <= y + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= x + 1; column++) {
      const dx = column + 0.1 + 0.8 * hash(column, row, salt) - x;
      const dy = row + 0.1 + 0.8 * hash(column, row, salt + 1) - y;
      const distance = dx * dx + dy * dy;
      if (distance >= second.distance) continue;
      second = { distance, x: dx, y: dy, tone: hash(column, row, salt + 2) };
      if (distance < nearest.distance) [nearest, second] = [second, nearest];
    }
  }
  return { toWall: (Math.sqrt(second.distance) - Math.sqrt(nearest.distance)) / 2, tone: nearest.tone };
}

/** A polished slab. Each of `networks` is { size, width, strength }, with sizes and widths in meters. */
export function marble({ seed, ground, vein, stain, angle, clouds, networks }) {
  const { noise, fractal } = seededNoise(seed);
  const toBedding = turned(angle);
  const pale = color(ground);
  const [veinDensity, stainDensity] = [vein, stain].map((hex) =>
    color(hex).map((channel, i) => Math.log(channel / pale[i])),
  );
  const salt = Math.floor(noise(0.3, 0.7) * 1e6);

  function colorAt(x, z) {
    const [length, width] = toBedding(x, z);
    const along = 0.42 * length + 0.022 * fractal(length * 5, width * 7, 7, 0.55);
    const across = width + 0.036 * fractal(length * 3.5 + 40, width * 5, 8, 0.54);
    const mottle = fractal(along * 70, across * 60, 5, 0.75);
    const crystals = noise(x * 620, z * 620);

    let veins = clouds * ramp(-0.35, 1.1, fractal(along * 11, across * 9 + 20, 6, 0.68)) * (1 + 0.5 * mottle);
    let stains = 0;
    networks.forEach(({ size, width: veinWidth, strength }, index) => {
      const [a, b] = [along / size + 7.7 * index, across / size];
      const { toWall, tone } = fragmentAt(a, b, salt + 3 * index);
      const presence = ramp(-0.35, 0.55, fractal(a * 1.1 + 60, b * 0.9, 3));
      const reach = veinWidth * Math.exp(1.5 * fractal(a * 4, b * 2.5 + 80, 4, 0.6));
      const offset = (toWall * size) / reach;
      const core = ramp(1.25, 0.35, offset + 0.4 * mottle) * (0.6 + 0.38 * mottle + 0.1 * crystals);
      const thread = ramp(0.3, 0, Math.abs(offset - tone * 0.9)) * (tone > 0.5 ? 0.3 : 0);
      // A vein dips into the translucent stone, so it blurs away on one side more than the other.
      const halo = Math.exp((-toWall * size) / (veinWidth * (1.5 + 7 * tone))) * (0.3 + 0.24 * mottle);
      veins += strength * presence * (core + thread + halo);
      stains += strength * presence * ramp(-0.1, 0.7, noise(a * 2.3, b * 1.7 + 33)) * Math.exp(-offset / 1.3);
    });
    veins += 0.014 * crystals + 0.025 * mottle - 0.45 * stains;
    return [0, 1, 2].map((i) => pale[i] * Math.exp(veinDensity[i] * veins + stainDensity[i] * stains));
  }

  return { colorAt, roughness: 0.035, sheen: 0.8 };
}
