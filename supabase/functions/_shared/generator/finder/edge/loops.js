// An outline is a closed loop of points, { x, y } as Float32Arrays, with the product on its right.

function boxAround(values, radius) {
  const count = values.length;
  const averaged = new Float32Array(count);
  let sum = 0;
  for (let k = -radius; k <= radius; k++) sum += values[(k + count) % count];
  for (let i = 0, entering = radius, leaving = count - radius - 1; i < count; i++) {
    averaged[i] = sum / (2 * radius + 1);
    if (++entering >= count) entering = 0;
    if (++leaving >= count) leaving = 0;
    sum += values[entering] - values[leaving];
  }
  return averaged;
}

/** Averages one value for each point over about `reach` points each way. */
export function blurAround(values, reach) {
  const radius = Math.min(Math.round(reach), Math.floor(values.length / 12));
  return boxAround(boxAround(values, radius), radius);
}

/** Smooths a loop. What one blur takes off a curve is blurred and given back, so round shapes keep their size. */
export function smoothLoop(loop, reach) {
  const [x, y] = [loop.x, loop.y].map((values) => {
    const once = blurAround(values, reach);
    const twice = blurAround(once, reach);
    for (let i = 0; i < once.length; i++) once[i] += once[i] - twice[i];
    return once;
  });
  return { x, y };
}

export function outwardNormals({ x, y }) {
  const count = x.length;
  const normals = { x: new Float32Array(count), y: new Float32Array(count) };
  for (let i = 0; i < count; i++) {
    const alongX = x[(i + 1) % count] - x[(i + count - 1) % count];
    const alongY = y[(i + 1) % count] - y[(i + count - 1) % count];
    const length = Math.sqrt(alongX * alongX + alongY * alongY) || 1;
    normals.x[i] = alongY / length;
    normals.y[i] = -alongX / length;
  }
  return normals;
}

export const moveLoop = (loop, normals, distances) => ({
  x: loop.x.map((x, i) => x + normals.x[i] * distances[i]),
  y: loop.y.map((y, i) => y + normals.y[i] * distances[i]),
});

/** The squared distance between matching points of two loops. */
export const squaredGaps = (a, b) => a.x.map((x, i) => (x - b.x[i]) ** 2 + (a.y[i] - b.y[i]) ** 2);

export function spaceEvenly({ x, y }, spacing) {
  const [xs, ys] = [[], []];
  for (let i = 0, along = 0; i < x.length; i++) {
    const stepX = x[(i + 1) % x.length] - x[i];
    const stepY = y[(i + 1) % x.length] - y[i];
    const length = Math.sqrt(stepX * stepX + stepY * stepY);
    for (; along < length; along += spacing) {
      xs.push(x[i] + (stepX * along) / length);
      ys.push(y[i] + (stepY * along) / length);
    }
    along -= length;
  }
  return { x: Float32Array.from(xs), y: Float32Array.from(ys) };
}
