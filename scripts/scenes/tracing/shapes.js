// A shape has bounds (`low`, `high`), a material, `normalAt(point)` and `hit(origin, direction, toBounds)`,
// which gives the distance along the ray. A material is { color } or { glowAt(point) }.
import { add, addScaled, basisAround, dot, multiply, normalize, subtract } from '../vector.js';

export function box([left, right], [bottom, top], [front, back], material) {
  const low = [left, bottom, front];
  const high = [right, top, back];
  const normalAt = (point) =>
    normalize(point.map((at, axis) => (at - low[axis] < 1e-7 ? -1 : high[axis] - at < 1e-7 ? 1 : 1e-9)));
  return { low, high, material, normalAt, hit: (_origin, _direction, toBounds) => toBounds };
}

export function ellipsoid(center, radii, material) {
  const shrink = radii.map((radius) => 1 / radius);
  const toUnit = (point) => multiply(subtract(point, center), shrink);
  function hit(origin, direction) {
    const [from, toward] = [toUnit(origin), multiply(direction, shrink)];
    const [a, b] = [dot(toward, toward), dot(from, toward)];
    return (-b - Math.sqrt(b * b - a * (dot(from, from) - 1))) / a;
  }
  const normalAt = (point) => normalize(multiply(toUnit(point), shrink));
  return { low: subtract(center, radii), high: add(center, radii), material, normalAt, hit };
}

export function disc(center, normal, radius, material) {
  const [side, up] = basisAround(normal);
  const extent = side.map((part, axis) => radius * Math.hypot(part, up[axis]));
  function hit(origin, direction) {
    const from = subtract(origin, center);
    const distance = -dot(from, normal) / dot(direction, normal);
    const offset = addScaled(from, direction, distance);
    return dot(offset, offset) < radius * radius ? distance : Infinity;
  }
  return { low: subtract(center, extent), high: add(center, extent), material, normalAt: () => normal, hit };
}
