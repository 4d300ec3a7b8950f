// What the sun shines through. A pattern gives the share of sunlight at (x, y), where ±1 is the picture's edge.
// The middle stays clear, since the product is never relit and so cannot take these shadows.
import { seededRandom } from '../../../supabase/functions/_shared/generator/builtIn/random.js';
import { ramp } from '../../../supabase/functions/_shared/imaging/ramp.js';
import { expose, lookUp, soften } from '../film.js';
import { radians, turned } from '../vector.js';

const REACH = 1.6;
const CELLS = 400;

export function panes(x, y) {
  const bar = (offset, width) => ramp(width - 0.07, width + 0.09, Math.abs(offset));
  const [across, up] = [x - 0.3 * y, y + 0.32 * x];
  return bar(across + 0.82, 0.04) * bar(across - 1.2, 0.3) * bar(up - 0.86, 0.035) * bar(up + 1.5, 0.3);
}

function leaf([x, y], degrees, length, width) {
  const toLeaf = turned(degrees);
  return (atX, atY) => {
    if (Math.abs(atX - x) > length || Math.abs(atY - y) > length) return false;
    const [along, across] = toLeaf(atX - x, atY - y);
    return (
      along > 0 && along < length && Math.abs(across) < width * Math.sin(Math.PI * (along / length) ** 0.8)
    );
  };
}

function sprig(random, { from, heading, bend, length, leaves, leafLength, leafWidth }) {
  let at = from;
  return Array.from({ length: leaves }, (_, i) => {
    const share = i / leaves;
    const degrees = heading + bend * share;
    const step = length / leaves;
    const stem = leaf(at, degrees, 2.5 * step, 0.008);
    at = [at[0] + step * Math.cos(radians(degrees)), at[1] + step * Math.sin(radians(degrees))];
    const splay = (i % 2 ? 1 : -1) * (52 - 34 * share ** 3 + 20 * (random() - 0.5));
    return [stem, leaf(at, degrees + splay, leafLength * (1.1 - 0.35 * share - 0.25 * random()), leafWidth)];
  }).flat();
}

function foliage(seed, kind, sprigs) {
  const random = seededRandom(seed);
  const parts = sprigs.flatMap((placement) => sprig(random, { ...kind, ...placement }));
  const film = expose({ width: CELLS, height: CELLS }, (u, v) =>
    parts.some((covers) => covers((2 * u - 1) * REACH, (2 * v - 1) * REACH)) ? [0, 0, 0] : [1, 1, 1],
  );
  soften(film, 1.9);
  return (x, y) => lookUp(film, (x / REACH + 1) / 2, (y / REACH + 1) / 2)[0];
}

export const branches = foliage('branches', { leaves: 11, leafLength: 0.3, leafWidth: 0.05 }, [
  { from: [-1.35, 1.1], heading: -8, bend: -30, length: 0.95 },
  { from: [-1.3, 0.8], heading: -38, bend: -34, length: 0.8 },
  { from: [-0.7, 1.3], heading: -8, bend: -18, length: 0.85 },
  { from: [1.35, 1.2], heading: 200, bend: 36, length: 0.75 },
]);

export const fronds = foliage('fronds', { leaves: 24, leafLength: 0.62, leafWidth: 0.026 }, [
  { from: [-1.5, 1.15], heading: -12, bend: -40, length: 1.05 },
  { from: [1.45, 1.45], heading: 205, bend: 20, length: 0.85 },
]);
