// A small path tracer for matte sets that are open to a soft sky, as a studio set is.
import { add, addScaled, dot, multiply, normalize, scale } from '../vector.js';
import { boundsTree, firstHit } from './boundsTree.js';

const BOUNCES = 2;
const LIGHT_AFTER_LAST_BOUNCE = [0.3, 0.28, 0.25];

// Stepping by these spreads samples far more evenly than chance does.
const STEPS = [0.7548776662, 0.569840291, 0.6180339887, 0.4142135624, 0.7320508076, 0.3027756377];

/** The mean of `sample(numbers)`, which is given six numbers in 0–1 each time. */
export function average(count, random, sample) {
  const numbers = STEPS.map(random);
  let sum = [0, 0, 0];
  for (let i = 0; i < count; i++) {
    for (let k = 0; k < STEPS.length; k++) numbers[k] += STEPS[k] - Math.floor(numbers[k] + STEPS[k]);
    sum = add(sum, sample(numbers));
  }
  return scale(sum, 1 / count);
}

/** A direction near `axis`. At a spread of 1 this is how a matte surface scatters light. */
export function scatter(axis, spread, a, b) {
  const y = 1 - 2 * a;
  const [ring, angle] = [Math.sqrt(1 - y * y), 2 * Math.PI * b];
  return normalize(addScaled(axis, [ring * Math.cos(angle), y, ring * Math.sin(angle)], spread * 0.999));
}

/** Returns `trace(origin, direction, numbers)`: the light along a ray. The first two numbers are the caller's. */
export function createTracer({ shapes, skyAt, sun }) {
  const tree = boundsTree(shapes);
  return function trace(origin, direction, numbers, bounce = 1) {
    const { shape, distance } = firstHit(tree, origin, direction);
    if (!shape) return skyAt(direction);
    const point = addScaled(origin, direction, distance);
    if (shape.material.glowAt) return shape.material.glowAt(point);

    const outward = shape.normalAt(point);
    const normal = scale(outward, -Math.sign(dot(outward, direction)));
    let light =
      bounce > BOUNCES
        ? LIGHT_AFTER_LAST_BOUNCE
        : trace(point, scatter(normal, 1, numbers[2 * bounce], numbers[2 * bounce + 1]), numbers, bounce + 1);
    const sunlight = dot(normal, sun.direction) * sun.reaches(point);
    if (sunlight > 0 && !firstHit(tree, point, sun.direction).shape)
      light = addScaled(light, sun.color, sunlight);
    return multiply(shape.material.color, light);
  };
}
