/** The largest whole size of the same shape that fits in `room`. */
export function fitInside({ width, height }, room) {
  const scale = Math.min(room.width / width, room.height / height);
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
