export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** Rises smoothly from 0 at `from` to 1 at `to`, which may be the smaller of the two. */
export function ramp(from, to, value) {
  const t = clamp((value - from) / (to - from), 0, 1);
  return t * t * (3 - 2 * t);
}
