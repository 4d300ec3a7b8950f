// The Studio screen's picture: the jug on a fluted plinth. The left half stays dark, for white lettering.
import { seededRandom } from '../../../supabase/functions/_shared/generator/builtIn/random.js';
import { ramp } from '../../../supabase/functions/_shared/imaging/ramp.js';
import { createCamera } from '../camera.js';
import { color, expose } from '../film.js';
import { average } from '../tracing/tracer.js';
import { addScaled, mix, normalize, scale } from '../vector.js';
import { jugMaterialAt, toJug } from './jug.js';
import { createMarcher, windowToward } from './marcher.js';

const [NIGHT, DEEP, PRIMARY, TINT] = ['#023a72', '#035da8', '#0b6dc3', '#67ace9'].map(color);
const PLASTER = { color: color('#cfdff0'), gloss: 0.05 };
const ANCHOR = [0.74, 0.7];
const ARCH = { radius: 0.215, springsAt: 0.385 };

function toPlinth(x, y, z) {
  const fromAxis = Math.sqrt((x - 0.008) ** 2 + z * z);
  const slab = Math.hypot(Math.max(fromAxis - 0.084, 0), Math.max(Math.abs(y + 0.008) - 0.006, 0)) - 0.002;
  const flutes = fromAxis < 0.1 ? 0.0028 * Math.abs(Math.sin(16 * Math.atan2(x - 0.008, z))) : 0;
  return Math.min(slab, Math.max(0.85 * (fromAxis - 0.079 + flutes), y + 0.01));
}

const stage = createMarcher({
  distanceAt: (x, y, z) => Math.min(toJug(x, y, z), toPlinth(x, y, z)),
  lights: [
    { direction: normalize([0.7, 0.6, -0.55]), color: [1.12, 1.02, 0.88], softness: 0.2 },
    { direction: normalize([-0.85, 0.3, 0.45]), color: [0.14, 0.24, 0.4], softness: 0.35 },
  ],
  ambientAt: ([, y, z]) => mix([0.04, 0.13, 0.32], [0.2, 0.27, 0.4], ramp(-0.2, 1.2, y - z)),
  mirrorAt: (direction) =>
    addScaled(
      PRIMARY,
      [1, 0.98, 0.95],
      15 * windowToward(direction, [0.75, 1.45], [-0.05, 0.65]) +
        2.2 * windowToward(direction, [-2.3, -1.8], [-0.3, 0.5]),
    ),
});

// A painted wall with an arched niche, which the light enters from the upper right.
function wallAt(u, v, aspect) {
  const [x, y] = [u - ANCHOR[0] - 0.013, (v - ARCH.springsAt) * aspect];
  const pastArch = (dx, dy) => Math.hypot(x + dx, Math.min(y + dy, 0)) - ARCH.radius;
  const wall = mix(
    mix(NIGHT, DEEP, ramp(0.95, 0.25, Math.hypot(x - 0.05, y))),
    PRIMARY,
    ramp(0.5, 0.1, Math.hypot(x - 0.15, y)),
  );
  const sunlit = mix(PRIMARY, TINT, 0.1 + 0.55 * ramp(0.46, 0, Math.hypot(x + 0.04, y - 0.02)));
  const niche = mix(sunlit, scale(DEEP, 0.78), ramp(-0.022, 0.02, pastArch(0.036, -0.028)));
  return mix(niche, wall, ramp(-0.0012, 0.0012, pastArch(0, 0)));
}

export function hero(size) {
  const aspect = size.height / size.width;
  const camera = createCamera({ pitch: 13, distance: 3, span: 0.53, anchor: ANCHOR, aspect });
  function lightAt(u, v) {
    const direction = camera.direction(u, v);
    const point = u > 0.5 && stage.march(camera.eye, direction, 3.3);
    if (!point) return wallAt(u, v, aspect);
    return stage.shade(
      point,
      direction,
      toJug(...point) < toPlinth(...point) ? jugMaterialAt(point) : PLASTER,
    );
  }
  const random = seededRandom('hero');
  return expose(size, (u, v) => {
    const light = average(
      5,
      () => 0.5,
      ([a, b]) => lightAt(u + (a - 0.5) / size.width, v + (b - 0.5) / size.height),
    );
    return scale(light, 0.98 + 0.04 * random());
  });
}
