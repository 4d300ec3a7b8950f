/** Copies a whole-pixel rect that lies inside an image or a mask. */
export function crop(source, { x, y, width, height }) {
  const channels = source.data.length / (source.width * source.height);
  const data = new source.data.constructor(width * height * channels);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * source.width + x) * channels;
    data.set(source.data.subarray(start, start + width * channels), row * width * channels);
  }
  return { data, width, height };
}

/** An image's alpha channel, as a mask. */
export function alphaOf({ data, width, height }) {
  const alpha = new Uint8Array(width * height);
  for (let i = 0; i < alpha.length; i++) alpha[i] = data[i * 4 + 3];
  return { data: alpha, width, height };
}

/** Returns an image of the given size that shares its memory with `bytes`. */
export function wrapRgbaBytes(bytes, { width, height }) {
  return { data: new Uint8ClampedArray(bytes.buffer, bytes.byteOffset, bytes.byteLength), width, height };
}
