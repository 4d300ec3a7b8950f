// What an image's outermost pixels say about it.

function borderPixels({ data, width, height }) {
  const pixelAt = (x, y) => data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3);
  const pixels = [];
  for (let x = 0; x < width; x++) pixels.push(pixelAt(x, 0), pixelAt(x, height - 1));
  for (let y = 1; y < height - 1; y++) pixels.push(pixelAt(0, y), pixelAt(width - 1, y));
  return pixels;
}

export function medianBorderColor(image) {
  const pixels = borderPixels(image);
  const medians = [0, 1, 2].map(
    (channel) => Uint8Array.from(pixels, (pixel) => pixel[channel]).sort()[pixels.length >> 1],
  );
  return `#${medians.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export function whiteBorderShare(image) {
  const pixels = borderPixels(image);
  return pixels.filter((pixel) => pixel.every((value) => value === 255)).length / pixels.length;
}
