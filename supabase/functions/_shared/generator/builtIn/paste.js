// Lays the product over an image. It is moved and uniformly scaled, and nothing else.
import { resizeImage } from '../../imaging/resize.js';

function blend(image, layer, left, top) {
  const under = image.data;
  const over = layer.data;
  for (let y = 0; y < layer.height; y++) {
    let to = ((top + y) * image.width + left) * 4;
    const end = (y + 1) * layer.width * 4;
    for (let from = y * layer.width * 4; from < end; from += 4, to += 4) {
      if (over[from + 3] === 0) continue;
      const alpha = over[from + 3] / 255;
      under[to] += (over[from] - under[to]) * alpha;
      under[to + 1] += (over[from + 1] - under[to + 1]) * alpha;
      under[to + 2] += (over[from + 2] - under[to + 2]) * alpha;
    }
  }
}

/** Draws the cut-out onto `image`, which covers `frame` of the source at any size, and returns it. */
export function pasteProduct(image, { image: product, box }, frame) {
  const scale = image.width / frame.width;
  const left = Math.max(0, Math.floor((box.x - frame.x) * scale));
  const top = Math.max(0, Math.floor((box.y - frame.y) * scale));
  const width = Math.min(image.width, Math.ceil((box.x + box.width - frame.x) * scale)) - left;
  const height = Math.min(image.height, Math.ceil((box.y + box.height - frame.y) * scale)) - top;
  const layer = resizeImage(
    product,
    { width, height },
    {
      x: frame.x + left / scale - box.x,
      y: frame.y + top / scale - box.y,
      width: width / scale,
      height: height / scale,
    },
  );
  blend(image, layer, left, top);
  return image;
}
