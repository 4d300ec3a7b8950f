import fc from 'fast-check';
import {
  FITTED,
  fromPaneCenter,
  layOutStage,
  panned,
  resultCorner,
  withinBounds,
  zoomed,
  zoomSteps,
} from '../viewerGeometry';

const TINY = 1e-6;

const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
const sizes = (min, max) => fc.record({ width: between(min, max), height: between(min, max) });
const points = (min, max) => fc.record({ x: between(min, max), y: between(min, max) });
const cameras = (least, most) =>
  fc.record({ zoom: between(least, most), x: between(-6, 6), y: between(-6, 6) });
const layouts = fc.record({
  size: sizes(100, 1200),
  isSideBySide: fc.boolean(),
  frame: fc.tuple(points(-1000, 2000), sizes(50, 4000)).map(([corner, size]) => ({ ...corner, ...size })),
  photoSize: sizes(100, 2048),
});
const stages = layouts.map(layOutStage);
const holds = (...property) => fc.assert(fc.property(...property));

function onScreen(stage, camera, rect) {
  const corner = resultCorner(stage, camera);
  const [x, y, width, height] = [rect.x, rect.y, rect.width, rect.height].map((value) => value * camera.zoom);
  return { x: corner.x + x, y: corner.y + y, width, height };
}

const pointOf = (rect, { x, y }) => ({ x: rect.x + x * rect.width, y: rect.y + y * rect.height });
const near = ({ x, y }) => ({ x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) });

const gapsAround = (rect, pane) => [
  [rect.x, pane.width - rect.x - rect.width],
  [rect.y, pane.height - rect.y - rect.height],
];

test('each pixel of the result lies on the pixel of the photo that it came from', () => {
  holds(layouts, cameras(0.1, 8), points(0, 1), (layout, camera, inResult) => {
    const stage = layOutStage(layout);
    const pixel = pointOf(layout.frame, inResult);
    const inPhoto = { x: pixel.x / layout.photoSize.width, y: pixel.y / layout.photoSize.height };
    expect(pointOf(onScreen(stage, camera, stage.photo), inPhoto)).toEqual(
      near(pointOf(onScreen(stage, camera, stage.fit), inResult)),
    );
  });
});

test('at first the whole result is shown, as large as its pane allows', () => {
  holds(stages, (stage) => {
    const gaps = gapsAround(onScreen(stage, withinBounds(stage, FITTED), stage.fit), stage.pane);
    expect(Math.min(...gaps.flat())).toBeCloseTo(0, 5);
  });
});

test('after any pan the result covers its pane, or is centered where it is too small to', () => {
  holds(stages, cameras(1, 20), points(-5000, 5000), (stage, camera, by) => {
    const moved = panned(stage, camera, by);
    expect(moved.zoom).toBeLessThanOrEqual(8);
    for (const [before, after] of gapsAround(onScreen(stage, moved, stage.fit), stage.pane)) {
      expect(Math.max(before, after)).toBeLessThan(Math.max(0, (before + after) / 2) + TINY);
    }
  });
});

test('panning reaches every corner of the result', () => {
  holds(stages, cameras(1, 8), fc.constantFrom(0, 1), fc.constantFrom(0, 1), (stage, camera, right, low) => {
    const moved = panned(stage, camera, { x: right ? -1e6 : 1e6, y: low ? -1e6 : 1e6 });
    const [across, down] = gapsAround(onScreen(stage, moved, stage.fit), stage.pane);
    expect(Math.min(across[right], down[low])).toBeGreaterThan(-TINY);
  });
});

test('zooming in keeps the spot under the fingers, in either pane', () => {
  holds(
    stages,
    cameras(1, 8),
    between(1, 10),
    points(0, 0.99),
    fc.boolean(),
    (stage, wanted, growth, share, isOnResult) => {
      const camera = withinBounds(stage, wanted);
      const shown = onScreen(stage, camera, stage.fit);
      fc.pre(shown.width >= stage.pane.width && shown.height >= stage.pane.height);
      const inPane = pointOf({ x: 0, y: 0, ...stage.pane }, share);
      const fingers = isOnResult ? pointOf({ ...stage.resultPaneAt, ...stage.pane }, share) : inPane;
      const spot = { x: (inPane.x - shown.x) / shown.width, y: (inPane.y - shown.y) / shown.height };

      const closer = zoomed(stage, camera, camera.zoom * growth, fromPaneCenter(stage, fingers));
      expect(closer.zoom).toBe(Math.min(8, camera.zoom * growth));
      expect(pointOf(onScreen(stage, closer, stage.fit), spot)).toEqual(near(inPane));
    },
  );
});

test('zoomed all the way out, all of the photo and all of the result are in sight', () => {
  holds(stages, cameras(1, 8), points(-500, 500), (stage, camera, focus) => {
    const farthest = zoomed(stage, camera, 0, focus);
    for (const rect of [stage.photo, stage.fit]) {
      expect(Math.min(...gapsAround(onScreen(stage, farthest, rect), stage.pane).flat())).toBeGreaterThan(0);
    }
  });
});

test('two panes share the stage without overlapping, and stack only on a tall one', () => {
  holds(layouts, (layout) => {
    const { pane, resultPaneAt } = layOutStage({ ...layout, isSideBySide: true });
    expect(pointOf({ ...resultPaneAt, ...pane }, { x: 1, y: 1 })).toEqual(
      near({ x: layout.size.width, y: layout.size.height }),
    );
    expect(resultPaneAt.x > pane.width || resultPaneAt.y > pane.height).toBe(true);
  });

  const square = { x: 0, y: 0, width: 900, height: 900 };
  const stacks = (size) =>
    layOutStage({ size, isSideBySide: true, frame: square, photoSize: square }).resultPaneAt.y > 0;
  expect(stacks({ width: 350, height: 380 })).toBe(false);
  expect(stacks({ width: 350, height: 650 })).toBe(true);
});

test.each([
  [0.2, 1, undefined],
  [0.4, 1, undefined],
  [1, 2, 0.4],
  [1.99, 4, 1],
  [3, 4, 2],
  [8, undefined, 4],
])('from %s× the buttons step to %s and %s', (zoom, closer, farther) => {
  expect(zoomSteps({ wholePhoto: { zoom: 0.4 } }, zoom)).toEqual({ closer, farther });
});
