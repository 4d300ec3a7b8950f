// The jug as a seller would photograph it: on a table by a plain wall, in dull window light.
import { seededRandom } from '../../../supabase/functions/_shared/generator/builtIn/random.js';
import { ramp } from '../../../supabase/functions/_shared/imaging/ramp.js';
import { createCamera } from '../camera.js';
import { expose, lookUp } from '../film.js';
import { renderScene } from '../renderScene.js';
import { studio } from '../sets/studio.js';
import { wood } from '../surfaces/wood.js';
import { average } from '../tracing/tracer.js';
import { addScaled, mix, normalize, scale } from '../vector.js';
import { jugMaterialAt, toJug } from './jug.js';
import { createMarcher, windowToward } from './marcher.js';

const UP = [0, 1, 0];

const jug = createMarcher({
  distanceAt: toJug,
  lights: [
    { direction: normalize([-0.75, 0.55, -0.55]), color: [0.72, 0.71, 0.7], softness: 0.3 },
    { direction: normalize([0.3, 0.9, -0.5]), color: [0.16, 0.15, 0.14], softness: 0.55 },
  ],
  ambientAt: ([, y]) => mix([0.15, 0.12, 0.1], [0.36, 0.36, 0.37], ramp(-0.8, 0.6, y)),
  mirrorAt: (direction) =>
    addScaled(
      mix([0.14, 0.1, 0.07], [0.55, 0.55, 0.55], ramp(-0.2, 0, direction[1])),
      [1, 1.02, 1.08],
      13 * windowToward(direction, [-1.5, -0.7], [-0.12, 0.6]) +
        2 * windowToward(direction, [1.3, 1.8], [-0.2, 0.5]),
    ),
});

export function sellerPhoto(size) {
  const camera = createCamera({
    pitch: 19,
    distance: 0.62,
    span: 0.35,
    anchor: [0.47, 0.74],
    aperture: 0.008,
  });
  const table = renderScene({
    surface: wood({
      seed: 'old table',
      light: '#9a8570',
      dark: '#66533e',
      angle: 24,
      boardWidth: 0.11,
      ringWidth: 0.003,
      pores: 0.9,
      seams: 0.9,
    }),
    set: studio('#d5d5cf', () => 0.25)({ view: 'level', edge: 0.42 }),
    camera,
    side: size.height,
  });
  const openLight = jug.lightAt([-1, 0, -1], UP)[1];

  function lightAt(u, v) {
    const direction = camera.direction(u, v);
    const point = jug.march(camera.eye, direction, 0.75);
    if (point) return jug.shade(point, direction, jugMaterialAt(point));
    const ground = camera.onTable(u, v);
    return scale(lookUp(table, u, v), ground ? (jug.lightAt(ground, UP)[1] / openLight) ** 1.3 : 1);
  }

  const random = seededRandom('seller photo');
  return expose(size, (u, v) => {
    const inSquare = 0.5 + ((u - 0.5) * size.width) / size.height;
    const light = average(
      3,
      () => 0.5,
      ([a, b]) => lightAt(inSquare + (a - 0.5) / size.height, v + (b - 0.5) / size.height),
    );
    return scale(light, 0.985 + 0.03 * random());
  });
}
