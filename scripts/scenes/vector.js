// Points, directions and linear-light colors are all arrays of three numbers. y is up and z leads away.

export const add = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const multiply = (a, b) => [a[0] * b[0], a[1] * b[1], a[2] * b[2]];
export const scale = (a, k) => [a[0] * k, a[1] * k, a[2] * k];
export const addScaled = (a, b, k) => [a[0] + b[0] * k, a[1] + b[1] * k, a[2] + b[2] * k];
export const mix = (a, b, t) => [
  a[0] + (b[0] - a[0]) * t,
  a[1] + (b[1] - a[1]) * t,
  a[2] + (b[2] - a[2]) * t,
];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const normalize = (a) => scale(a, 1 / Math.sqrt(dot(a, a)));
export const reflect = (direction, normal) => addScaled(direction, normal, -2 * dot(direction, normal));
export const cross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** Two unit vectors at right angles to `axis` and to each other. */
export function basisAround(axis) {
  const side = normalize(cross(Math.abs(axis[1]) < 0.99 ? [0, 1, 0] : [0, 0, 1], axis));
  return [side, cross(axis, side)];
}

/** Moves `point` within a disc that lies in `basis`; a and b in 0–1 cover the disc evenly. */
export function withinDisc(point, [side, up], radius, a, b) {
  const reach = radius * Math.sqrt(a);
  const angle = 2 * Math.PI * b;
  return addScaled(addScaled(point, side, reach * Math.cos(angle)), up, reach * Math.sin(angle));
}

export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Coordinates (x, z) as seen along axes that are turned by `degrees`. */
export function turned(degrees) {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
  return (x, z) => [x * cos + z * sin, z * cos - x * sin];
}
