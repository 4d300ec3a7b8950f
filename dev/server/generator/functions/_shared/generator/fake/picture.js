// The fakes' product is a red square.
export const PRODUCT_COLOR = [200, 50, 30];
export const PRODUCT_SIDE = 280;

export function paint(image, { x, y, width, height }, color) {
  const [pixel] = new Uint32Array(Uint8Array.of(...color, 255).buffer);
  const pixels = new Uint32Array(image.data.buffer);
  for (let row = y; row < y + height; row++) {
    pixels.fill(pixel, row * image.width + x, row * image.width + x + width);
  }
  return image;
}

export const plainImage = ({ width, height }, color) =>
  paint(
    { width, height, data: new Uint8ClampedArray(width * height * 4) },
    { x: 0, y: 0, width, height },
    color,
  );
