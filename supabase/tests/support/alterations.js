// Ways in which a generative model changes a product. Each takes a cut-out and gives one with `share` of
// its area added or removed, so that a generator can render it with a shadow of its own. Needs Deno.
import { builtInGenerator } from '../../functions/_shared/generator/builtIn/index.js';
import { cutoutFiles } from '../../functions/_shared/generator/finder/cutoutFile.js';
import { finder } from '../../functions/_shared/generator/finder/index.js';
import { alphaOf, crop } from '../../functions/_shared/imaging/pixels.js';
import { HALF, maskArea, maskBounds } from '../../functions/_shared/imaging/regions.js';
import { resizeImage } from '../../functions/_shared/imaging/resize.js';

// Room for an addition, as a share of the side of a square with the product's area.
const ROOM = 0.5;
const SOFT_EDGE_PIXELS = 1.5;

const areaOf = (image) => maskArea(alphaOf(image));
const isSolid = ({ data }, pixel) => data[pixel * 4 + 3] >= HALF;
const clearImage = ({ width, height }) => ({
  width,
  height,
  data: new Uint8ClampedArray(width * height * 4),
});

function forEachPixel({ width, height }, visit) {
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) visit(y * width + x, x, y);
}

function drawBehind({ data }, pixel, source, sourcePixel, alpha) {
  const front = data[pixel * 4 + 3] / 255;
  const behind = alpha * (1 - front);
  if (behind <= 0) return;
  for (let channel = 0; channel < 3; channel++) {
    const mixed = data[pixel * 4 + channel] * front + source.data[sourcePixel * 4 + channel] * behind;
    data[pixel * 4 + channel] = mixed / (front + behind);
  }
  data[pixel * 4 + 3] = 255 * (front + behind);
}

// Visits the pixels of `image` that `layer` covers when its corner is at (left, top).
function forEachCovered(image, layer, left, top, visit) {
  forEachPixel(layer, (layerPixel, x, y) => {
    if (left + x < 0 || top + y < 0 || left + x >= image.width || top + y >= image.height) return;
    visit((top + y) * image.width + left + x, layerPixel);
  });
}

function placeBehind(image, layer, left, top) {
  forEachCovered(image, layer, left, top, (pixel, layerPixel) =>
    drawBehind(image, pixel, layer, layerPixel, layer.data[layerPixel * 4 + 3] / 255),
  );
}

// For every pixel, the nearest one that passes `isTarget`, and how far away that is.
function nearestPixels(image, isTarget) {
  const { width } = image;
  const count = width * image.height;
  const nearest = new Int32Array(count).map((_, pixel) => pixel);
  const distance = new Float32Array(count).map((_, pixel) => (isTarget(pixel) ? 0 : Infinity));
  function consider(pixel, neighbor) {
    if (!(distance[neighbor] < distance[pixel])) return;
    const target = nearest[neighbor];
    const across = (pixel % width) - (target % width);
    const down = Math.floor(pixel / width) - Math.floor(target / width);
    const length = Math.sqrt(across * across + down * down);
    if (length >= distance[pixel]) return;
    distance[pixel] = length;
    nearest[pixel] = target;
  }
  const steps = [1, width - 1, width, width + 1];
  for (let pixel = 0; pixel < count; pixel++) for (const step of steps) consider(pixel, pixel - step);
  for (let pixel = count - 1; pixel >= 0; pixel--) for (const step of steps) consider(pixel, pixel + step);
  return { nearest, distance };
}

// Visits the `area` pixels of lowest score with their coverage. A score is a length, or Infinity to skip.
function forLowest(image, area, scoreOf, visit) {
  const scores = new Float32Array(image.width * image.height);
  forEachPixel(image, (pixel, x, y) => (scores[pixel] = scoreOf(pixel, x, y)));
  const coverage = (score, limit) => Math.min(1, Math.max(0, (limit - score) / SOFT_EDGE_PIXELS));
  const lowest = scores.filter((score) => score < Infinity).sort();
  const areaUpTo = (limit) => {
    let sum = 0;
    for (let rank = 0; lowest[rank] < limit; rank++) sum += coverage(lowest[rank], limit);
    return sum;
  };
  let limit = lowest[Math.round(area)] - SOFT_EDGE_PIXELS;
  while (areaUpTo(limit) < area) limit += 0.02;
  scores.forEach((score, pixel) => score < limit && visit(pixel, coverage(score, limit)));
}

function erase(image, area, scoreOf) {
  forLowest(
    image,
    area,
    (pixel, x, y) => (isSolid(image, pixel) ? scoreOf(pixel, x, y) : Infinity),
    (pixel, coverage) => (image.data[pixel * 4 + 3] *= 1 - coverage),
  );
  // The faint fringe beside an erased part would be left as a ghost of its outline.
  const { distance } = nearestPixels(image, (pixel) => isSolid(image, pixel));
  distance.forEach((length, pixel) => length > SOFT_EDGE_PIXELS && (image.data[pixel * 4 + 3] = 0));
}

