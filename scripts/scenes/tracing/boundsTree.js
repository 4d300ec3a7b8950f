// Finds the first shape along a ray without trying every shape.

export function boundsTree(shapes) {
  const low = [0, 1, 2].map((axis) => Math.min(...shapes.map((shape) => shape.low[axis])));
  const high = [0, 1, 2].map((axis) => Math.max(...shapes.map((shape) => shape.high[axis])));
  const bounds = Float64Array.of(...low, ...high);
  if (shapes.length === 1) return { bounds, shape: shapes[0], halves: null };
  const sides = high.map((end, axis) => end - low[axis]);
  const axis = sides.indexOf(Math.max(...sides));
  const sorted = shapes.toSorted((a, b) => a.low[axis] + a.high[axis] - b.low[axis] - b.high[axis]);
  return { bounds, shape: null, halves: [sorted.splice(0, sorted.length >> 1), sorted].map(boundsTree) };
}

function search({ bounds, shape, halves }, origin, direction, nearest) {
  let enters = -Infinity;
  let leaves = nearest.distance;
  for (let axis = 0; axis < 3; axis++) {
    const toLow = (bounds[axis] - origin[axis]) / direction[axis];
    const toHigh = (bounds[axis + 3] - origin[axis]) / direction[axis];
    enters = Math.max(enters, toLow < toHigh ? toLow : toHigh);
    leaves = Math.min(leaves, toLow < toHigh ? toHigh : toLow);
    if (enters > leaves || leaves < 0) return;
  }
  if (halves) {
    search(halves[0], origin, direction, nearest);
    search(halves[1], origin, direction, nearest);
    return;
  }
  const distance = shape.hit(origin, direction, enters);
  if (distance > 1e-5 && distance < nearest.distance) {
    nearest.distance = distance;
    nearest.shape = shape;
  }
}

/** Returns { shape, distance }; the shape is null when the ray escapes. */
export function firstHit(tree, origin, direction) {
  const nearest = { shape: null, distance: Infinity };
  search(tree, origin, direction, nearest);
  return nearest;
}
