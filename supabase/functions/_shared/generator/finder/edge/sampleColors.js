/** The image's color at a distance along each point's normal, as [reds, greens, blues]. */
export function sampleColors({ data, width, height }, loop, normals, distanceAt) {
  const channels = [0, 1, 2].map(() => new Float32Array(loop.x.length));
  const row = width * 4;
  for (let i = 0; i < loop.x.length; i++) {
    const distance = distanceAt(i);
    const x = Math.min(Math.max(loop.x[i] + normals.x[i] * distance - 0.5, 0), width - 1.001);
    const y = Math.min(Math.max(loop.y[i] + normals.y[i] * distance - 0.5, 0), height - 1.001);
    const across = x - (x | 0);
    const down = y - (y | 0);
    for (let c = 0, at = (y | 0) * row + (x | 0) * 4; c < 3; c++, at++) {
      const upper = data[at] + (data[at + 4] - data[at]) * across;
      const lower = data[at + row] + (data[at + row + 4] - data[at + row]) * across;
      channels[c][i] = upper + (lower - upper) * down;
    }
  }
  return channels;
}
