// The choices that are made before anything is drawn: viewpoint, framing and variant.
import { alphaOf } from '../../imaging/pixels.js';
import { maskArea } from '../../imaging/regions.js';
import { resizeImage } from '../../imaging/resize.js';
import { toGrid } from '../finder/rects.js';
import { cutSides } from './cutSides.js';
import { frameProduct } from './framing.js';
import { seededRandom } from './random.js';
import { viewpointOf } from './viewpoint.js';

const THUMBNAIL_SIDE = 440;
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
  const thumbnail = resizeImage(image, scaled(box, THUMBNAIL_SIDE / Math.max(box.width, box.height)));
  const silhouette = alphaOf(thumbnail);
  const view = viewpointOf(silhouette, cut);
  const area = (maskArea(silhouette) / silhouette.data.length) * box.width * box.height;
  const { size, frame } = frameProduct({ box, area }, { background, attempt, view, cut });
  const product = resizeImage(thumbnail, scaled(size, GRID_SCALE), toGrid(frame, box, thumbnail));
  const luck = seededRandom(`${taskId} ${background}`)();
  const pick = (variants) => variants[(Math.floor(luck * variants.length) + attempt) % variants.length];
  return { size, frame, view, product, pick };
}
