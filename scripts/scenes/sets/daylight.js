// Every scene is lit from the left and a little from the front, where the generator puts its key light.
import { addScaled, dot, normalize } from '../vector.js';

const WINDOW = normalize([-1, 0.65, -0.55]);

export const SUN = { direction: normalize([-0.62, 0.62, -0.55]), color: [0.62, 0.56, 0.46] };

export const skyAt = (direction) =>
  addScaled([0.37, 0.385, 0.41], [1.05, 1.07, 1.12], Math.max(0, dot(direction, WINDOW)) ** 2);
