// Shades smooth solids given as `distanceAt(x, y, z)`, the distance to the nearest surface in meters.
import { ramp } from '../../../supabase/functions/_shared/imaging/ramp.js';
import { fresnel } from '../renderScene.js';
import { addScaled, dot, mix, multiply, normalize, reflect, scale } from '../vector.js';

const TOUCHING = 0.00004;
const OCCLUSION_REACHES = [0.002, 0.005, 0.011, 0.022, 0.04];

/** `lights` are { direction, color, softness }. `ambientAt` takes a normal, and `mirrorAt` a direction. */
export function createMarcher({ distanceAt, lights, ambientAt, mirrorAt }) {
  const along = (from, toward, t) =>
    distanceAt(from[0] + toward[0] * t, from[1] + toward[1] * t, from[2] + toward[2] * t);

  function march(origin, direction, limit) {
    for (let t = 0.002; t < limit;) {
      const clearance = along(origin, direction, t);
      if (clearance < TOUCHING) return addScaled(origin, direction, t);
      t += 0.8 * clearance;
    }
    return null;
  }

  function visibility(point, { direction, softness }) {
    let narrowest = 1;
    for (let t = 0.003; t < 0.34 && narrowest > -1;) {
      const clearance = along(point, direction, t);
      narrowest = Math.min(narrowest, clearance / (softness * t));
      t += Math.max(0.3 * Math.abs(clearance), 0.03 * t);
    }
    return ramp(-1, 1, narrowest);
  }

  function lightAt(point, normal) {
    let openness = 0;
    for (const reach of OCCLUSION_REACHES) openness += ramp(-0.4, 1, along(point, normal, reach) / reach);
    let total = scale(ambientAt(normal), openness / OCCLUSION_REACHES.length);
    for (const light of lights) {
      const facing = (dot(normal, light.direction) + light.softness) / (1 + light.softness);
      if (facing > 0) total = addScaled(total, light.color, facing * visibility(point, light));
    }
    return total;
  }

  function shade(point, direction, { color, gloss }) {
    const slope = (axis) => along(point, axis, 0.0001) - along(point, axis, -0.0001);
    const normal = normalize([slope([1, 0, 0]), slope([0, 1, 0]), slope([0, 0, 1])]);
    const matte = multiply(color, lightAt(point, normal));
    const mirrored = reflect(direction, normal);
    if (march(addScaled(point, normal, 0.0003), mirrored, 0.12)) return matte;
    return mix(matte, mirrorAt(mirrored), gloss * fresnel(Math.abs(dot(direction, normal))));
  }

  return { march, lightAt, shade };
}

/** A window's reflection: 1 toward its panes and 0 elsewhere. Its limits are bearings and heights in radians. */
export function windowToward([x, y, z], [left, right], [bottom, top]) {
  const within = (at, from, to) => ramp(from - 0.07, from + 0.07, at) * ramp(to + 0.07, to - 0.07, at);
  const bearing = Math.atan2(x, -z);
  return (
    within(bearing, left, right) *
    within(y, bottom, top) *
    ramp(-0.02, 0.07, Math.abs(bearing - (left + right) / 2))
  );
}
