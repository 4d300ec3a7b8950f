import { toSrgb } from './srgb.js';

// From XYZ under D50, where ICC profiles place their primaries, to linear sRGB.
const FROM_XYZ = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
];
const LIGHT_STEPS = 16383;

const isSrgbAlready = (channels, matrix) =>
  matrix.every((weight, at) => Math.abs(weight - (at % 4 === 0 ? 1 : 0)) < 0.005) &&
  channels.every(({ light }) => light.every((amount, level) => Math.abs(255 * toSrgb(amount) - level) < 1));

/** Converts an image in place from the `channels` of its color profile. */
export function convertToSrgb({ data }, channels) {
  const matrix = FROM_XYZ.flatMap(([x, y, z]) =>
    channels.map(({ xyz }) => x * xyz[0] + y * xyz[1] + z * xyz[2]),
  );
  if (isSrgbAlready(channels, matrix)) return;

  const levels = Uint8ClampedArray.from(
    { length: LIGHT_STEPS + 1 },
    (_, step) => 255 * toSrgb(step / LIGHT_STEPS),
  );
  const [reds, greens, blues] = channels.map(({ light }) => light);
  for (let at = 0; at < data.length; at += 4) {
    const red = reds[data[at]];
    const green = greens[data[at + 1]];
    const blue = blues[data[at + 2]];
    for (let channel = 0, row = 0; channel < 3; channel++, row += 3) {
      const step =
        ((matrix[row] * red + matrix[row + 1] * green + matrix[row + 2] * blue) * LIGHT_STEPS + 0.5) | 0;
      data[at + channel] = levels[Math.max(0, Math.min(LIGHT_STEPS, step))];
    }
  }
}
