// Cuts the product out in steps that each fit a hosted worker. docs/cutout.md describes them.
import { decodeJpeg } from '../../imaging/jpeg.js';
import { alphaOf, crop } from '../../imaging/pixels.js';
import { maskArea, wholeRect } from '../../imaging/regions.js';
import { resizeImage } from '../../imaging/resize.js';
import { StepFailure } from '../stepFailure.js';
import { applyCorrections, findCorrections } from './corrections/index.js';
import { cutoutFiles } from './cutoutFile.js';
import { cutAlongShape } from './edge/cutAlongShape.js';
import { fusePasses, measureUncertainty } from './inference/fusePasses.js';
import { INPUT_SIZE, readPasses, runPass, storeLastPass } from './inference/passes.js';
import { runNetwork } from './network.js';
import { estimateProductBounds, requireBounds } from './productBounds.js';
import { clipRect, fromGrid, gridFor, growRect, reachesBorder, toGrid } from './rects.js';
import { decideShape } from './shape/decideShape.js';
import { growByColor } from './shape/growByColor.js';
import { keepItems } from './shape/keepItems.js';
import { readWorkingPhoto, storeWorkingPhoto, viewOf } from './workingPhoto.js';

const SHAPE_FILE = 'shape.mask';
const SHAPE_GRID_SIDE = 480;
// Indexed by pass: inference stops once the fused mask's uncertainty is below this, so two to four passes run.
const STOP_UNCERTAINTIES = [0, 0.05, 0.07, Infinity];

// Margins are fractions of the rect that they surround.
const WORKING_MARGIN = 0.2;
const FIRST_PASS_MARGIN = 0.03;
// Indexed by pass and attempt, so a retry sees different crops.
const CROP_MARGINS = [0.15, 0.09, 0.24];
const CORRECTION_MARGIN = 2;
const SHAPE_MARGIN = 0.08;

async function readSource(job) {
  const bytes = await job.read('source.jpg');
  return decodeJpeg(bytes).catch(() => Promise.reject(new StepFailure('bad_photo')));
}

async function preparePhoto(job) {
  const source = await readSource(job);
  const sourceRect = wholeRect(source);
  const searchRect = job.productBox
    ? clipRect(fromGrid(job.productBox, sourceRect, { width: 1, height: 1 }), sourceRect)
    : sourceRect;
  const workingRect = clipRect(growRect(searchRect, WORKING_MARGIN), sourceRect);
  const { state, files } = storeWorkingPhoto(source, workingRect);
  return {
    next: 'infer',
    state: {
      ...state,
      searchRect,
      workingRect,
      passRects: [],
      sourceWidth: source.width,
      sourceHeight: source.height,
    },
    files,
  };
}

async function runNextPass(job) {
  const { searchRect, workingRect } = job.state;
  const photo = await readWorkingPhoto(job);
  const passes = await readPasses(job);
  const isFirstPass = passes.length === 0;
  const variationIndex = passes.length + job.attempt - 1;
  const cropRect = isFirstPass
    ? growRect(searchRect, FIRST_PASS_MARGIN)
    : growRect(
        estimateProductBounds(photo, passes, searchRect),
        CROP_MARGINS[(variationIndex - 1) % CROP_MARGINS.length],
      );
  const rect = clipRect(cropRect, workingRect);
  passes.push(await runPass(photo, rect, { isFlipped: variationIndex % 2 === 1 }));

  const uncertainty = measureUncertainty(fusePasses(passes, rect, INPUT_SIZE));
  const isLastPass = uncertainty < STOP_UNCERTAINTIES[passes.length - 1];
  return { next: isLastPass ? 'shape' : 'infer', ...storeLastPass(passes) };
}

async function computeShape(job) {
  const { searchRect } = job.state;
  const photo = await readWorkingPhoto(job);
  const passes = await readPasses(job);
  const surroundings = growRect(estimateProductBounds(photo, passes, searchRect), CORRECTION_MARGIN);
  const corrections = findCorrections(photo, passes, clipRect(surroundings, searchRect));

  const frame = clipRect(growRect(corrections.bounds, SHAPE_MARGIN), searchRect);
  const size = gridFor(frame, SHAPE_GRID_SIDE);
  const image = viewOf(photo, frame, size);
  const networkProbabilities = fusePasses(passes, frame, size);
  const probabilities = applyCorrections(growByColor(image, networkProbabilities), frame, corrections);
  const { mask, items } = keepItems(decideShape(image, probabilities), toGrid(searchRect, frame, size));
  const state = { shape: { frame, size }, items, confidence: 1 - measureUncertainty(networkProbabilities) };
  return { next: 'refine', state, files: { [SHAPE_FILE]: mask.data } };
}

async function refineEdges(job) {
  const { frame, size } = job.state.shape;
  const source = await readSource(job);
  const image = crop(source, frame);
  cutAlongShape(image, { data: await job.read(SHAPE_FILE), ...size });
  const alpha = alphaOf(image);
  const bounds = requireBounds(alpha);
  const box = fromGrid(bounds, frame, image);
  const state = { box, area: maskArea(alpha), touchesEdge: reachesBorder(box, wholeRect(source)) };
  return { next: null, state, files: cutoutFiles(crop(image, bounds)) };
}

export const finder = {
  steps: { prepare: preparePhoto, infer: runNextPass, shape: computeShape, refine: refineEdges },
  segment: (image, size) => runNetwork(resizeImage(image, { width: size, height: size })),
};
