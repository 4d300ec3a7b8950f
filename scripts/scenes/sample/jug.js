// The sample product: a wheel-thrown jug, dipped in glaze, with a paper label. It stands on the origin.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { clamp, ramp } from '../../../supabase/functions/_shared/imaging/ramp.js';
import { color } from '../film.js';
import { seededNoise } from '../noise.js';
import { mix, scale } from '../vector.js';

const HEIGHT = 0.19;
const HALF_WALL = 0.0028;
const LABEL = { bearing: -0.12, y: 0.083, halfWidth: 0.024, halfHeight: 0.0145, pixelsPerMeter: 14000 };
const [GLAZE, THICK_GLAZE, LINING, CLAY, IRON, PAPER, INK] = [
  '#e2643a',
  '#bf4126',
  '#f1e7d6',
  '#dcc7a6',
  '#5c3a24',
  '#f5efe2',
  '#2c2a29',
].map(color);

const { noise, fractal } = seededNoise('jug');
const length = (a, b) => Math.sqrt(a * a + b * b);

const lettering = await sharp({
  text: {
    text: '<span size="15pt" letter_spacing="1800">STONEWARE</span>\n<span size="32pt">No. 12</span>\n<span size="12pt">1.2 L · dishwasher safe</span>',
    font: 'Geist SemiBold',
    fontfile: fileURLToPath(
      import.meta.resolve('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf'),
    ),
    align: 'center',
    dpi: 270,
  },
})
  .extractChannel(0)
  .raw()
  .toBuffer({ resolveWithObject: true });

function blend(a, b, radius) {
  const overlap = Math.max(radius - Math.abs(a - b), 0);
  return Math.min(a, b) - (overlap * overlap) / (4 * radius);
}

const rimAt = (x) => HEIGHT + 0.007 * ramp(0, -0.07, x);

function toOuterWall(x, y, z) {
  const level = clamp(y, 0, HEIGHT + 0.01);
  const profile = 0.0505 + 0.0125 * Math.cos((level - 0.062) * 32) - 0.005 * ramp(0.03, -0.02, level);
  const spout =
    level > 0.14
      ? 0.017 * ((level - 0.14) / 0.055) ** 2 * ramp(0.032, -0.004, length(z, 0.004)) * ramp(0, -0.03, x)
      : 0;
  const throwingRings = 0.00005 * Math.sin(level * 610 + 1.7 * Math.sin(level * 130) + x * 22);
  return 0.92 * (length(x, z) - profile - spout - throwingRings);
}

export function toJug(x, y, z) {
  const wall = toOuterWall(x, y, z);
  const shell = length(wall + HALF_WALL, Math.max(y - rimAt(x), 0)) - HALF_WALL;
  // Below what the camera can see of the inside, the jug is solid, which keeps its shadow whole.
  const body = -blend(-Math.min(shell, Math.max(wall, y - 0.145)), y, 0.006);
  const loop = length((x - 0.059 + 0.16 * (0.12 - y)) * 1.2, y - 0.12) - 0.048;
  const strap = length(loop * 0.9, Math.max(Math.abs(z) - 0.005, 0)) - 0.0056;
  return blend(body, Math.max(strap, -wall), 0.006);
}

function withLabel(under, around, y) {
  const [across, up] = [around - LABEL.bearing * 0.06, y - LABEL.y];
  const outside =
    length(
      Math.max(Math.abs(across) - LABEL.halfWidth + 0.003, 0),
      Math.max(Math.abs(up) - LABEL.halfHeight + 0.003, 0),
    ) - 0.003;
  if (outside > 0) return { ...under, color: scale(under.color, 0.72 + 0.28 * ramp(0, 0.0005, outside)) };
  const { width, height } = lettering.info;
  const column = Math.round(width / 2 + across * LABEL.pixelsPerMeter);
  const row = Math.round(height / 2 - up * LABEL.pixelsPerMeter);
  const letter = column >= 0 && column < width ? (lettering.data[row * width + column] ?? 0) / 255 : 0;
  const rule = ramp(0.00022, 0.0001, Math.abs(outside + 0.0015));
  return { color: mix(PAPER, INK, Math.max(letter, rule)), gloss: 0.03 };
}

export function jugMaterialAt([x, y, z]) {
  const around = 0.06 * Math.atan2(x, -z);
  const dipLine = 0.043 + 0.05 * x + 0.0022 * fractal(around * 28, 0.5, 3);
  const glazed = ramp(-0.0003, 0.0003, y - dipLine);
  const pooling = 0.3 + 0.24 * fractal(around * 55, y * 28, 5, 0.7) + 0.6 * ramp(0.008, 0, y - dipLine);
  const lined =
    toOuterWall(x, y, z) < -HALF_WALL
      ? 1
      : ramp(-0.0025, 0.0015, y - rimAt(x) + 0.0005 * noise(around * 90, 3));
  const glaze = mix(mix(GLAZE, THICK_GLAZE, pooling), LINING, lined);
  const clay = scale(
    CLAY,
    1 +
      0.09 * fractal(around * 60, y * 700, 2) +
      0.07 * noise(around * 1900, y * 1900) -
      0.25 * ramp(-0.003, 0, y - dipLine),
  );
  const speck = ramp(0.45, 0.66, noise(around * 520, y * 520) * noise(around * 310 + 9, y * 310));
  return withLabel({ color: mix(mix(clay, glaze, glazed), IRON, 0.8 * speck), gloss: glazed }, around, y);
}
