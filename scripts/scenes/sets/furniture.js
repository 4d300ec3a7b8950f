// Plain stand-ins, in meters from the tabletop. They are only ever seen far out of focus.
import { seededRandom } from '../../../supabase/functions/_shared/generator/builtIn/random.js';
import { ramp } from '../../../supabase/functions/_shared/imaging/ramp.js';
import { color } from '../film.js';
import { hash, seededNoise } from '../noise.js';
import { box, disc, ellipsoid } from '../tracing/shapes.js';
import { scatter } from '../tracing/tracer.js';
import { add, addScaled, mix, multiply, scale } from '../vector.js';

export const FLOOR = -0.75;
export const WALL = 3.2;

export const paint = (hex) => ({ color: color(hex) });

const { noise, fractal } = seededNoise('garden');
const [DEEP_GREEN, SUNLIT_GREEN, SKY] = [color('#6c8a56'), color('#cfdda0'), [1.35, 1.42, 1.45]];
const TRIM = paint('#f6f4f0');
const evenly = ([from, to], count) =>
  Array.from({ length: count + 1 }, (_, i) => from + ((to - from) * i) / count);

// Small bright gaps between leaves, which the lens turns into discs.
function glint(x, y) {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const spot = (salt) => 0.15 + 0.7 * hash(column, row, salt);
  return (x - column - spot(1)) ** 2 + (y - row - spot(2)) ** 2 < 0.022 ? hash(column, row, 3) ** 3 : 0;
}

function gardenAt([x, y]) {
  const leaves = mix(DEEP_GREEN, SUNLIT_GREEN, ramp(-0.55, 0.6, fractal(x * 1.7, y * 1.7, 3, 0.7)));
  const view = mix(leaves, SKY, ramp(0.25, 1.15, fractal(x * 1.3 + 9, y * 1.3, 3, 0.7) + 0.7 * y));
  return addScaled(view, [2.6, 2.6, 2.1], glint(x / 0.17, y / 0.17));
}

export const shell = (wall, floor) => [
  box([-4, 4], [FLOOR, 1.7], [WALL, WALL + 0.1], paint(wall)),
  box([-4, 4], [FLOOR - 0.1, FLOOR], [-2, WALL], paint(floor)),
  box([-4, 4], [FLOOR, FLOOR + 0.11], [WALL - 0.008, WALL], TRIM),
];

export function gardenWindow(across, upright, columns, rows) {
  const depth = [WALL - 0.06, WALL];
  return [
    box(across, upright, [WALL - 0.01, WALL], { glowAt: gardenAt }),
    ...evenly(across, columns).map((x) => box([x - 0.032, x + 0.032], upright, depth, TRIM)),
    ...evenly(upright, rows).map((y) => box(across, [y - 0.026, y + 0.026], depth, TRIM)),
  ];
}

export function sheerCurtain(across) {
  const [fold, lit] = [color('#d3cabc'), [1.12, 1.09, 1.02]];
  const glowAt = ([x, y]) => mix(fold, lit, ramp(-0.8, 0.8, noise(x * 6.5, y * 0.15)) * ramp(-1.3, 0.3, y));
  return box(across, [FLOOR + 0.02, 1.7], [WALL - 0.14, WALL - 0.13], { glowAt });
}

export function plant({ at, height, spread, pot, leafSize = 0.06 }) {
  const random = seededRandom(`plant ${at}`);
  const leaves = Array.from({ length: 130 }, () => {
    const outward = scale(scatter([0, 0.15, 0], 1, random(), random()), random() ** 0.4);
    const center = add(add(at, [0, 0.62 * height, 0]), multiply(outward, [spread, 0.4 * height, spread]));
    const green = mix(color('#35602f'), color('#8fb35a'), random() ** 2);
    return disc(center, scatter([0, 0.4, -0.3], 1, random(), random()), leafSize * (0.6 + 0.6 * random()), {
      color: green,
    });
  });
  return [
    ellipsoid(add(at, [0, 0.1 * height, 0]), [0.42 * spread, 0.16 * height, 0.42 * spread], paint(pot)),
    ...leaves,
  ];
}

export function sofa([left, right], front, fabric, cushions) {
  const cloth = paint(fabric);
  const seats = evenly([left + 0.14, right - 0.14], cushions.length);
  const half = (seats[1] - seats[0]) / 2;
  return [
    box([left, right], [FLOOR + 0.14, FLOOR + 0.36], [front, front + 0.8], cloth),
    box([left, right], [FLOOR + 0.3, FLOOR + 0.76], [front + 0.66, front + 0.8], cloth),
    ...[left, right - 0.14].flatMap((x) => [
      box([x, x + 0.14], [FLOOR + 0.14, FLOOR + 0.6], [front - 0.02, front + 0.8], cloth),
      box([x + 0.04, x + 0.1], [FLOOR, FLOOR + 0.14], [front + 0.03, front + 0.09], paint('#6b4a2f')),
    ]),
    ...cushions.flatMap((hex, i) => [
      ellipsoid([seats[i] + half, FLOOR + 0.39, front + 0.3], [half * 1.12, 0.1, 0.38], cloth),
      ellipsoid([seats[i] + half, FLOOR + 0.64, front + 0.62], [half * 1.12, 0.26, 0.13], cloth),
      ellipsoid([seats[i] + 0.75 * half, FLOOR + 0.63, front + 0.44], [0.22, 0.19, 0.09], paint(hex)),
    ]),
  ];
}

export function cabinets(across, [bottom, top], depth, doors, hex) {
  const front = WALL - depth;
  const edges = evenly(across, doors);
  return [
    box(
      [across[0] + 0.02, across[1] - 0.02],
      [bottom + 0.01, top - 0.01],
      [front + 0.02, WALL],
      paint('#4a463f'),
    ),
    ...edges
      .slice(1)
      .map((right, i) => box([edges[i] + 0.008, right - 0.008], [bottom, top], [front, WALL], paint(hex))),
  ];
}

export function framedPrint([left, right], [bottom, top], hex) {
  const inset = (by, proud, material) =>
    box([left + by, right - by], [bottom + by, top - by], [WALL - proud, WALL], material);
  return [
    inset(0, 0.03, paint('#a67c4e')),
    inset(0.028, 0.032, paint('#faf8f4')),
    inset(0.12, 0.034, paint(hex)),
  ];
}
