import { applyMatte } from './applyMatte.js';
import { fitOutline } from './fitOutline.js';
import { traceOutlines } from './traceOutlines.js';

// Bounds the work on a mesh or a plant, whose outlines are very long.
const MAX_POINTS = 16_000;
const SHORTEST_OUTLINE = 10;

/** Gives an image, in place, the alpha of a coarse 0-or-255 shape that covers it. */
export function cutAlongShape(image, shape) {
  const [across, down] = [image.width / shape.width, image.height / shape.height];
  const traced = traceOutlines(shape)
    .filter(({ x }) => x.length >= SHORTEST_OUTLINE)
    .map(({ x, y }) => ({ x: x.map((value) => value * across), y: y.map((value) => value * down) }));
  const cell = Math.max(across, down);
  const length = traced.reduce((sum, { x }) => sum + x.length * cell, 0);
  const spacing = Math.max(Math.min(1, cell), cell / 2, length / MAX_POINTS);
  applyMatte(
    image,
    traced.map((outline) => fitOutline(image, outline, { cell, spacing })),
  );
}
