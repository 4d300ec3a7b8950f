// The colors that a set of pixels uses. Colors are sorted into cubes, and neighboring cubes count as alike.

const CUBE_BITS = 3;
const CUBES_A_SIDE = 256 >> CUBE_BITS;
const MIN_PIXELS = 8;
const DEEPEST_SHADE = 0.3;
const SHADE_STEP = 0.05;
const [ALIKE, USED] = [1, 2];

const cubeAt = (red, green, blue) => (red * CUBES_A_SIDE + green) * CUBES_A_SIDE + blue;
const around = (place) => [place - 1, place, place + 1].filter((near) => near >= 0 && near < CUBES_A_SIDE);

function mark(cubes, places) {
  if (cubes[cubeAt(...places)] === USED) return;
  const [reds, greens, blues] = places.map(around);
  for (const red of reds)
    for (const green of greens) for (const blue of blues) cubes[cubeAt(red, green, blue)] ||= ALIKE;
  cubes[cubeAt(...places)] = USED;
}

/** `has(pixel)` asks whether a pixel has one of the colors, and `hasInShade` also allows for a shadow. */
export function paletteOf({ data }, set) {
  const cubeOf = (pixel) =>
    cubeAt(data[pixel * 4] >> CUBE_BITS, data[pixel * 4 + 1] >> CUBE_BITS, data[pixel * 4 + 2] >> CUBE_BITS);
  const counts = new Int32Array(CUBES_A_SIDE ** 3);
  const lit = new Uint8Array(counts.length);
  const shaded = new Uint8Array(counts.length);

  function add(pixel) {
    const inLight = (light) => [0, 1, 2].map((channel) => (data[pixel * 4 + channel] * light) >> CUBE_BITS);
    mark(lit, inLight(1));
    for (let light = 1; light >= DEEPEST_SHADE; light -= SHADE_STEP) mark(shaded, inLight(light));
  }

  for (let pixel = 0; pixel < set.data.length; pixel++) {
    if (set.data[pixel] && ++counts[cubeOf(pixel)] === MIN_PIXELS) add(pixel);
  }
  return { has: (pixel) => lit[cubeOf(pixel)] > 0, hasInShade: (pixel) => shaded[cubeOf(pixel)] > 0 };
}
