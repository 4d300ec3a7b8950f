// Measures of a mask. A pixel belongs to the region when it is at least `threshold`.

export const HALF = 128;

export const wholeRect = ({ width, height }) => ({ x: 0, y: 0, width, height });

/** The smallest rect around the region, or null when it is empty. */
export function maskBounds({ data, width, height }, threshold = HALF) {
  let [left, right, top, bottom] = [width, -1, -1, -1];
  for (let y = 0, row = 0; y < height; y++, row += width) {
    let first = 0;
    while (first < width && data[row + first] < threshold) first++;
    if (first === width) continue;
    let last = width - 1;
    while (data[row + last] < threshold) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
    if (top < 0) top = y;
    bottom = y;
  }
  return top < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

export function maskArea({ data }, threshold = HALF) {
  let area = 0;
  for (let i = 0; i < data.length; i++) if (data[i] >= threshold) area++;
  return area;
}

/**
 * Splits the region into parts that touch at a side or a corner.
 * `parts` is [{ label, area, bounds }], largest first; `labels` holds each pixel's label, or 0.
 */
export function connectedParts({ data, width, height }, threshold = HALF) {
  const labels = new Int32Array(data.length);
  const isOpen = (i) => data[i] >= threshold && labels[i] === 0;

  function flood(seed, label) {
    let [area, left, right, top, bottom] = [0, width, 0, height, 0];
    const seeds = [seed];
    while (seeds.length > 0) {
      const at = seeds.pop();
      if (labels[at] !== 0) continue;
      const y = Math.floor(at / width);
      const row = y * width;
      let from = at - row;
      let to = from + 1;
      while (from > 0 && isOpen(row + from - 1)) from--;
      while (to < width && isOpen(row + to)) to++;
      labels.fill(label, row + from, row + to);
      area += to - from;
      left = Math.min(left, from);
      right = Math.max(right, to);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y + 1);
      for (let beside = row - width; beside <= row + width; beside += 2 * width) {
        if (beside < 0 || beside >= data.length) continue;
        const start = beside + Math.max(from - 1, 0);
        for (let i = start, end = beside + Math.min(to + 1, width); i < end; i++)
          if (isOpen(i) && (i === start || !isOpen(i - 1))) seeds.push(i);
      }
    }
    return { label, area, bounds: { x: left, y: top, width: right - left, height: bottom - top } };
  }

  const parts = [];
  for (let i = 0; i < data.length; i++) if (isOpen(i)) parts.push(flood(i, parts.length + 1));
  return { labels, parts: parts.sort((a, b) => b.area - a.area) };
}
