import fc from 'fast-check';
import { dragBox, gripAt } from '../productBox';
import { softnessWarning } from '../softnessWarning';

const SIZE = { width: 400, height: 200 };
const BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

const drag = (box, [x, y], [toX, toY], size = SIZE) =>
  dragBox(gripAt(box, { x, y }, size), { x: toX - x, y: toY - y }, size);

const edgesInPoints = ({ x, y, width, height }) =>
  [x * SIZE.width, y * SIZE.height, (x + width) * SIZE.width, (y + height) * SIZE.height].map(Math.round);

test.each([
  ['draws a box in any direction', null, [300, 150], [40, 20], [40, 20, 300, 150]],
  ['draws from beside the photo', null, [-20, -20], [420, 100], [0, 0, 400, 100]],
  ['draws a new box away from the old one', BOX, [10, 10], [60, 90], [10, 10, 60, 90]],
  ['moves the box', BOX, [200, 100], [220, 90], [120, 40, 320, 140]],
  ['stops the box at the photo’s edge, at its size', BOX, [200, 100], [900, -900], [200, 0, 400, 100]],
  ['takes a corner from nearby, without a jump', BOX, [310, 160], [350, 170], [100, 50, 340, 160]],
  ['moves one edge alone', BOX, [100, 100], [60, 20], [60, 50, 300, 150]],
  ['never turns the box inside out', BOX, [100, 50], [390, 190], [276, 126, 300, 150]],
])('a drag %s', (_, box, from, to, edges) => {
  expect(edgesInPoints(drag(box, from, to))).toEqual(edges);
});

test('any run of drags on any photo leaves a box inside it', () => {
  const point = fc.tuple(fc.integer({ min: -50, max: 450 }), fc.integer({ min: -50, max: 450 }));
  const side = fc.integer({ min: 5, max: 400 });
  const isInside = (offset, length) =>
    offset >= 0 && length > 0.05 && length <= 1 && offset + length < 1.000001;
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(fc.tuple(point, point)), (size, drags) => {
      let box = null;
      return drags.every(([from, to]) => {
        box = drag(box, from, to, size);
        return isInside(box.x, box.width) && isInside(box.y, box.height);
      });
    }),
    { numRuns: 1000 },
  );
});

test('a photo or box is called too small when its product would be more than doubled', () => {
  const photo = { width: 2000, height: 1000 };
  expect(softnessWarning(photo, null)).toBeNull();
  expect(softnessWarning({ width: 2048, height: 400 }, null)).toContain('panorama');
  expect(softnessWarning({ width: 1024, height: 768 }, null)).toContain('1024 × 768 px');
  expect(softnessWarning(photo, { ...BOX, width: 0.1, height: 0.9 })).toBeNull();
  expect(softnessWarning(photo, { ...BOX, width: 0.4 })).toContain('800 px');
});