function randomDirection(random) {
  const angle = 2 * Math.PI * random();
  return [Math.cos(angle), Math.sin(angle)];
}

function randomSolidPoint(image, random) {
  for (;;) {
    const [x, y] = [image.width, image.height].map((side) => Math.floor(side * random()));
    if (isSolid(image, y * image.width + x)) return [x, y];
  }
}

function cutOff(image, area, { random }) {
  const [across, down] = randomDirection(random);
  erase(image, area, (_, x, y) => x * across + y * down);
}

function holes(image, area, { random }) {
  const centers = Array.from({ length: 1 + Math.floor(3 * random()) }, () => randomSolidPoint(image, random));
  erase(image, area, (_, x, y) =>
    centers.reduce((least, center) => Math.min(least, Math.hypot(x - center[0], y - center[1])), Infinity),
  );
}

function shrunkOutline(image, area) {
  const { distance } = nearestPixels(image, (pixel) => !isSolid(image, pixel));
  erase(image, area, (pixel) => distance[pixel]);
}

function grownOutline(image, area) {
  const { nearest, distance } = nearestPixels(image, (pixel) => isSolid(image, pixel));
  distance.forEach((length, pixel) => length === 0 && (image.data[pixel * 4 + 3] = 255));
  forLowest(
    image,
    area,
    (pixel) => (distance[pixel] > 0 && distance[pixel] ** 2 < area ? distance[pixel] : Infinity),
    (pixel, coverage) => drawBehind(image, pixel, image, nearest[pixel], coverage),
  );
}

// Slides the object out from behind the product until `area` of it shows.
function attach(image, area, object, random) {
  const zoom = Math.sqrt((1.25 * area) / areaOf(object));
  const layer = resizeImage(object, {
    width: Math.ceil(object.width * zoom),
    height: Math.ceil(object.height * zoom),
  });
  const stride = Math.max(1, Math.sqrt(area) / 40);
  for (;;) {
    const [across, down] = randomDirection(random);
    let [x, y] = randomSolidPoint(image, random);
    for (
      ;
      x >= 0 && y >= 0 && x < image.width && y < image.height;
      x += across * stride, y += down * stride
    ) {
      const [left, top] = [Math.round(x - layer.width / 2), Math.round(y - layer.height / 2)];
      let shown = 0;
      forEachCovered(image, layer, left, top, (pixel, layerPixel) => {
        if (isSolid(layer, layerPixel) && !isSolid(image, pixel)) shown++;
      });
      if (shown >= area) return placeBehind(image, layer, left, top);
    }
  }
}

const trimmed = (image) => crop(image, maskBounds(alphaOf(image), 1));

function clonedPart(image, area, { random }) {
  const part = trimmed(image);
  cutOff(part, areaOf(part) - 1.25 * area, { random });
  attach(image, area, trimmed(part), random);
}

function foreignObject(image, area, { random, foreign }) {
  attach(image, area, foreign, random);
}

// The area stays as it was, so a check that only subtracts areas misses this one.
function movedPart(image, area, options) {
  const before = alphaOf(image).data;
  clonedPart(image, area / 2, options);
  const [across, down] = randomDirection(options.random);
  erase(image, area / 2, (pixel, x, y) => (before[pixel] >= HALF ? x * across + y * down : Infinity));
}

const CHANGES = { cutOff, holes, shrunkOutline, grownOutline, clonedPart, foreignObject, movedPart };

export const ALTERATIONS = Object.keys(CHANGES);

/** `random` gives numbers in 0–1, and `foreign` is the image of some other product. */
export function alter({ image, box }, alteration, { share, random, foreign }) {
  const area = areaOf(image);
  const room = Math.ceil(ROOM * Math.sqrt(area));
  const canvas = clearImage({ width: image.width + 2 * room, height: image.height + 2 * room });
  placeBehind(canvas, image, room, room);
  CHANGES[alteration](canvas, share * area, { random, foreign });
  const bounds = maskBounds(alphaOf(canvas), 1);
  return {
    image: crop(canvas, bounds),
    box: { ...bounds, x: box.x + bounds.x - room, y: box.y + bounds.y - room },
  };
}

/** An engine whose generator draws `altered` in the product's place, and says nothing about it. */
export function engineThatDraws(altered) {
  const files = cutoutFiles(altered.image);
  const mislead = (step) => (job) =>
    step({
      ...job,
      cutout: { ...job.cutout, box: altered.box },
      read: (name) => files[name] ?? job.read(name),
    });
  const steps = Object.entries(builtInGenerator.steps).map(([name, step]) => [name, mislead(step)]);
  return { finder, generatorFor: () => ({ steps: Object.fromEntries(steps) }) };
}
