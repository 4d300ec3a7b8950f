// Selects two of a packed pixel's four channels, leaving each a spare byte for its sum.
const CHANNEL_PAIR = 0x00ff00ff;
const ROUNDING = 0x00020002;

const averageChannelPair = (a, b, c, d) =>
  (((a & CHANNEL_PAIR) + (b & CHANNEL_PAIR) + (c & CHANNEL_PAIR) + (d & CHANNEL_PAIR) + ROUNDING) >> 2) &
  CHANNEL_PAIR;

const averageOpaquePixels = (a, b, c, d) =>
  averageChannelPair(a, b, c, d) | (averageChannelPair(a >> 8, b >> 8, c >> 8, d >> 8) << 8);

// Colors are weighted by alpha, so the color of a transparent pixel does not bleed into the edge.
function averageTranslucentPixels(pixels) {
  let alphaSum = 0;
  for (const pixel of pixels) alphaSum += pixel >>> 24;
  let average = Math.round(alphaSum / pixels.length) << 24;
  for (let shift = 0; shift < 24; shift += 8) {
    let weightedSum = 0;
    for (const pixel of pixels) weightedSum += ((pixel >> shift) & 255) * (pixel >>> 24);
    average |= Math.round(weightedSum / alphaSum) << shift;
  }
  return average;
}

/** Downsamples an image with a 2×2 box filter. An odd last row or column is repeated. */
export function halveImage({ data, width, height }) {
  const input = new Int32Array(data.buffer, data.byteOffset, width * height);
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const output = new Int32Array(size.width * size.height);
  for (let y = 0, outputIndex = 0; y < height; y += 2) {
    const rowStep = y + 1 < height ? width : 0;
    for (let x = 0, index = y * width; x < width; x += 2, index += 2, outputIndex++) {
      const columnStep = x + 1 < width ? 1 : 0;
      const a = input[index];
      const b = input[index + columnStep];
      const c = input[index + rowStep];
      const d = input[index + rowStep + columnStep];
      if ((a & b & c & d) >>> 24 === 255) output[outputIndex] = averageOpaquePixels(a, b, c, d);
      else if ((a | b | c | d) >>> 24 > 0) output[outputIndex] = averageTranslucentPixels([a, b, c, d]);
    }
  }
  return { data: new Uint8ClampedArray(output.buffer), ...size };
}
