// Light and the blurred room change slowly across the picture, so they are traced small.
// Only the tabletop's own pattern is worked out for every pixel.
import { seededRandom } from '../../supabase/functions/_shared/generator/builtIn/random.js';
import { defocusRows, expose, lookUp, soften } from './film.js';
import { average, createTracer, scatter } from './tracing/tracer.js';
import { addScaled, mix, multiply, reflect } from './vector.js';

const UP = [0, 1, 0];
const NONE = [0, 0, 0];
const ALL = [1, 1, 1];
const TABLE_SAMPLES = 48;

// The product is sharp from front to back, so the table around it has to be sharp too.
const ACCEPTABLE_CONFUSION = 0.005;
// The room is traced a little way behind the table, whose blurred edge lets it through.
const ROOM_OVERLAP = 0.04;

const square = (side) => ({ width: Math.round(side), height: Math.round(side) });

export const fresnel = (cosine) => 0.04 + 0.96 * (1 - cosine) ** 5;

export function renderScene({ surface, set, camera, side }) {
  const random = seededRandom('scene');
  const trace = createTracer(set);
  const showsTable = (u, v) => {
    const point = camera.onTable(u, v);
    return point !== null && set.onTable(point);
  };
  const overTable = (size, lightAt) =>
    expose(square(size), (u, v) => {
      const point = camera.onTable(u, v);
      return point ? lightAt(point, u, v) : NONE;
    });
  const gather = ([x, , z], axis, spread) =>
    average(TABLE_SAMPLES, random, (numbers) =>
      trace(
        [x, 0, Math.min(z, set.tableEnd - 0.002)],
        scatter(axis, spread, numbers[0], numbers[1]),
        numbers,
      ),
    );
  const defocus = (film) =>
    defocusRows(film, (v) => {
      const point = camera.onTable(0.5, v);
      const confusion = point ? Math.max(0, camera.confusion(point) - ACCEPTABLE_CONFUSION) : 0;
      return Math.hypot(0.45, 0.2 * confusion * film.width);
    });

  const skylight = soften(
    overTable(side / 20, (point) => gather(point, UP, 1)),
    2,
  );
  const reflection = soften(
    overTable(side / 14, (point, u, v) => {
      const mirrored = reflect(camera.direction(u, v), UP);
      const spread = Math.min(surface.roughness, 0.9 * mirrored[1]);
      return gather(point, mirrored, spread);
    }),
    1,
  );
  const table = defocus(
    overTable(side, (point, u, v) => {
      const light = addScaled(
        lookUp(skylight, u, v),
        set.sun.color,
        set.sun.direction[1] * set.sun.reaches(point),
      );
      const sheen = surface.sheen * fresnel(-camera.direction(u, v)[1]);
      return mix(multiply(surface.colorAt(point[0], point[2]), light), lookUp(reflection, u, v), sheen);
    }),
  );
  const coverage = defocus(expose(square(side), (u, v) => (showsTable(u, v) ? ALL : NONE)));

  const room = soften(
    expose(square(side / 6), (u, v) =>
      showsTable(u, v - ROOM_OVERLAP)
        ? NONE
        : average(set.samples, random, (numbers) => {
            const { origin, direction } = camera.rayThroughLens(u, v, numbers[0], numbers[1]);
            return trace(origin, direction, numbers);
          }),
    ),
    1.4,
  );

  return expose(square(side), (u, v) =>
    mix(lookUp(room, u, v), lookUp(table, u, v), lookUp(coverage, u, v)[0]),
  );
}
