// Cuts the product out in steps that each fit a hosted worker. docs/cutout.md describes them.
import { decodeJpeg } from '../../imaging/jpeg.js';
import { alphaOf, crop } from '../../imaging/pixels.js';
import { maskArea, maskBounds, wholeRect } from '../../imaging/regions.js';
import { resizeImage } from '../../imaging/resize.js';
import { StepFailure } from '../stepFailure.js';
import { cutoutFiles } from './cutoutFile.js';
import { cutAlongShape } from './edge/cutAlongShape.js';
import { combineLooks, doubtOf, LOOK_SIZE, readLooks, storeLooks, takeLook } from './looks/look.js';
import { runNetwork } from './network.js';
import { clipRect, fromGrid, gridFor, growRect, reachesBorder, toGrid } from './rects.js';
import { decideShape } from './shape/decideShape.js';
import { keepItems } from './shape/keepItems.js';
import { readWorkingPhoto, storeWorkingPhoto, viewOf } from './workingPhoto.js';

const SHAPE_FILE = 'shape.mask';
const BOX_MARGIN = 0.03;
const MARGINS = [0.15, 0.09, 0.24];
const MAYBE = 100;
const SETTLED = 0.03;
const MAX_LOOKS = 4;
const SHAPE_SIDE = 480;

async function readSource(job) {
  const bytes = await job.read('source.jpg');
  return decodeJpeg(bytes).catch(() => Promise.reject(new StepFailure('bad_photo')));
}

function boundsOfSubject(mask, threshold) {
  const bounds = maskBounds(mask, threshold);
  if (!bounds) throw new StepFailure('no_subject');
  return bounds;
}

function boundsOf(looks, limit) {
  const chances = combineLooks(looks, limit, LOOK_SIZE);
  return fromGrid(boundsOfSubject(keepItems(chances, wholeRect(chances), MAYBE).mask), limit, LOOK_SIZE);
}

async function prepare(job) {
  const source = await readSource(job);
  const whole = wholeRect(source);
  const limit = job.productBox
    ? clipRect(fromGrid(job.productBox, whole, { width: 1, height: 1 }), whole)
    : whole;
  const reach = clipRect(growRect(limit, 0.2), whole);
  const { state, files } = storeWorkingPhoto(source, reach);
  return {
    next: 'look',
    state: { ...state, limit, reach, lookRects: [], sourceWidth: source.width, sourceHeight: source.height },
    files,
  };
}

async function look(job) {
  const { limit, reach } = job.state;
  const looks = await readLooks(job);
  const n = looks.length;
  const turn = n + job.attempt - 1;
  const rect = clipRect(
    n ? growRect(boundsOf(looks, limit), MARGINS[(turn - 1) % 3]) : growRect(limit, BOX_MARGIN),
    reach,
  );
  looks.push(await takeLook(await readWorkingPhoto(job), rect, { mirrored: turn % 2 === 1 }));
  const done = looks.length === MAX_LOOKS || (n && doubtOf(combineLooks(looks, rect, LOOK_SIZE)) < SETTLED);
  return { next: done ? 'shape' : 'look', ...storeLooks(looks) };
}

async function shape(job) {
  const { limit } = job.state;
  const looks = await readLooks(job);
  const frame = clipRect(growRect(boundsOf(looks, limit), 0.08), limit);
  const size = gridFor(frame, SHAPE_SIDE);
  const chances = combineLooks(looks, frame, size);
  const view = viewOf(await readWorkingPhoto(job), frame, size);
  const { mask, items } = keepItems(decideShape(view, chances), toGrid(limit, frame, size));
  const state = { shape: { frame, size }, items, confidence: 1 - doubtOf(chances) };
  return { next: 'refine', state, files: { [SHAPE_FILE]: mask.data } };
}

async function refine(job) {
  const { frame, size } = job.state.shape;
  const source = await readSource(job);
  const image = crop(source, frame);
  cutAlongShape(image, { data: await job.read(SHAPE_FILE), ...size });
  const alpha = alphaOf(image);
  const bounds = boundsOfSubject(alpha, 1);
  const box = fromGrid(bounds, frame, image);
  const state = { box, area: maskArea(alpha), touchesEdge: reachesBorder(box, wholeRect(source)) };
  return { next: null, state, files: cutoutFiles(crop(image, bounds)) };
}

export const finder = {
  steps: { prepare, look, shape, refine },
  segment: (image, size) => runNetwork(resizeImage(image, { width: size, height: size })),
};
