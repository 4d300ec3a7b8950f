// The choices that are made before anything is drawn: viewpoint, framing and variant.
import { alphaOf } from '../../imaging/pixels.js';
import { resizeImage, resizeMask } from '../../imaging/resize.js';
import { cutSides } from './cutSides.js';
import { frameProduct } from './framing.js';
import { seededRandom } from './random.js';
import { viewpointOf } from './viewpoint.js';

const OUTLINE_SIDE = 320;
// Shadows and reflections are soft, so they are worked out at this share of the result's size.
const GRID_SCALE = 1 / 4;

const scaled = ({ width, height }, scale) => ({
  width: Math.ceil(width * scale),
  height: Math.ceil(height * scale),
});

/** Returns { size, frame, view, product, pick }; see backdrops.js. */
export function stage(cutout, { taskId, attempt, background, cutout: source }) {
  const { image, box } = cutout;
  const cut = cutSides(cutout, source);
  const outline = resizeMask(alphaOf(image), scaled(box, OUTLINE_SIDE / Math.max(box.width, box.height)));
  const view = viewpointOf(outline, cut);
  const { size, frame } = frameProduct(cutout, { background, attempt, view, cut });
  const product = resizeImage(image, scaled(size, GRID_SCALE), {
    ...frame,
    x: frame.x - box.x,
    y: frame.y - box.y,
  });
  const luck = seededRandom(`${taskId} ${background}`)();
  const pick = (variants) => variants[(Math.floor(luck * variants.length) + attempt) % variants.length];
  return { size, frame, view, product, pick };
}
