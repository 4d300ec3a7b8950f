// Finds a sample's colors elsewhere in an image. Colors are sorted into cubes, and neighboring cubes are alike.
import { emptySet } from './pixelSets.js';

const CUBE_BITS = 3;
const CUBES_A_SIDE = 256 >> CUBE_BITS;
const MIN_PIXELS = 8;
const DEEPEST_SHADE = 0.3;
const SHADE_STEP = 0.05;
const [ALIKE, USED] = [0b01, 0b11];

const cubeAt = (red, green, blue) => (red * CUBES_A_SIDE + green) * CUBES_A_SIDE + blue;
const cubeOf = (data, at) =>
  cubeAt(data[at] >> CUBE_BITS, data[at + 1] >> CUBE_BITS, data[at + 2] >> CUBE_BITS);
const around = (coordinate) =>
  [coordinate - 1, coordinate, coordinate + 1].filter((near) => near >= 0 && near < CUBES_A_SIDE);

function mark(cubes, color, light) {
  const coordinates = color.map((level) => (level * light) >> CUBE_BITS);
  if (cubes[cubeAt(...coordinates)] === USED) return;
  const [reds, greens, blues] = coordinates.map(around);
  for (const red of reds)
    for (const green of greens) for (const blue of blues) cubes[cubeAt(red, green, blue)] |= ALIKE;
  cubes[cubeAt(...coordinates)] = USED;
}

function colorsIn({ data }, sample) {
  const counts = new Int32Array(CUBES_A_SIDE ** 3);
  const colors = [];
  for (let pixel = 0, at = 0; at < data.length; pixel++, at += 4) {
    if (sample.data[pixel] && ++counts[cubeOf(data, at)] === MIN_PIXELS)
      colors.push([...data.subarray(at, at + 3)]);
  }
  return colors;
}

/** The pixels that have one of the sample's colors (`alike`), and those that have one or a shade of it. */
export function coloredLike(image, sample) {
  const lit = new Uint8Array(CUBES_A_SIDE ** 3);
  const shaded = new Uint8Array(CUBES_A_SIDE ** 3);
  for (const color of colorsIn(image, sample)) {
    mark(lit, color, 1);
    for (let light = 1; light >= DEEPEST_SHADE; light -= SHADE_STEP) mark(shaded, color, light);
  }

  const [alike, alikeInShade] = [emptySet(image), emptySet(image)];
  for (let pixel = 0; pixel < alike.data.length; pixel++) {
    const cube = cubeOf(image.data, pixel * 4);
    alike.data[pixel] = lit[cube] & ALIKE;
    alikeInShade.data[pixel] = shaded[cube] & ALIKE;
  }
  return { alike, alikeInShade };
}
