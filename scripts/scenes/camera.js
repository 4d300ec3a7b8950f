import { addScaled, cross, dot, normalize, radians, scale, subtract, withinDisc } from './vector.js';

/**
 * A thin-lens camera that shows the world's origin at `anchor` ([u, v]), in focus and `distance` meters away.
 * There the picture is `span` meters wide. `pitch` is in degrees below level, and `aspect` is height / width.
 */
export function createCamera({ pitch, yaw = 0, distance, span, anchor, aperture = 0, aspect = 1 }) {
  const [down, turn] = [radians(pitch), radians(yaw)];
  const forward = [Math.sin(turn) * Math.cos(down), -Math.sin(down), Math.cos(turn) * Math.cos(down)];
  const right = [Math.cos(turn), 0, -Math.sin(turn)];
  const up = cross(forward, right);
  const toFocus = (u, v) =>
    addScaled(addScaled(scale(forward, distance), right, (u - 0.5) * span), up, (0.5 - v) * span * aspect);
  const eye = scale(toFocus(...anchor), -1);

  return {
    eye,
    direction: (u, v) => normalize(toFocus(u, v)),

    rayThroughLens(u, v, a, b) {
      const origin = withinDisc(eye, [right, up], aperture / 2, a, b);
      return { origin, direction: normalize(subtract(toFocus(u, v), subtract(origin, eye))) };
    },

    /** Where the line of sight meets the plane y = 0, or null if it is near or above the horizon. */
    onTable(u, v) {
      const sight = toFocus(u, v);
      return sight[1] < -0.08 * distance ? addScaled(eye, sight, -eye[1] / sight[1]) : null;
    },

    /** The width of a point's circle of confusion, as a share of the picture's width. */
    confusion: (point) => (aperture / span) * Math.abs(1 - distance / dot(subtract(point, eye), forward)),
  };
}
