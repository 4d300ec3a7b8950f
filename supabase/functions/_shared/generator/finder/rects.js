/** `rect` in the pixels of a grid of `size` that covers `frame`. */
export function toGrid(rect, frame, size) {
  const [across, down] = [size.width / frame.width, size.height / frame.height];
  return {
    x: (rect.x - frame.x) * across,
    y: (rect.y - frame.y) * down,
    width: rect.width * across,
    height: rect.height * down,
  };
}

/** The reverse of toGrid. */
export function fromGrid(rect, frame, size) {
  const [across, down] = [frame.width / size.width, frame.height / size.height];
  return {
    x: frame.x + rect.x * across,
    y: frame.y + rect.y * down,
    width: rect.width * across,
    height: rect.height * down,
  };
}

/** The whole pixels of `limit` that `rect` touches. */
export function clipRect(rect, limit) {
  const x = Math.max(limit.x, Math.floor(rect.x));
  const y = Math.max(limit.y, Math.floor(rect.y));
  const right = Math.min(limit.x + limit.width, Math.ceil(rect.x + rect.width));
  const bottom = Math.min(limit.y + limit.height, Math.ceil(rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Adds about `share` of the rect on each side, and more beside a narrow one. */
export function growRect({ x, y, width, height }, share) {
  const typical = Math.sqrt(width * height);
  const [across, down] = [width, height].map((side) => share * Math.max(side, typical));
  return { x: x - across, y: y - down, width: width + 2 * across, height: height + 2 * down };
}

/** A size with the rect's proportions and about side × side pixels. */
export function gridFor({ width, height }, side) {
  const scale = side / Math.sqrt(width * height);
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Whether a rect comes within a pixel of a side of `limit`. */
export const reachesBorder = ({ x, y, width, height }, limit) =>
  Math.min(
    x - limit.x,
    y - limit.y,
    limit.x + limit.width - x - width,
    limit.y + limit.height - y - height,
  ) <= 1;
