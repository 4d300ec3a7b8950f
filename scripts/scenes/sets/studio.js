// A tabletop against a painted wall.
import { color } from '../film.js';
import { box } from '../tracing/shapes.js';
import { addScaled } from '../vector.js';
import { skyAt, SUN } from './daylight.js';

const WALL_OUT_OF_SIGHT = 2.4;

/** Only a level view shows the wall; from higher up the surface fills the picture. */
export const studio = (paint, pattern) => (shot) => {
  const showsWall = shot.view === 'level';
  const wallAt = showsWall ? shot.edge : WALL_OUT_OF_SIGHT;
  function throughWall(point) {
    const [x, y] = addScaled(point, SUN.direction, (wallAt - point[2]) / SUN.direction[2]);
    return pattern(x / 0.5, y / 0.56);
  }
  return {
    shapes: [
      box([-1.4, 1.4], [-0.8, 0.9], [wallAt, wallAt + 0.1], { color: color(paint) }),
      box([-1.4, 1.4], [-0.03, -0.012], [-1, wallAt], { color: color('#d8d2c8') }),
    ],
    skyAt,
    sun: { ...SUN, reaches: showsWall ? throughWall : (point) => pattern(...shot.toPattern(point)) },
    onTable: ([, , z]) => z < wallAt,
    tableEnd: wallAt,
    samples: 24,
  };
};
