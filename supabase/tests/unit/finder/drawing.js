// Draws test photos from SVG, with a camera's softness and grain.
import sharp from 'sharp';

const SIDE = 1000;

const svg = (shapes) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${shapes}</svg>`),
  );

export async function drawPhoto(shapes) {
  const data = new Uint8ClampedArray(await svg(shapes).blur(0.8).ensureAlpha().raw().toBuffer());
  for (let i = 0, seed = 1; i < data.length; i += 4) {
    seed = (seed * 48271) % 2147483647;
    for (let c = 0; c < 3; c++) data[i + c] += (seed % 7) - 3;
  }
  return { data, width: SIDE, height: SIDE };
}

/** Returns the alpha channel of `shapes` drawn on a transparent canvas. */
export async function drawMask(shapes) {
  const data = new Uint8Array(await svg(shapes).ensureAlpha().extractChannel('alpha').raw().toBuffer());
  return { data, width: SIDE, height: SIDE };
}
