import fc from 'fast-check';
import { exportFileName } from '../exportFileName';
import { exportLayout } from '../exportLayout';

const side = fc.integer({ min: 1, max: 20_000 });
const anyResult = fc.record({ width: side, height: side });

test.each([
  ['square', 1600, 1600],
  ['portrait', 1600, 2000],
])('any result fits the %s canvas whole, centered and on whole pixels', (format, width, height) => {
  const fits = fc.property(anyResult, (result) => {
    const { picture, ...canvas } = exportLayout(result, format);
    const scale = Math.min(width / result.width, height / result.height);
    expect(canvas).toMatchObject({ width, height });
    expect(Object.values(picture).every(Number.isInteger)).toBe(true);
    expect(picture.width === width || picture.height === height).toBe(true);

    for (const [offset, length] of [
      ['x', 'width'],
      ['y', 'height'],
    ]) {
      expect(Math.abs(picture[length] - Math.max(1, result[length] * scale))).toBeLessThanOrEqual(0.5);
      expect(picture[offset]).toBeGreaterThanOrEqual(0);
      expect([0, 1]).toContain(canvas[length] - picture[length] - 2 * picture[offset]);
    }
  });
  fc.assert(fits, { numRuns: 200 });
});

test('Original keeps any size, with no padding', () => {
  fc.assert(
    fc.property(anyResult, (result) => {
      expect(exportLayout(result, 'original')).toMatchObject({
        ...result,
        picture: { x: 0, y: 0, ...result },
      });
    }),
  );
});

test('padding is the edge color, but always white for White Studio', () => {
  const fillOf = (background) =>
    exportLayout({ width: 9, height: 9, background, edgeColor: '#fefdfc' }, 'portrait').fill;
  expect(fillOf('marble')).toBe('#fefdfc');
  expect(fillOf('white_studio')).toBe('#ffffff');
});

test('a file is named by its task’s local time, background, size and watermark', () => {
  const file = {
    task: { createdAt: new Date(2027, 2, 4, 9, 30, 5).toISOString() },
    result: { background: 'soft_shadow' },
    size: { width: 1600, height: 2000 },
  };
  expect(exportFileName(file)).toBe('plinth-2027-03-04-093005-soft-shadow-1600x2000.jpg');
  expect(exportFileName({ ...file, watermarked: true })).toMatch(/1600x2000-watermarked\.jpg$/);
});
