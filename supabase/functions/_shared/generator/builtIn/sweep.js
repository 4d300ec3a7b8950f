// The Gradient background: a roll of colored paper that curves from floor to wall, lit behind the product.
import { ramp } from '../../imaging/ramp.js';
import { seededRandom } from './random.js';

const TONES = 1024;
// The light changes so slowly that it is worked out only this many pixels apart.
const SPAN = 40;
// Grain hides the steps between 8-bit tones. Any finer and JPEG would smooth it away again.
const GRAIN = 5;
const GRAINS = 61;

const BEND = { level: 0.6, raised: 0.42 };

function brightnessAt(u, v, view, glowAt) {
  const glow = Math.exp(-(((u - glowAt) / 0.6) ** 2) - ((v - 0.5) / 0.55) ** 2);
  if (!BEND[view]) return 0.55 * glow + 0.4 * ramp(1.9, -0.1, u + v);
  const floor = ramp(BEND[view] - 0.1, BEND[view] + 0.26, v);
  return 0.58 * glow + 0.3 * floor + 0.14 * v;
}

// Every tone in GRAINS versions, each a whole RGBA pixel, so that painting is one look-up per pixel.
function toneTable({ deep, lit }) {
  const table = new Uint8ClampedArray(TONES * GRAINS * 4).fill(255);
  for (let tone = 0, at = 0; tone < TONES; tone++)
    for (let grain = 0; grain < GRAINS; grain++, at += 4)
      for (let channel = 0; channel < 3; channel++)
        table[at + channel] =
          deep[channel] + ((lit[channel] - deep[channel]) * tone) / TONES + GRAIN * (grain / GRAINS - 0.5);
  return new Uint32Array(table.buffer);
}

/** `paper` is { deep, lit }, its RGB in shade and in full light. `glowAt` is where the light falls, 0–1 across. */
export function paintSweep({ width, height }, paper, view, glowAt) {
  const table = toneTable(paper);
  const random = seededRandom('grain');
  const grains = Uint8Array.from({ length: 16 * width }, () => GRAINS * random());
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    const toneAt = (x) => (TONES - 1) * brightnessAt(x / width, y / height, view, glowAt);
    const shift = Math.floor(random() * (grains.length - width));
    for (let x = 0, tone = toneAt(0); x < width;) {
      const step = (toneAt(x + SPAN) - tone) / SPAN;
      for (const end = Math.min(width, x + SPAN); x < end; x++, tone += step)
        pixels[y * width + x] = table[(tone | 0) * GRAINS + grains[shift + x]];
    }
  }
  return { data: new Uint8ClampedArray(pixels.buffer), width, height };
}
