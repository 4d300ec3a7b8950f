// Where Review's pictures lie on screen.
// A camera is `{ zoom, x, y }`. At zoom 1 the result just fits its pane. `x` and `y` move its center from
// the pane's, in fitted widths and heights, so a camera shows the same spot in a pane of any size.
// Worklets are not hoisted: each stands below those it calls.

const MAX_ZOOM = 8;
export const FITTED = { zoom: 1, x: 0, y: 0 };

const ZOOM_STOPS = [1, 2, 4, MAX_ZOOM];
// A step that would change the zoom by less than this factor goes on to the next stop.
const LEAST_STEP = 1.02;
const WHOLE_PHOTO_FILL = 0.94;
const PANE_GAP = 2;

export function clamp(value, least, most) {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

const scaleToFit = (inner, outer) => Math.min(outer.width / inner.width, outer.height / inner.height);

function splitInTwo({ width, height }, frame) {
  const beside = { width: (width - PANE_GAP) / 2, height };
  const stacked = { width, height: (height - PANE_GAP) / 2 };
  // Stacking has to make the pictures clearly larger to be worth the surprise.
  return scaleToFit(frame, stacked) > 1.2 * scaleToFit(frame, beside)
    ? { pane: stacked, resultPaneAt: { x: 0, y: stacked.height + PANE_GAP } }
    : { pane: beside, resultPaneAt: { x: beside.width + PANE_GAP, y: 0 } };
}

/** The camera that shows all of the photo, with whatever the result left out. */
function wholePhotoCamera(pane, fit, photo) {
  const [left, top] = [Math.min(0, photo.x), Math.min(0, photo.y)];
  const width = Math.max(fit.width, photo.x + photo.width) - left;
  const height = Math.max(fit.height, photo.y + photo.height) - top;
  const zoom = WHOLE_PHOTO_FILL * scaleToFit({ width, height }, pane);
  return {
    zoom,
    x: zoom * (0.5 - (left + width / 2) / fit.width),
    y: zoom * (0.5 - (top + height / 2) / fit.height),
  };
}

/** `fit` is the result's rect at zoom 1, and `photo` the photo's rect from the same corner, in points. */
export function layOutStage({ size, isSideBySide, frame, photoSize }) {
  const panes = isSideBySide ? splitInTwo(size, frame) : { pane: size, resultPaneAt: { x: 0, y: 0 } };
  const scale = scaleToFit(frame, panes.pane);
  const fit = { x: 0, y: 0, width: frame.width * scale, height: frame.height * scale };
  const photo = {
    x: -frame.x * scale,
    y: -frame.y * scale,
    width: photoSize.width * scale,
    height: photoSize.height * scale,
  };
  return { ...panes, isSideBySide, fit, photo, wholePhoto: wholePhotoCamera(panes.pane, fit, photo) };
}

/** The nearest camera that leaves no needless gap beside the result. Below 1 it drifts to the whole photo. */
export function withinBounds({ pane, fit, wholePhoto }, camera) {
  'worklet';
  const zoom = clamp(camera.zoom, wholePhoto.zoom, MAX_ZOOM);
  if (zoom < 1) {
    const drift = (1 - zoom) / (1 - wholePhoto.zoom);
    return { zoom, x: wholePhoto.x * drift, y: wholePhoto.y * drift };
  }
  const slackX = Math.max(0, zoom - pane.width / fit.width) / 2;
  const slackY = Math.max(0, zoom - pane.height / fit.height) / 2;
  return { zoom, x: clamp(camera.x, -slackX, slackX), y: clamp(camera.y, -slackY, slackY) };
}

/** Where the result's top left corner lies in its pane. */
export function resultCorner({ pane, fit }, { zoom, x, y }) {
  'worklet';
  return { x: pane.width / 2 + (x - zoom / 2) * fit.width, y: pane.height / 2 + (y - zoom / 2) * fit.height };
}

/** A point of the stage, measured from the center of the pane that it falls in. */
export function fromPaneCenter({ pane, resultPaneAt }, { x, y }) {
  'worklet';
  return {
    x: (x >= resultPaneAt.x ? x - resultPaneAt.x : x) - pane.width / 2,
    y: (y >= resultPaneAt.y ? y - resultPaneAt.y : y) - pane.height / 2,
  };
}

export function panned(stage, { zoom, x, y }, by) {
  'worklet';
  return withinBounds(stage, { zoom, x: x + by.x / stage.fit.width, y: y + by.y / stage.fit.height });
}

/** Keeps what lies at `focus`, measured from the pane's center, in place as far as the bounds allow. */
export function zoomed(stage, camera, wantedZoom, focus) {
  'worklet';
  const zoom = clamp(wantedZoom, stage.wholePhoto.zoom, MAX_ZOOM);
  const growth = zoom / camera.zoom;
  const grown = { zoom, x: camera.x * growth, y: camera.y * growth };
  return panned(stage, grown, { x: focus.x * (1 - growth), y: focus.y * (1 - growth) });
}

/** The zooms that a step in and a step out lead to. Each is undefined at its end of the range. */
export function zoomSteps({ wholePhoto }, zoom) {
  const stops = [wholePhoto.zoom, ...ZOOM_STOPS];
  return {
    closer: stops.find((stop) => stop > Math.max(zoom, wholePhoto.zoom) * LEAST_STEP),
    farther: stops.findLast((stop) => stop < zoom / LEAST_STEP),
  };
}
