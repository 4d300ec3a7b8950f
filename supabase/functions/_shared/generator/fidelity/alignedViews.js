// The product's surroundings in a result, and the cut-out where it should be, on one small grid.
import { resizeImage } from '../../imaging/resize.js';

const VIEW_PIXELS = 384 * 384;
// Room around the product in which an added part is looked for, as a share of its longer side.
const MARGIN = 0.25;

function surroundings(box, frame) {
  const margin = MARGIN * Math.max(box.width, box.height);
  const x = Math.max(frame.x, box.x - margin);
  const y = Math.max(frame.y, box.y - margin);
  return {
    x,
    y,
    width: Math.min(frame.x + frame.width, box.x + box.width + margin) - x,
    height: Math.min(frame.y + frame.height, box.y + box.height + margin) - y,
  };
}

export function alignedViews(image, cutout, frame) {
  const region = surroundings(cutout.box, frame);
  const zoom = Math.sqrt(VIEW_PIXELS / (region.width * region.height));
  const size = { width: Math.ceil(region.width * zoom), height: Math.ceil(region.height * zoom) };
  const scale = image.width / frame.width;
  const actual = resizeImage(image, size, {
    x: (region.x - frame.x) * scale,
    y: (region.y - frame.y) * scale,
    width: region.width * scale,
    height: region.height * scale,
  });

  const { box } = cutout;
  const expected = { ...size, data: new Uint8ClampedArray(actual.data.length) };
  for (let y = 0; y < size.height; y++) {
    const row = Math.floor(region.y + ((y + 0.5) * region.height) / size.height - box.y);
    for (let x = 0; x < size.width; x++) {
      const column = Math.floor(region.x + ((x + 0.5) * region.width) / size.width - box.x);
      if (row < 0 || column < 0 || row >= box.height || column >= box.width) continue;
      const from = (row * box.width + column) * 4;
      expected.data.set(cutout.image.data.subarray(from, from + 4), (y * size.width + x) * 4);
    }
  }
  return { actual, expected };
}
