// The same exports drawn by Skia, as on a phone, and by the web twin in real Chromium.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { startSkia } from '../../../dev/jest/skia';
import { LAUNCH_OPTIONS } from '../../../e2e/support/chromium';
import { colorAt, colorDistance, meanDifference, pixelsOf } from '../../../e2e/support/pixels';
import { exportLayout } from '../../utils/exportLayout';
import { renderExport } from '../renderExport';

const WEB_TWIN = readFileSync(`${__dirname}/../jpegCanvas.web.js`, 'base64');
const INK = [20, 20, 20];

let browser;
beforeAll(async () => {
  browser = await chromium.launch(LAUNCH_OPTIONS);
  await startSkia();
});
afterAll(() => browser.close());

async function renderInChromium(bytes, layout) {
  const page = await browser.newPage();
  const jpeg = await page.evaluate(`import('data:text/javascript;base64,${WEB_TWIN}').then(async (twin) => {
    const image = await twin.decodeImage(new Uint8Array([${bytes.join()}]));
    return (await twin.drawJpeg(image, ${JSON.stringify(layout)}, 95)).join();
  })`);
  return Uint8Array.from(jpeg.split(','));
}

/** A plain ground with a dark block near each corner, which a crop would lose, and fine stripes like a label's. */
function drawResult({ width, height, edgeColor }) {
  const blocks = [2, 94].flatMap((x) =>
    [2, 94].map((y) => `<rect x="${x}%" y="${y}%" width="4%" height="4%"/>`),
  );
  const stripes = Array.from(
    { length: 60 },
    (_, at) => `<rect x="${400 + 7 * at}" y="30%" width="3" height="40%"/>`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="rgb(${INK})">
    <rect width="100%" height="100%" fill="${edgeColor}"/>${blocks}${stripes}
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 95 }).toBuffer();
}

function* outlineOf({ x = 0, y = 0, width, height }) {
  for (let at = x; at < x + width; at++)
    yield* [
      [at, y],
      [at, y + height - 1],
    ];
  for (let at = y; at < y + height; at++)
    yield* [
      [x, at],
      [x + width - 1, at],
    ];
}

const WHITE_STUDIO = {
  background: 'white_studio',
  edgeColor: '#ffffff',
  ground: [255, 255, 255],
  tolerance: 0,
};
const WOOD = { background: 'wood', edgeColor: '#a06e46', ground: [160, 110, 70], tolerance: 2 };

test.each([
  { format: 'square', width: 2000, height: 2000, ...WHITE_STUDIO },
  { format: 'portrait', width: 2000, height: 2000, ...WHITE_STUDIO },
  { format: 'square', width: 1333, height: 1999, ...WOOD },
])(
  'a $format export of $background is the same on both paths',
  async ({ format, ground, tolerance, ...result }) => {
    const bytes = await drawResult(result);
    const layout = exportLayout(result, format);
    const { picture } = layout;
    const bySkia = await pixelsOf(await renderExport(bytes, result, layout));
    const byChromium = await pixelsOf(await renderInChromium(bytes, layout));
    const bySharp = await pixelsOf(
      sharp(bytes).resize(layout.width, layout.height, {
        fit: 'contain',
        background: result.edgeColor,
        kernel: 'cubic',
      }),
    );

    for (const pixels of [bySkia, byChromium]) {
      expect([pixels.width, pixels.height]).toEqual(format === 'square' ? [1600, 1600] : [1600, 2000]);
      const farthestFrom = (color, points) =>
        Math.max(...points.map((point) => colorDistance(colorAt(pixels, ...point), color)));

      const borderAndSeam = [...outlineOf(layout), ...outlineOf(picture)];
      expect(farthestFrom(ground, borderAndSeam)).toBeLessThanOrEqual(tolerance);

      const blocks = [0.04, 0.96].flatMap((x) =>
        [0.04, 0.96].map((y) => [picture.x + x * picture.width, picture.y + y * picture.height]),
      );
      expect(farthestFrom(INK, blocks)).toBeLessThanOrEqual(2);
      expect(meanDifference(pixels, bySharp)).toBeLessThan(1);
    }
    expect(meanDifference(bySkia, byChromium)).toBeLessThan(1);
  },
);

test.each(['original', 'portrait'])(
  'the %s export of a 1600 × 2000 result is its cached bytes',
  async (format) => {
    const result = { width: 1600, height: 2000, ...WOOD };
    const bytes = await drawResult(result);
    expect(await renderExport(bytes, result, exportLayout(result, format))).toBe(bytes);
  },
);
