// Draws one picture on a plain canvas and encodes it, with the browser's canvas.

export const decodeImage = (bytes) => createImageBitmap(new Blob([bytes]));

export function drawCanvas(image, { width, height, fill, picture }) {
  // Kept off the GPU: it is drawn once and read once, and a large photo would not fit a texture.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.fillStyle = fill;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, picture.x, picture.y, picture.width, picture.height);
  return context;
}

export async function drawJpeg(image, layout, quality) {
  const { canvas } = drawCanvas(image, layout);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
